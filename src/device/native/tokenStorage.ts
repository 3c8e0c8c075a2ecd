import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {KeyValueStorage, TokenStorage} from '../DeviceServices';

const KEYCHAIN_ITEM = {service: 'app.waywell.session.v1'};
/** The iOS keychain outlives an uninstall and this key does not, so a reinstall starts signed out. */
const HAS_TOKEN_KEY = 'hasToken.v1';

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  // Every member request needs the token, and the Android keystore is slow to decrypt it.
  let cachedToken: string | null = null;

  return {
    async getToken() {
      if (cachedToken === null && storage.getString(HAS_TOKEN_KEY)) {
        // Android rejects when the keystore has lost the key; signing in again replaces it.
        const credentials = await getGenericPassword(KEYCHAIN_ITEM).catch(() => null);
        if (credentials && storage.getString(HAS_TOKEN_KEY)) {
          cachedToken ??= credentials.password;
        }
      }
      return cachedToken;
    },

    async setToken(token) {
      await setGenericPassword('session', token, {
        ...KEYCHAIN_ITEM,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      storage.setString(HAS_TOKEN_KEY, 'true');
      cachedToken = token;
    },

    async clearToken() {
      cachedToken = null;
      storage.remove(HAS_TOKEN_KEY);
      await resetGenericPassword(KEYCHAIN_ITEM);
    },
  };
}
