import {useState} from 'react';

import {EmptyState} from '@/components/EmptyState';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {StoredList} from '@/components/StoredList';
import {Text} from '@/components/Text';
import {PlaceCard} from '@/components/places/PlaceCard';
import {useDevice} from '@/device';
import type {RootScreenProps} from '@/navigation/routes';
import {formatSearchFilters, formatSearchTitle} from '@/offline/offlineText';
import {findResultSet} from '@/offline/resultSets';

export function StoredResultsScreen({navigation, route}: RootScreenProps<'StoredResults'>) {
  const {search} = route.params;
  const {storage} = useDevice();
  const [resultSet] = useState(() => findResultSet(storage, search));

  return (
    <Screen title={formatSearchTitle(search)}>
      <StoredList
        data={resultSet?.pages.flatMap(page => page.items)}
        renderItem={({item: place}) => (
          <PlaceCard
            place={place}
            onPress={() => navigation.navigate('PlaceDetail', {placeId: place.id})}
          />
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner fetchedAt={resultSet?.fetchedAt} isStale className="mx-5 mt-1" />
            <Text variant="small" className="px-5 pt-3">
              {`${formatSearchFilters(search)}\nDistances are from where you searched.`}
            </Text>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="magnifier"
            title="No places in this search"
            message="Search again when you are online."
          />
        }
      />
    </Screen>
  );
}
