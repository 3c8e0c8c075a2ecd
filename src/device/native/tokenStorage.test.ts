import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createTokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

async function restartAfterSignIn() {
  const {storage} = createFakeDevice();
  await createTokenStorage(storage).setToken('token-1');
  return createTokenStorage(storage);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getGenericPassword).mockResolvedValue({password: 'token-1'});
});

test('the token is stored for this device only', async () => {
  await restartAfterSignIn();

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token-1', {
    service: 'app.waywell.session.v1',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('the token survives a restart and is decrypted once', async () => {
  const tokenStorage = await restartAfterSignIn();

  expect([await tokenStorage.getToken(), await tokenStorage.getToken()]).toEqual([
    'token-1',
    'token-1',
  ]);
  expect(getGenericPassword).toHaveBeenCalledTimes(1);
});

test('a token left in the keychain by an earlier install is ignored', async () => {
  expect(await createTokenStorage(createFakeDevice().storage).getToken()).toBeNull();
});

test('an empty keychain reads as signed out', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await (await restartAfterSignIn()).getToken()).toBeNull();
});

test('a keystore failure reads as signed out', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('E_CRYPTO_FAILED'));

  expect(await (await restartAfterSignIn()).getToken()).toBeNull();
});

test('clearing removes the keychain item', async () => {
  await (await restartAfterSignIn()).clearToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({service: 'app.waywell.session.v1'});
});

test('a read that is in flight during sign-out does not restore the token', async () => {
  const tokenStorage = await restartAfterSignIn();

  await Promise.all([tokenStorage.getToken(), tokenStorage.clearToken()]);

  expect(await tokenStorage.getToken()).toBeNull();
});
