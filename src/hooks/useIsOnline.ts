import {useSyncExternalStore} from 'react';

import {useDevice} from '@/device';

export function useIsOnline(): boolean {
  const {isOnline} = useDevice().network;
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}
