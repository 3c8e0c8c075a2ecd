import type {LocationResult} from '@/device';

import type {FakeDevice} from '../../fakes/createFakeDevice';
import type {Launch} from '../launch';
import {
  DEFAULT_SETTINGS,
  type PreviewControls,
  type PreviewSettings,
  parseSettings,
} from '../previewControls';
import {OFFLINE_COOKIE} from '../proxyConstants';

const SETTINGS_KEY = 'waywell-preview-settings';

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

export function createPreviewControls(device: FakeDevice, launch: Launch): PreviewControls {
  const storedSettings = sessionStorage.getItem(SETTINGS_KEY);
  let settings: PreviewSettings =
    launch.isRestart && storedSettings
      ? JSON.parse(storedSettings)
      : {...DEFAULT_SETTINGS, ...parseSettings(launch.parameters)};

  function updateSettings(changes: Partial<PreviewSettings>): void {
    settings = {...settings, ...changes};
    sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    applySettings(device, settings);
  }

  updateSettings({});
  window.addEventListener('online', () => updateSettings({}));
  window.addEventListener('offline', () => updateSettings({}));
  return {updateSettings, rotateDevice: device.controls.emitRotation, calls: device.calls};
}
