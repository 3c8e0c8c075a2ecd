import type {Category} from '@/api/generated';
import {OnboardingScreen} from '@/screens/OnboardingScreen/OnboardingScreen';
import {ResultsScreen} from '@/screens/ResultsScreen/ResultsScreen';

import {Stack} from './routes';

export type SearchRouteParams = {
  Onboarding: undefined;
  Results: {category?: Category; shouldFocusSearch?: boolean} | undefined;
};

export const searchScreens = (
  <Stack.Group>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    <Stack.Screen name="Results" component={ResultsScreen} />
  </Stack.Group>
);
