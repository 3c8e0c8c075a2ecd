import {getErrorStatus} from '@/api/errors';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {usePlaceDetail} from '@/hooks/usePlaceDetail';
import type {RootScreenProps} from '@/navigation/routes';

import {PlacePage} from './PlacePage';
import {PlaceSkeleton} from './components/PlaceSkeleton';

export function PlaceDetailScreen({route, navigation}: RootScreenProps<'PlaceDetail'>) {
  const {placeId, distanceMeters} = route.params;
  const query = usePlaceDetail(placeId);

  if (query.data) {
    return (
      // A link to another place changes the params of the open screen.
      <PlacePage
        key={placeId}
        place={query.data}
        distanceMeters={distanceMeters}
        banner={
          <OfflineBanner
            fetchedAt={query.dataUpdatedAt}
            isStale={query.isError}
            onRetry={query.refetch}
          />
        }
      />
    );
  }
  const isNotFound = getErrorStatus(query.error) === 404;
  return (
    <Screen width="page">
      <ScrollContent width="page">
        {query.isPending && <PlaceSkeleton />}
        {isNotFound && (
          <EmptyState
            illustration="compass"
            title="We can’t find this place"
            isScreenTitle
            message="The link may be incomplete or out of date. Try searching for its name."
            action={{
              label: 'Start searching',
              onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
            }}
          />
        )}
        {query.isError && !isNotFound && (
          <ErrorState
            title="This place didn’t load"
            isScreenTitle
            error={query.error}
            onRetry={query.refetch}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
