import type {LocationResult} from '@/device';

import type {FakeDevice} from '../../fakes/createFakeDevice';
import {
  DEFAULT_SETTINGS,
  type PreviewControls,
  type PreviewSettings,
  parseSettings,
} from '../previewControls';
import {OFFLINE_COOKIE} from '../proxyConstants';

const SETTINGS_KEY = 'waywell-preview-settings';
const ROTATION_DURATION_MS = 50;

function toLocationResult(settings: PreviewSettings): LocationResult {
  if (settings.location !== 'allowed' && settings.location !== 'approximate') {
    return {status: settings.location};
  }
  const [lat = 0, lon = 0] = settings.position.split(',').map(Number);
  return {
    status: 'granted',
    coordinates: {lat, lon},
    isApproximate: settings.location === 'approximate',
  };
}

function applySettings(device: FakeDevice, settings: PreviewSettings): void {
  const {style} = document.documentElement;
  const insets = settings.insets.split(',').map(inset => `${inset}px`);
  style.setProperty('--font-scale', String(settings.fontScale));
  style.setProperty('--safe-area-insets', insets.join(' '));
  document.cookie = `${OFFLINE_COOKIE}=${settings.offline}; path=/`;

  device.controls.setLocation(toLocationResult(settings));
  device.controls.setFontScale(settings.fontScale);
  device.controls.setOnline(navigator.onLine && !settings.offline);
}

function toRadiansPerSecond(degrees: number): number {
  return (degrees * (Math.PI / 180)) / (ROTATION_DURATION_MS / 1000);
}

/** A reload restarts the app on the same phone. Any other load sets the phone up from the query string. */
function loadSettings(device: FakeDevice): PreviewSettings {
  const storedSettings = sessionStorage.getItem(SETTINGS_KEY);
  const [navigation] = performance.getEntriesByType('navigation');
  const isReload = (navigation as PerformanceNavigationTiming).type === 'reload';
  if (isReload && storedSettings) {
    return JSON.parse(storedSettings);
  }
  const parameters = new URLSearchParams(window.location.search);
  const token = parameters.get('token');
  if (token) {
    void device.tokenStorage.setToken(token);
  }
  return {...DEFAULT_SETTINGS, ...parseSettings(parameters)};
}

export function createPreviewControls(device: FakeDevice): PreviewControls {
  let settings = loadSettings(device);

  function updateSettings(changes: Partial<PreviewSettings>): void {
    settings = {...settings, ...changes};
    sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    applySettings(device, settings);
  }

  function rotateDevice(rightDegrees: number, upDegrees: number): void {
    const timestampMs = Date.now();
    device.controls.emitRotation({x: 0, y: 0, z: 0, timestampMs});
    device.controls.emitRotation({
      x: toRadiansPerSecond(upDegrees),
      y: toRadiansPerSecond(-rightDegrees),
      z: 0,
      timestampMs: timestampMs + ROTATION_DURATION_MS,
    });
  }

  updateSettings({});
  window.addEventListener('online', () => updateSettings({}));
  window.addEventListener('offline', () => updateSettings({}));
  return {updateSettings, rotateDevice, calls: device.calls};
}
