import {useState} from 'react';

import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {StoredList} from '@/components/StoredList';
import {Text} from '@/components/Text';
import {useDevice} from '@/device';
import type {RootScreenProps} from '@/navigation/routes';
import {listResultSets} from '@/offline/resultSets';

import {RecentSearchRow} from './RecentSearchRow';

/** Reaches every stored result set, also from another position or without one. */
export function RecentSearchesScreen({navigation}: RootScreenProps<'RecentSearches'>) {
  const {storage} = useDevice();
  const [entries] = useState(() => listResultSets(storage));

  return (
    <Screen title="Recent searches">
      <StoredList
        data={entries}
        renderItem={({item}) => (
          <RecentSearchRow
            entry={item}
            onPress={() => navigation.navigate('StoredResults', {search: item.search})}
          />
        )}
        ListHeaderComponent={
          entries.length > 0 ? (
            <Text color="secondary" className="px-5 pb-2 pt-1">
              Your last 20 searches stay on this device, for when you have no signal.
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration="magnifier"
            title="No recent searches"
            message="Your last 20 searches will stay here, for when you have no signal."
            action={{
              label: 'Start searching',
              onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
            }}
          />
        }
      />
    </Screen>
  );
}
