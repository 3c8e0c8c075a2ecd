import {Platform} from 'react-native';
import Config from 'react-native-config';

import type {DeviceConfig} from '../DeviceServices';

/** Reaches the computer from the iOS simulator, and from Android through `adb reverse`. */
const DEBUG_API_URL = 'http://localhost:8000';

export function readConfig(): DeviceConfig {
  const apiUrl = Config.API_URL || (__DEV__ ? DEBUG_API_URL : undefined);
  if (!apiUrl) {
    throw new Error('API_URL must be set in .env for a release build.');
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    isMapAvailable: Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY),
  };
}
