import type {LocationFailure, Rotation} from '@/device';

import type {FakeDeviceCalls} from '../fakes/createFakeDevice';

/** Each setting is also a query parameter of app.html. */
export interface PreviewSettings {
  location: 'allowed' | 'approximate' | LocationFailure;
  /** "lat,lon" in degrees. */
  position: string;
  offline: boolean;
  fontScale: number;
  /** Safe-area insets in points: "top,right,bottom,left". */
  insets: string;
}

export interface PreviewControls {
  updateSettings(changes: Partial<PreviewSettings>): void;
  rotateDevice(rotation: Rotation): void;
  calls: FakeDeviceCalls;
}

declare global {
  interface Window {
    waywellPreview: PreviewControls;
  }
}

export const DEFAULT_SETTINGS: PreviewSettings = {
  location: 'allowed',
  position: '51.4545,-2.5879',
  offline: false,
  fontScale: 1,
  insets: '0,0,0,0',
};

/** Reads the settings that `parameters` names, and omits the rest. */
export function parseSettings(parameters: URLSearchParams): Partial<PreviewSettings> {
  const {offline, fontScale, ...textSettings} = Object.fromEntries(parameters);
  return {
    ...textSettings,
    ...(offline && {offline: offline === 'true'}),
    ...(fontScale && {fontScale: Number(fontScale)}),
  };
}
