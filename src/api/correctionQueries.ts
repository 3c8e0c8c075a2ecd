import {infiniteQueryOptions} from '@tanstack/react-query';

import type {ApiClient} from './apiClient';
import {listMyCorrections, listPendingCorrections} from './generated';
import {MODERATION_KEY} from './moderationQueries';
import {CURSOR_PAGING} from './paging';

export const MY_CORRECTIONS_KEY = ['myCorrections'] as const;

export function createMyCorrectionsQuery(client: ApiClient, userId: string | null) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...MY_CORRECTIONS_KEY, userId],
    enabled: userId !== null,
    queryFn: async ({pageParam, signal}) =>
      (await listMyCorrections({client, query: {cursor: pageParam}, signal})).data,
  });
}

export function createPendingCorrectionsQuery(client: ApiClient) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...MODERATION_KEY, 'corrections'],
    queryFn: async ({pageParam, signal}) =>
      (await listPendingCorrections({client, query: {cursor: pageParam}, signal})).data,
  });
}
