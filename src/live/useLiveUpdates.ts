import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';

import {useDevice} from '@/device';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSession} from '@/session/useSession';

import {connectLiveUpdates} from './connectLiveUpdates';

/** Holds the app's one socket while it is online and in the foreground. */
export function useLiveUpdates(): void {
  const device = useDevice();
  const queryClient = useQueryClient();
  const {userId, isModerator, isRestoring} = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isEnabled = isOnline && isInForeground && !isRestoring;

  // The server assigns rooms on connection, so another user or role needs a new socket.
  useEffect(
    () => (isEnabled ? connectLiveUpdates(device, queryClient) : undefined),
    [device, queryClient, isEnabled, userId, isModerator],
  );
}
