import type {DeviceServices} from '../DeviceServices';
import {NativeMapView} from './NativeMapView';
import {NativeVideoSurface} from './NativeVideoSurface';
import {accessibility} from './accessibility';
import {readConfig} from './config';
import {links} from './links';
import {createLocationService} from './location';
import {motionSensor} from './motionSensor';
import {createNetworkService} from './network';
import {photoPicker} from './photoPicker';
import {share} from './share';
import {createStorage} from './storage';
import {createTokenStorage} from './tokenStorage';

export function createNativeDevice(): DeviceServices {
  const config = readConfig();
  // Separate from the app's storage, so that clearing a member's data leaves it intact.
  const adapterStorage = createStorage('device');
  return {
    config,
    location: createLocationService(adapterStorage),
    network: createNetworkService(config.apiUrl),
    storage: createStorage('app'),
    tokenStorage: createTokenStorage(adapterStorage),
    share,
    links,
    photoPicker,
    motionSensor,
    accessibility,
    MapView: NativeMapView,
    VideoSurface: NativeVideoSurface,
  };
}
