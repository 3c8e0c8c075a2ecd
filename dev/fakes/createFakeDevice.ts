import type {HostInstance} from 'react-native';

import type {
  Destination,
  DeviceConfig,
  DeviceServices,
  KeyValueStorage,
  LocationResult,
  PickedPhoto,
  Rotation,
  SharedLink,
} from '@/device';
import {createWritableValue} from '@/device/observableValue';

import {FakeMapView} from './FakeMapView';
import {FakeVideoSurface} from './FakeVideoSurface';

export interface FakeDeviceOptions extends Partial<DeviceConfig> {
  location?: LocationResult;
  isOnline?: boolean;
  fontScale?: number;
  token?: string | null;
  hasMotionSensor?: boolean;
}

export interface FakeDeviceControls {
  setLocation(location: LocationResult): void;
  setOnline(isOnline: boolean): void;
  setFontScale(fontScale: number): void;
  /** What the picker returns; null simulates cancellation. */
  setPickedPhoto(photo: PickedPhoto | null): void;
  emitRotation(rotation: Rotation): void;
}

/** What the app asked the device to do, oldest first. */
export interface FakeDeviceCalls {
  sharedLinks: SharedLink[];
  destinations: Destination[];
  openedUrls: string[];
  settingsOpenCount: number;
  announcements: string[];
  focusedElements: HostInstance[];
}

export interface FakeDevice extends DeviceServices {
  controls: FakeDeviceControls;
  calls: FakeDeviceCalls;
}

const BRISTOL_CENTRE = {lat: 51.4545, lon: -2.5879};

function createMemoryStorage(): KeyValueStorage {
  const entries = new Map<string, string>();
  return {
    getString: key => entries.get(key),
    setString: (key, value) => {
      entries.set(key, value);
    },
    remove: key => {
      entries.delete(key);
    },
    getAllKeys: () => [...entries.keys()],
  };
}

function createFakePhoto(): PickedPhoto {
  return {
    uri: 'file:///photos/entrance.jpg',
    sizeBytes: 2048,
    appendTo: (formData, fieldName) => formData.append(fieldName, 'photo'),
  };
}

/** An in-memory device. Render twice with the same instance to simulate an app restart. */
export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const {
    apiUrl = 'https://api.waywell.test',
    isMapAvailable = true,
    hasMotionSensor = true,
  } = options;
  const location = createWritableValue<LocationResult>(
    options.location ?? {
      status: 'granted',
      coordinates: BRISTOL_CENTRE,
      isApproximate: false,
    },
  );
  const isOnline = createWritableValue(options.isOnline ?? true);
  const fontScale = createWritableValue(options.fontScale ?? 1);
  const token = createWritableValue(options.token ?? null);
  const pickedPhoto = createWritableValue<PickedPhoto | null>(createFakePhoto());
  const rotationListeners = new Set<(rotation: Rotation) => void>();
  const calls: FakeDeviceCalls = {
    sharedLinks: [],
    destinations: [],
    openedUrls: [],
    settingsOpenCount: 0,
    announcements: [],
    focusedElements: [],
  };

  return {
    config: {apiUrl, isMapAvailable},
    location: {
      hasPermission: async () => !['denied', 'blocked'].includes(location.getValue().status),
      requestPosition: async () => location.getValue(),
    },
    network: {isOnline},
    storage: createMemoryStorage(),
    tokenStorage: {
      getToken: async () => token.getValue(),
      setToken: async value => token.setValue(value),
      clearToken: async () => token.setValue(null),
    },
    share: {
      shareLink: async link => {
        calls.sharedLinks.push(link);
      },
    },
    links: {
      openDirections: async destination => {
        calls.destinations.push(destination);
      },
      openUrl: async url => {
        calls.openedUrls.push(url);
      },
      openSettings: async () => {
        calls.settingsOpenCount += 1;
      },
    },
    photoPicker: {pickPhoto: async () => pickedPhoto.getValue()},
    motionSensor: {
      subscribe: (onRotation, onUnavailable) => {
        if (hasMotionSensor) {
          rotationListeners.add(onRotation);
        } else {
          onUnavailable();
        }
        return () => {
          rotationListeners.delete(onRotation);
        };
      },
    },
    accessibility: {
      fontScale,
      announce: message => {
        calls.announcements.push(message);
      },
      moveFocus: element => {
        calls.focusedElements.push(element);
      },
    },
    MapView: FakeMapView,
    VideoSurface: FakeVideoSurface,
    controls: {
      setLocation: location.setValue,
      setOnline: isOnline.setValue,
      setFontScale: fontScale.setValue,
      setPickedPhoto: pickedPhoto.setValue,
      emitRotation: rotation => rotationListeners.forEach(listener => listener(rotation)),
    },
    calls,
  };
}
