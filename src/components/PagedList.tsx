import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, type Ref, useMemo, useState} from 'react';
import {View} from 'react-native';

import {getErrorMessage} from '@/api/errors';
import {useBottomInset} from '@/hooks/useBottomInset';

import {Button} from './Button';
import {Divider} from './Divider';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './ListSkeleton';
import {Notice} from './Notice';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<InfiniteData<{items: Item[]}>, unknown>;
  ref?: Ref<FlashListRef<Item>>;
  emptyState: ReactElement;
  /** Replaces the row-shaped skeleton. */
  skeleton?: ReactElement;
  errorTitle?: string;
  errorAction?: ReactElement;
  /** `page` suits a grid; `reading` suits one column. */
  width?: 'reading' | 'page';
}

/** A cursor-paged list with its loading, empty and failed states, and pull to refresh. */
export function PagedList<Item extends {id: string}>({
  query,
  emptyState,
  skeleton = <ListSkeleton />,
  errorTitle,
  errorAction,
  width = 'reading',
  ...listProps
}: PagedListProps<Item>) {
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);

  async function refreshItems() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function renderPlaceholder() {
    if (query.data) {
      return emptyState;
    }
    if (query.isError) {
      return (
        <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch}>
          {errorAction}
        </ErrorState>
      );
    }
    return skeleton;
  }

  return (
    <View
      className={`w-full flex-1 self-center ${width === 'page' ? 'max-w-page' : 'max-w-reading'}`}>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          // Screen readers move by element and may never scroll far enough to trigger `onEndReached`.
          query.hasNextPage ? (
            <View className="gap-3 p-5">
              {query.isFetchNextPageError && (
                <Notice tone="negative" message={getErrorMessage(query.error)} />
              )}
              <Button
                label="Show more"
                variant="secondary"
                isLoading={query.isFetchingNextPage}
                onPress={loadNextPage}
              />
            </View>
          ) : null
        }
        onEndReached={query.isError ? undefined : loadNextPage}
        onEndReachedThreshold={1}
        refreshing={isRefreshing}
        onRefresh={refreshItems}
        // FlashList's default would hide items that a refetch adds above the first one.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: bottomInset + 16}}
        {...listProps}
      />
    </View>
  );
}
