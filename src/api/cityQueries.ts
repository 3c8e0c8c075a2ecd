import {queryOptions} from '@tanstack/react-query';

import type {ApiClient} from './apiClient';
import {type SearchCitiesData, searchCities} from './generated';

export function createCitySearchQuery(client: ApiClient, query: SearchCitiesData['query']) {
  return queryOptions({
    queryKey: ['cities', query],
    queryFn: async ({signal}) => (await searchCities({client, query, signal})).data.items,
    enabled: query.q !== '',
    staleTime: Infinity,
  });
}
