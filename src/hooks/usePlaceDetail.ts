import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import type {PlaceDetail} from '@/api/generated';
import {createPlaceDetailQuery} from '@/api/placeQueries';
import {useSavedDetail} from '@/offline/useSavedDetail';

/** A saved place starts from its stored copy, so `data` can be present although the fetch failed. */
export function usePlaceDetail(placeId: string): UseQueryResult<PlaceDetail> {
  return useQuery({
    ...createPlaceDetailQuery(useApiClient(), placeId),
    ...useSavedDetail('place', placeId),
  });
}
