import {createContext, useContext} from 'react';

import type {DeviceServices} from './DeviceServices';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (device === null) {
    throw new Error('useDevice must be called inside DeviceContext.Provider.');
  }
  return device;
}
