import type {HostInstance} from 'react-native';

import type {KeyValueStorage, PickedPhoto, TokenStorage} from '@/device';

import {type FakeDevice, createFakeDevice} from '../../fakes/createFakeDevice';
import {API_PATH} from '../proxyConstants';
import {PreviewMapView} from './PreviewMapView';
import {PreviewVideoSurface} from './PreviewVideoSurface';

const TOKEN_KEY = 'waywell-preview-keychain';

const storage: KeyValueStorage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage).filter(key => key !== TOKEN_KEY),
};

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

function toPickedPhoto(file: File): PickedPhoto {
  return {
    uri: URL.createObjectURL(file),
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

function pickPhoto(): Promise<PickedPhoto | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? toPickedPhoto(file) : null);
    };
    input.click();
  });
}

function moveBrowserFocus(instance: HostInstance): void {
  // On a phone, screen-reader focus does not take the keyboard from a field.
  const isTyping = document.activeElement?.matches('input, textarea');
  if (instance instanceof HTMLElement && !isTyping) {
    if (!instance.hasAttribute('tabindex')) {
      instance.tabIndex = -1;
    }
    instance.focus({preventScroll: true});
  }
}

/** The in-memory device, with browser versions of the parts that persist or draw. */
export function createPreviewDevice(isMapAvailable: boolean): FakeDevice {
  const device = createFakeDevice({apiUrl: window.location.origin + API_PATH, isMapAvailable});
  return {
    ...device,
    storage,
    tokenStorage,
    photoPicker: {pickPhoto},
    accessibility: {
      ...device.accessibility,
      moveFocus: instance => {
        device.accessibility.moveFocus(instance);
        moveBrowserFocus(instance);
      },
    },
    MapView: PreviewMapView,
    VideoSurface: PreviewVideoSurface,
  };
}
