import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {ApiClient} from './apiClient';
import {type SearchPlacesData, getPlace, searchPlaces} from './generated';
import {CURSOR_PAGING} from './paging';

export type PlaceSearch = Omit<SearchPlacesData['query'], 'cursor'>;

export const placeKeys = {
  all: ['places'] as const,
  searches: ['places', 'search'] as const,
  search: (search: PlaceSearch) => ['places', 'search', search] as const,
  details: ['places', 'detail'] as const,
  detail: (placeId: string) => ['places', 'detail', placeId] as const,
};

export function createPlaceSearchQuery(client: ApiClient, search: PlaceSearch) {
  return infiniteQueryOptions({
    queryKey: placeKeys.search(search),
    queryFn: async ({pageParam, signal}) =>
      (await searchPlaces({client, query: {...search, cursor: pageParam}, signal})).data,
    ...CURSOR_PAGING,
  });
}

export function createPlaceDetailQuery(client: ApiClient, placeId: string) {
  return queryOptions({
    queryKey: placeKeys.detail(placeId),
    queryFn: async ({signal}) => (await getPlace({client, path: {place_id: placeId}, signal})).data,
  });
}
