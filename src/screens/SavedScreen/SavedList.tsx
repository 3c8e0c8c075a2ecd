import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import clsx from 'clsx';
import {useAtomValue, useStore} from 'jotai';
import {useMemo, useState} from 'react';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import type {TargetType} from '@/api/generated';
import {createSavedItemsQuery} from '@/api/memberQueries';
import {getTargetKey} from '@/api/targets';
import {Divider} from '@/components/Divider';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {ListSkeleton} from '@/components/ListSkeleton';
import {OfflineBanner} from '@/components/OfflineBanner';
import {StoredList} from '@/components/StoredList';
import {useLayout} from '@/hooks/useLayout';
import {savedItemsAtom} from '@/offline/savedItemsAtom';

import {SavedItemRow} from './SavedItemRow';
import {selectSavedItems} from './selectSavedItems';

export function SavedList({targetType}: {targetType: TargetType}) {
  const navigation = useNavigation();
  const {isWide} = useLayout();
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
          message={`Tap the bookmark on any ${targetType} to keep it here. It then opens even when you have no signal.`}
          action={{label: 'Start searching', onPress: startSearching}}
        />
      );
    }
    return query.isError ? (
      <ErrorState
        title="Your saved items didn’t load"
        error={query.error}
        onRetry={query.refetch}
      />
    ) : (
      <View className="flex-row">
        <View className="flex-1">
          <ListSkeleton />
        </View>
        {isWide && (
          <View aria-hidden className="flex-1">
            <ListSkeleton />
          </View>
        )}
      </View>
    );
  }

  return (
    <StoredList
      key={targetType}
      width="page"
      numColumns={isWide ? 2 : 1}
      ItemSeparatorComponent={isWide ? null : Divider}
      data={visibleItems}
      keyExtractor={getTargetKey}
      renderItem={({item}) => (
        <View className={clsx(isWide && 'mx-5 mt-5 flex-1 rounded-xl border border-divider')}>
          <SavedItemRow item={item} />
        </View>
      )}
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
