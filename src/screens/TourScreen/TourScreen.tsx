import {View} from 'react-native';

import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {Skeleton} from '@/components/Skeleton';
import {usePlaceDetail} from '@/hooks/usePlaceDetail';
import type {RootScreenProps} from '@/navigation/routes';

import {TourPlayer} from './TourPlayer';

export function TourScreen({route, navigation}: RootScreenProps<'Tour'>) {
  const query = usePlaceDetail(route.params.placeId);
  const place = query.data;

  return (
    <Screen title="360° tour" width="page">
      {place?.tourVideoUrl ? (
        <TourPlayer
          key={place.tourVideoUrl}
          placeName={place.name}
          videoUrl={place.tourVideoUrl}
          posterUrl={place.tourPosterUrl}
          description={place.tourDescription ?? ''}
        />
      ) : (
        <ScrollContent width="page">
          {query.isPending && (
            <Skeleton label="Loading the tour">
              <View className="h-96 bg-muted" />
            </Skeleton>
          )}
          {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
          {place && (
            <EmptyState
              illustration="clapperBoard"
              title="This tour has been removed"
              action={{label: 'Back to the place', onPress: () => navigation.goBack()}}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
