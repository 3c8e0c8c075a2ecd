import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {ApiClient} from './apiClient';
import {type ListEventsData, getEvent, listEvents, listMyEvents} from './generated';
import {CURSOR_PAGING} from './paging';

export type EventSearch = Omit<ListEventsData['query'], 'cursor'>;

export const EVENTS_KEY = ['events'] as const;

export function buildEventListQuery(client: ApiClient, search: EventSearch) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...EVENTS_KEY, 'list', search],
    queryFn: async ({pageParam, signal}) =>
      (await listEvents({client, query: {...search, cursor: pageParam}, signal})).data,
  });
}

export function buildEventDetailQuery(client: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: [...EVENTS_KEY, 'detail', eventId],
    queryFn: async ({signal}) => (await getEvent({client, path: {event_id: eventId}, signal})).data,
  });
}

export function buildMyEventsQuery(client: ApiClient) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...EVENTS_KEY, 'mine'],
    queryFn: async ({pageParam, signal}) =>
      (await listMyEvents({client, query: {cursor: pageParam}, signal})).data,
  });
}
