import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {EmptyState} from '../EmptyState';
import {OfflineBanner} from '../OfflineBanner';
import {PagedList} from '../PagedList';
import {SectionBand} from '../SectionBand';

interface QueueListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{items: Item[]}>, unknown>;
  renderCard: (item: Item) => ReactElement;
  emptyTitle: string;
}

export function QueueList<Item extends {id: string}>({
  query,
  renderCard,
  emptyTitle,
}: QueueListProps<Item>) {
  return (
    <PagedList
      query={query}
      renderItem={({item}) => renderCard(item)}
      ItemSeparatorComponent={SectionBand}
      ListHeaderComponent={
        query.data && <OfflineBanner fetchedAt={query.dataUpdatedAt} className="mx-5 mt-4" />
      }
      errorTitle="The queue didn’t load"
      emptyState={
        <EmptyState
          illustration="checkMark"
          title={emptyTitle}
          message="New ones appear here as they arrive."
        />
      }
    />
  );
}
