import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {getErrorMessage} from '@/api/errors';
import {createVenueSearchQuery} from '@/api/eventQueries';
import type {PlaceSummary} from '@/api/generated';
import {Notice} from '@/components/Notice';
import {Pressable} from '@/components/Pressable';
import {Skeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {PlaceThumbnail} from '@/components/places/PlaceThumbnail';
import type {Coordinates} from '@/device';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLayout} from '@/hooks/useLayout';
import {formatCount} from '@/utils/format';

interface PlaceMatchesProps {
  centre: Coordinates;
  searchText: string;
  onSelect: (place: PlaceSummary) => void;
}

export function PlaceMatches({centre, searchText, onSelect}: PlaceMatchesProps) {
  const {isCramped} = useLayout();
  const {
    data: places,
    error,
    refetch,
  } = useQuery({
    ...createVenueSearchQuery(useApiClient(), centre, searchText),
    placeholderData: keepPreviousData,
  });
  useAnnouncement(places?.length ? `${formatCount(places.length, 'place')} found` : null);

  if (error) {
    return (
      <Notice
        tone="negative"
        message={getErrorMessage(error)}
        action={{label: 'Try again', onPress: () => refetch()}}
      />
    );
  }
  if (!places) {
    return (
      <Skeleton label="Looking for places">
        <View className="my-2 h-12 w-4/5 rounded-lg bg-neutral-tint" />
        <View className="my-2 h-12 w-3/5 rounded-lg bg-neutral-tint" />
      </Skeleton>
    );
  }
  if (places.length === 0) {
    return <Notice tone="neutral" isAnnounced message="No place within 50 km has that name." />;
  }
  return (
    <View>
      {places.map(place => {
        const details = [place.subcategory, place.address, place.city].filter(Boolean);
        return (
          <Pressable
            key={place.id}
            role="button"
            label={[place.name, ...details].join(', ')}
            onPress={() => onSelect(place)}
            className="flex-row items-center gap-3 py-2">
            {!isCramped && <PlaceThumbnail place={place} size={48} />}
            <View className="flex-1">
              <Text variant="label">{place.name}</Text>
              <Text variant="small">{details.join(' · ')}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
