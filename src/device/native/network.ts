import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {NetworkService} from '../DeviceServices';
import {createWritableValue} from '../observableValue';

export function createNetworkService(apiUrl: string): NetworkService {
  NetInfo.configure({
    // The default is a Google address.
    reachabilityUrl: `${apiUrl}/health`,
    // Any answer proves the connection: a failing server must not read as "You are offline".
    reachabilityTest: async () => true,
    // Android's own check fails on networks that reach the API but not Google.
    useNativeReachability: false,
  });

  const isOnline = createWritableValue(true);
  // Both fields are null until they are known, which counts as online.
  NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
    isOnline.setValue(isConnected !== false && isInternetReachable !== false),
  );
  // iOS delivers no network changes to an app in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });
  return {isOnline};
}
