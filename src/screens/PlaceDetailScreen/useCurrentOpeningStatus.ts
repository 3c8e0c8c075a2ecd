import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useReducer} from 'react';

import type {OpeningStatus, PlaceDetail} from '@/api/generated';
import {placeKeys} from '@/api/placeQueries';

/** Polling also covers a device that slept through the expiry, which one long timer would not. */
const CHECK_INTERVAL_MS = 1000;

/** The open or closed claim while it holds. When it expires on screen, the place is fetched again. */
export function useCurrentOpeningStatus(place: PlaceDetail): OpeningStatus | null {
  const queryClient = useQueryClient();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const status = place.schedule?.status ?? null;
  const expiryTime = status ? Date.parse(status.validUntil) : 0;
  const isCurrent = Date.now() < expiryTime;

  useEffect(() => {
    if (!isCurrent) {
      return;
    }
    const timer = setInterval(() => {
      if (Date.now() >= expiryTime) {
        rerender();
        void queryClient.invalidateQueries({queryKey: placeKeys.detail(place.id)});
      }
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [expiryTime, isCurrent, place.id, queryClient]);

  return isCurrent ? status : null;
}
