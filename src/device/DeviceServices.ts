import type {ComponentType} from 'react';
import type {HostInstance} from 'react-native';

import type {Coordinates, MapViewProps} from './mapTypes';
import type {ObservableValue, Unsubscribe} from './observableValue';
import type {VideoSurfaceProps} from './videoTypes';

export interface DeviceConfig {
  /** Base URL of the HTTP API, without a trailing slash. */
  apiUrl: string;
  /** False on an Android build without a Maps key, where mounting `MapView` crashes. */
  isMapAvailable: boolean;
}

export type LocationFailure =
  /** Permission was refused, and the system can ask again. */
  | 'denied'
  /** Permission was refused, and only the Settings app can grant it. */
  | 'blocked'
  /** Location services are switched off for the whole device. */
  | 'disabled'
  /** Permission is granted, but no position arrived before the timeout. */
  | 'unavailable';

export type LocationResult =
  {status: 'granted'; coordinates: Coordinates; isApproximate: boolean} | {status: LocationFailure};

export interface LocationService {
  /** Whether `requestPosition` can run without a permission prompt. Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Shows the system permission prompt if necessary. Never rejects. */
  requestPosition(): Promise<LocationResult>;
}

export interface NetworkService {
  isOnline: ObservableValue<boolean>;
}

/** Synchronous, persistent and excluded from device backups. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface SharedLink {
  title: string;
  url: string;
}

export interface ShareService {
  /** Resolves when the share sheet closes, including on cancellation. */
  shareLink(link: SharedLink): Promise<void>;
}

export interface Destination extends Coordinates {
  name: string;
  /** Set when the coordinates are only approximate: the map app then looks this text up. */
  address?: string;
}

/** Each method rejects when no installed app can handle the request. */
export interface LinkService {
  openDirections(destination: Destination): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface PickedPhoto {
  /** Local URI that `Image` can display. */
  uri: string;
  sizeBytes: number | null;
  /** Appends the photo to a multipart body in the form that the platform's `FormData` uploads. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface PhotoPicker {
  /** Resolves to null on cancellation; rejects when the photo cannot be read. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

/** How far the device turned since the previous reading, whichever way up it is held. */
export interface Rotation {
  rightDegrees: number;
  upDegrees: number;
}

export interface MotionSensor {
  /** Calls `onUnavailable` when the device has no gyroscope. */
  subscribe(onRotation: (rotation: Rotation) => void, onUnavailable: () => void): Unsubscribe;
}

export interface AccessibilityService {
  /** System text size, where 1 is the default. */
  fontScale: ObservableValue<number>;
  /** Speaks `message` if a screen reader is running. */
  announce(message: string): void;
  /** Moves screen-reader focus to a mounted `Text` or accessible `View`. */
  moveFocus(element: HostInstance): void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface DeviceServices {
  config: DeviceConfig;
  location: LocationService;
  network: NetworkService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  share: ShareService;
  links: LinkService;
  photoPicker: PhotoPicker;
  motionSensor: MotionSensor;
  accessibility: AccessibilityService;
  MapView: ComponentType<MapViewProps>;
  VideoSurface: ComponentType<VideoSurfaceProps>;
}
