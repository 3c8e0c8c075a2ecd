import {useCallback} from 'react';

import {useDevice} from '@/device';
import {useToast} from '@/hooks/useToast';

export const OFFLINE_MESSAGE = 'You are offline';

/** Returns `requireOnline(action)`, which runs `action` or says "You are offline". */
export function useRequireOnline(): (action: () => void) => void {
  const {isOnline} = useDevice().network;
  const showToast = useToast();
  return useCallback(
    action => (isOnline.getValue() ? action() : showToast(OFFLINE_MESSAGE)),
    [isOnline, showToast],
  );
}
