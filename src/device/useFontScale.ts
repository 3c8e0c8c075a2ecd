import {useSyncExternalStore} from 'react';

import {useDevice} from './DeviceContext';

/** The system text size, for layout decisions. Text scales without it. */
export function useFontScale(): number {
  const {fontScale} = useDevice().accessibility;
  return useSyncExternalStore(fontScale.subscribe, fontScale.getValue);
}
