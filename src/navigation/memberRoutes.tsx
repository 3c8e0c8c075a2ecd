import type {PlaceSearch} from '@/api/placeQueries';
import type {NamedTarget} from '@/api/targets';
import {DataCreditsScreen} from '@/screens/DataCreditsScreen/DataCreditsScreen';
import {EditNameScreen} from '@/screens/EditNameScreen/EditNameScreen';
import {EditNeedsScreen} from '@/screens/EditNeedsScreen/EditNeedsScreen';
import {MyReviewsScreen} from '@/screens/MyReviewsScreen/MyReviewsScreen';
import {ProfileScreen} from '@/screens/ProfileScreen/ProfileScreen';
import {RecentSearchesScreen} from '@/screens/RecentSearchesScreen/RecentSearchesScreen';
import {ReviewEditorScreen} from '@/screens/ReviewEditorScreen/ReviewEditorScreen';
import {ReviewsScreen} from '@/screens/ReviewsScreen/ReviewsScreen';
import {SavedScreen} from '@/screens/SavedScreen/SavedScreen';
import {SignInScreen} from '@/screens/SignInScreen/SignInScreen';
import {StoredResultsScreen} from '@/screens/StoredResultsScreen/StoredResultsScreen';

import {Stack, Tab} from './routes';

export type MemberRouteParams = {
  SignIn: undefined;
  EditName: undefined;
  EditNeeds: undefined;
  Reviews: NamedTarget;
  ReviewEditor: NamedTarget;
  MyReviews: undefined;
  RecentSearches: undefined;
  StoredResults: {search: PlaceSearch};
  DataCredits: undefined;
};

export const memberTabs = (
  <Tab.Group>
    <Tab.Screen name="Saved" component={SavedScreen} />
    <Tab.Screen name="Profile" component={ProfileScreen} />
  </Tab.Group>
);

export const memberScreens = (
  <Stack.Group>
    <Stack.Screen name="EditNeeds" component={EditNeedsScreen} />
    <Stack.Screen name="Reviews" component={ReviewsScreen} />
    <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
    <Stack.Screen name="RecentSearches" component={RecentSearchesScreen} />
    <Stack.Screen name="StoredResults" component={StoredResultsScreen} />
    <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
  </Stack.Group>
);
