import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {filtersAtom} from '@/atoms/filtersAtom';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {StoredList} from '@/components/StoredList';
import {Text} from '@/components/Text';
import {PlaceCard} from '@/components/places/PlaceCard';
import {rematchResult} from '@/components/places/matchNeeds';
import {useDevice} from '@/device';
import type {RootScreenProps} from '@/navigation/routes';
import {formatSearchFilters, formatSearchTitle} from '@/offline/offlineText';
import {findResultSet} from '@/offline/resultSets';

export function StoredResultsScreen({navigation, route}: RootScreenProps<'StoredResults'>) {
  const {search} = route.params;
  const {storage} = useDevice();
  const [resultSet] = useState(() => findResultSet(storage, search));
  const {criteriaIds} = useAtomValue(filtersAtom);
  const searchedIds = search.criteria?.split(',') ?? [];

  return (
    <Screen title={formatSearchTitle(search)}>
      <StoredList
        data={resultSet?.pages.flatMap(page => page.items)}
        renderItem={({item: place}) => (
          <PlaceCard
            place={rematchResult(place, criteriaIds)}
            onPress={() => navigation.navigate('PlaceDetail', {placeId: place.id})}
          />
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner fetchedAt={resultSet?.fetchedAt} isStale className="mx-5 mt-1" />
            <Text variant="small" className="px-5 pt-3">
              {`${formatSearchFilters(search)}\nDistances are from where you searched.`}
            </Text>
            {criteriaIds.some(id => !searchedIds.includes(id)) && (
              <Notice
                tone="neutral"
                message="You have added needs since this search, so they may show as Unknown."
                className="mx-5 mt-3"
              />
            )}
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
