import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createPendingEventsQuery} from '@/api/moderationQueries';
import {PagedList} from '@/components/PagedList';
import {SectionBand} from '@/components/SectionBand';
import {QueueEmptyState} from '@/components/moderation/QueueEmptyState';

import {PendingEventCard} from './PendingEventCard';

export function EventQueue() {
  const query = useInfiniteQuery(createPendingEventsQuery(useApiClient()));
  return (
    <PagedList
      query={query}
      renderItem={({item}) => <PendingEventCard event={item} />}
      ItemSeparatorComponent={SectionBand}
      errorTitle="The queue didn’t load"
      emptyState={<QueueEmptyState title="No events are waiting" />}
    />
  );
}
