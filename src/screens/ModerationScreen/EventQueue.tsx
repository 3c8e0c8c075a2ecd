import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createPendingEventsQuery} from '@/api/moderationQueries';
import {QueueList} from '@/components/moderation/QueueList';

import {PendingEventCard} from './PendingEventCard';

export function EventQueue() {
  const query = useInfiniteQuery(createPendingEventsQuery(useApiClient()));
  return (
    <QueueList
      query={query}
      renderCard={item => <PendingEventCard event={item} />}
      emptyTitle="No events are waiting"
    />
  );
}
