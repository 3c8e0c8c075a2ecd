import {QueryClient, focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import type {NetworkService} from '@/device';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  // Offline calls fail at once and are never retried, so that a screen shows its error or its
  // stored data within the request timeout, and no write is sent later without the user knowing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Refetches stale queries when the connection returns or the app leaves the background. */
export function useRefetchTriggers({isOnline}: NetworkService): void {
  useEffect(() => {
    const reportOnline = () => onlineManager.setOnline(isOnline.getValue());
    reportOnline();
    return isOnline.subscribe(reportOnline);
  }, [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      // iOS is 'inactive' under a permission prompt or Control Centre, with the app still on show.
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription?.remove();
  }, []);
}
