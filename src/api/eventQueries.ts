import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {Coordinates} from '@/device';

import type {ApiClient} from './apiClient';
import {type ListEventsData, getEvent, listEvents, listMyEvents, searchPlaces} from './generated';
import {CURSOR_PAGING} from './paging';

export type EventSearch = Omit<ListEventsData['query'], 'cursor'>;

export const EVENTS_KEY = ['events'] as const;

const VENUE_SEARCH_RADIUS_KM = 50;

export function createEventListQuery(client: ApiClient, search: EventSearch) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...EVENTS_KEY, 'list', search],
    queryFn: async ({pageParam, signal}) =>
      (await listEvents({client, query: {...search, cursor: pageParam}, signal})).data,
  });
}

export function createEventDetailQuery(client: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: [...EVENTS_KEY, 'detail', eventId],
    queryFn: async ({signal}) => (await getEvent({client, path: {event_id: eventId}, signal})).data,
  });
}

export function createMyEventsQuery(client: ApiClient, userId: string | null) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...EVENTS_KEY, 'mine', userId],
    enabled: userId !== null,
    queryFn: async ({pageParam, signal}) =>
      (await listMyEvents({client, query: {cursor: pageParam}, signal})).data,
  });
}

/** Not the Results query, whose stored result sets a venue search must not displace. */
export function createVenueSearchQuery(client: ApiClient, {lat, lon}: Coordinates, q: string) {
  const query = {lat, lon, q, radius: VENUE_SEARCH_RADIUS_KM};
  return queryOptions({
    queryKey: ['venues', query],
    queryFn: async ({signal}) => (await searchPlaces({client, query, signal})).data.items,
  });
}
