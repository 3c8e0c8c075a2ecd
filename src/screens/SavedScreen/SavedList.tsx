import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useMemo, useState} from 'react';

import {useApiClient} from '@/api/apiClient';
import type {TargetType} from '@/api/generated';
import {createSavedItemsQuery} from '@/api/memberQueries';
import {getTargetKey} from '@/api/targets';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {ListSkeleton} from '@/components/ListSkeleton';
import {OfflineBanner} from '@/components/OfflineBanner';
import {StoredList} from '@/components/StoredList';
import {savedItemsAtom} from '@/offline/savedItemsAtom';

import {SavedItemRow} from './SavedItemRow';
import {selectSavedItems} from './selectSavedItems';

export function SavedList({targetType}: {targetType: TargetType}) {
  const navigation = useNavigation();
  const {items, fetchedAt} = useAtomValue(savedItemsAtom);
  const query = useQuery(createSavedItemsQuery(useApiClient(), useStore()));
  const [isRefreshing, setIsRefreshing] = useState(false);
  const visibleItems = useMemo(() => selectSavedItems(items, targetType), [items, targetType]);

  async function refreshItems() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function startSearching() {
    navigation.navigate('Tabs', {screen: targetType === 'place' ? 'Home' : 'Events'});
  }

  function renderPlaceholder() {
    if (fetchedAt > 0) {
      return (
        <EmptyState
          illustration={targetType === 'place' ? 'bookmark' : 'calendar'}
          title={`No saved ${targetType}s yet`}
          message={`Tap the bookmark on any ${targetType} to keep it here, even when you have no signal.`}
          action={{label: 'Start searching', onPress: startSearching}}
        />
      );
    }
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <ListSkeleton />
    );
  }

  return (
    <StoredList
      key={targetType}
      data={visibleItems}
      keyExtractor={getTargetKey}
      renderItem={({item}) => <SavedItemRow item={item} />}
      ListHeaderComponent={
        fetchedAt > 0 ? (
          <OfflineBanner
            fetchedAt={fetchedAt}
            isStale={query.isError}
            onRetry={query.refetch}
            className="mx-5 mt-4"
          />
        ) : null
      }
      ListEmptyComponent={renderPlaceholder()}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
    />
  );
}
