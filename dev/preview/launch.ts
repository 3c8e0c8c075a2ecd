import {type InitialState, getStateFromPath} from '@react-navigation/native';

import type {DeviceServices} from '@/device';
import {linking} from '@/navigation/linking';

/** Query parameters of app.html that set the app up, beside those in `PreviewSettings`. */
export interface LaunchOptions {
  onboarded: boolean;
  /** A session token to start signed in with. */
  token: string;
  /** What follows waywell:// in a link, for example "places/42". */
  path: string;
  /** False imitates an Android build without a Maps key. */
  map: boolean;
}

export interface Launch {
  /** A reload restarts the app on the same phone: it keeps the settings and ignores the query. */
  isRestart: boolean;
  parameters: URLSearchParams;
}

const ONBOARDED_KEY = 'isOnboarded.v1';

export function readLaunch(): Launch {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return {
    isRestart: navigation?.type === 'reload',
    parameters: new URLSearchParams(window.location.search),
  };
}

/** Writes the launch options to `device`, and returns the navigation state to open. */
export function applyLaunchOptions(
  device: DeviceServices,
  {isRestart, parameters}: Launch,
): InitialState | undefined {
  if (isRestart) {
    return undefined;
  }
  const {onboarded, token, path} = Object.fromEntries(parameters);
  if (onboarded === 'true') {
    device.storage.setString(ONBOARDED_KEY, 'true');
  }
  if (token) {
    void device.tokenStorage.setToken(token);
  }
  return path ? getStateFromPath(path, linking.config) : undefined;
}
