import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {ApiClient} from './apiClient';
import {getModerationCounts, listPendingEvents, listReportedReviews} from './generated';
import {CURSOR_PAGING} from './paging';

/** The prefix of every queue's key: a decision or a live update invalidates them all. */
export const MODERATION_KEY = ['moderation'] as const;

export function createModerationCountsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: [...MODERATION_KEY, 'counts'],
    queryFn: async ({signal}) => (await getModerationCounts({client, signal})).data,
  });
}

export function createPendingEventsQuery(client: ApiClient) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...MODERATION_KEY, 'events'],
    queryFn: async ({pageParam, signal}) =>
      (await listPendingEvents({client, query: {cursor: pageParam}, signal})).data,
  });
}

export function createReportedReviewsQuery(client: ApiClient) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...MODERATION_KEY, 'reviews'],
    queryFn: async ({pageParam, signal}) =>
      (await listReportedReviews({client, query: {cursor: pageParam}, signal})).data,
  });
}
