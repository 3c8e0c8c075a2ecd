import {type QueryClient, infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {ApiClient} from './apiClient';
import {listMyReviews, listReviews} from './generated';
import {CURSOR_PAGING} from './paging';
import {placeKeys} from './placeQueries';
import type {Target} from './targets';

export const reviewKeys = {
  all: ['reviews'] as const,
  mine: ['reviews', 'mine'] as const,
  ofTarget: ({targetType, targetId}: Target) => ['reviews', targetType, targetId] as const,
};

export function createReviewsQuery(client: ApiClient, {targetType, targetId}: Target) {
  const target = {targetType, targetId};
  return infiniteQueryOptions({
    queryKey: reviewKeys.ofTarget(target),
    queryFn: async ({pageParam, signal}) =>
      (await listReviews({client, query: {...target, cursor: pageParam}, signal})).data,
    ...CURSOR_PAGING,
  });
}

export function createMyReviewsQuery(client: ApiClient, userId: string | null) {
  return infiniteQueryOptions({
    queryKey: [...reviewKeys.mine, userId],
    queryFn: async ({pageParam, signal}) =>
      (await listMyReviews({client, query: {cursor: pageParam}, signal})).data,
    enabled: userId !== null,
    ...CURSOR_PAGING,
  });
}

/** The member's review of `target`, or null. */
export function createOwnReviewQuery(
  client: ApiClient,
  userId: string | null,
  {targetType, targetId}: Target,
) {
  const target = {targetType, targetId};
  return queryOptions({
    queryKey: [...reviewKeys.mine, userId, target],
    queryFn: async ({signal}) =>
      (await listMyReviews({client, query: target, signal})).data.items[0] ?? null,
    enabled: userId !== null,
  });
}

/** Refreshes everything that shows the reviews or the ratings of `target`. */
export function invalidateReviews(queryClient: QueryClient, target: Target): void {
  const placeQueryKeys = [placeKeys.detail(target.targetId), placeKeys.searches];
  const queryKeys = [
    reviewKeys.ofTarget(target),
    reviewKeys.mine,
    ...(target.targetType === 'place' ? placeQueryKeys : []),
  ];
  for (const queryKey of queryKeys) {
    void queryClient.invalidateQueries({queryKey});
  }
}
