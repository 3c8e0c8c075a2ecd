import {PlaceDetailScreen} from '@/screens/PlaceDetailScreen/PlaceDetailScreen';
import {TourScreen} from '@/screens/TourScreen/TourScreen';

import {Stack} from './routes';

export type PlaceRouteParams = {
  PlaceDetail: {placeId: string; distanceMeters?: number};
  Tour: {placeId: string};
};

export const placeScreens = (
  <Stack.Group>
    <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
    {/* The swipe-back gesture would compete with dragging the view. */}
    <Stack.Screen name="Tour" component={TourScreen} options={{gestureEnabled: false}} />
  </Stack.Group>
);
