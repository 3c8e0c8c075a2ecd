import {queryOptions} from '@tanstack/react-query';

import type {ApiClient} from './apiClient';
import {listCriteria} from './generated';

export const CRITERIA_KEY = ['criteria'] as const;

const CRITERIA_STALE_TIME_MS = 60 * 60 * 1000;

export function createCriteriaQuery(client: ApiClient) {
  return queryOptions({
    queryKey: CRITERIA_KEY,
    queryFn: async () => (await listCriteria({client})).data.items,
    staleTime: CRITERIA_STALE_TIME_MS,
  });
}
