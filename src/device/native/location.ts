import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import type {
  KeyValueStorage,
  LocationFailure,
  LocationResult,
  LocationService,
} from '../DeviceServices';

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

const POSITION_TIMEOUT_MS = 15_000;
/** On iOS the timeout also runs while the user reads the permission prompt. */
const PROMPT_TIMEOUT_MS = 90_000;
const MAXIMUM_AGE_MS = 60_000;
const APPROXIMATE_ACCURACY_METERS = 1000;
const WAS_GRANTED_KEY = 'wasLocationGranted.v1';

function toGrantedResult({coords}: GeolocationResponse): LocationResult {
  return {
    status: 'granted',
    coordinates: {lat: coords.latitude, lon: coords.longitude},
    isApproximate: coords.accuracy >= APPROXIMATE_ACCURACY_METERS,
  };
}

function readPosition(
  timeout: number,
  failuresByCode: Record<GeolocationError['code'], LocationFailure>,
): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(toGrantedResult(position)),
      error => resolve({status: failuresByCode[error.code] ?? 'unavailable'}),
      // High accuracy fails on Android when only approximate location is granted.
      {timeout, maximumAge: MAXIMUM_AGE_MS, enableHighAccuracy: false},
    ),
  );
}

function createAndroidService(): LocationService {
  // The library's own prompt cannot tell "denied" from "never ask again".
  Geolocation.setRNConfiguration({skipPermissionRequests: true, locationProvider: 'android'});
  const hasPermission = () => PermissionsAndroid.check(COARSE_PERMISSION);

  return {
    hasPermission,
    async requestPosition() {
      if (!(await hasPermission())) {
        const {[COARSE_PERMISSION]: answer} = await PermissionsAndroid.requestMultiple([
          COARSE_PERMISSION,
          FINE_PERMISSION,
        ]);
        if (answer !== 'granted') {
          return {status: answer === 'never_ask_again' ? 'blocked' : 'denied'};
        }
      }
      return readPosition(POSITION_TIMEOUT_MS, {[POSITION_UNAVAILABLE]: 'disabled'});
    },
  };
}

function createIosService(storage: KeyValueStorage): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  // The library cannot read the permission without prompting, so the last answer stands in for it.
  const hasPermission = async () => storage.getString(WAS_GRANTED_KEY) === 'true';

  return {
    hasPermission,
    async requestPosition() {
      const timeout = (await hasPermission()) ? POSITION_TIMEOUT_MS : PROMPT_TIMEOUT_MS;
      // iOS asks only once, and reports location that is switched off as a denial too.
      const result = await readPosition(timeout, {[PERMISSION_DENIED]: 'blocked'});
      if (result.status !== 'unavailable') {
        storage.setString(WAS_GRANTED_KEY, String(result.status === 'granted'));
      }
      return result;
    },
  };
}

export function createLocationService(storage: KeyValueStorage): LocationService {
  return Platform.OS === 'android' ? createAndroidService() : createIosService(storage);
}
