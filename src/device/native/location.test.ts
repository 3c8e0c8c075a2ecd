import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createLocationService} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

function createService(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createLocationService(createFakeDevice().storage);
}

function mockPosition(accuracy) {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess =>
      onSuccess({coords: {latitude: 51.45, longitude: -2.59, accuracy}}),
    );
}

function mockPositionError(code) {
  jest.mocked(Geolocation.getCurrentPosition).mockImplementation((_, onError) => onError({code}));
}

function mockAndroidPrompt(coarseAnswer, fineAnswer = coarseAnswer) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': coarseAnswer,
    'android.permission.ACCESS_FINE_LOCATION': fineAnswer,
  });
}

afterEach(() => jest.restoreAllMocks());

describe('Android', () => {
  test('approximate permission gives an approximate position', async () => {
    mockAndroidPrompt('granted', 'denied');
    mockPosition(2000);

    expect(await createService('android').requestPosition()).toEqual({
      status: 'granted',
      coordinates: {lat: 51.45, lon: -2.59},
      isApproximate: true,
    });
  });

  test('a user who chose approximate location is not asked again', async () => {
    const prompt = mockAndroidPrompt('granted', 'denied');
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async permission => permission.endsWith('COARSE_LOCATION'));
    mockPosition(2000);

    await createService('android').requestPosition();

    expect(prompt).not.toHaveBeenCalled();
  });

  test.each([
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('the answer %s gives the status %s', async (answer, status) => {
    mockAndroidPrompt(answer);

    expect(await createService('android').requestPosition()).toEqual({status});
  });

  test.each([
    [2, 'disabled'],
    [3, 'unavailable'],
  ])('error code %d gives the status %s', async (code, status) => {
    mockAndroidPrompt('granted');
    mockPositionError(code);

    expect(await createService('android').requestPosition()).toEqual({status});
  });
});

describe('iOS', () => {
  test.each([
    [1, 'blocked'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('error code %d gives the status %s', async (code, status) => {
    mockPositionError(code);

    expect(await createService('ios').requestPosition()).toEqual({status});
  });

  test('there is no permission before the first request', async () => {
    expect(await createService('ios').hasPermission()).toBe(false);
  });

  test('permission is remembered after a position', async () => {
    const service = createService('ios');
    mockPosition(30);

    await service.requestPosition();

    expect(await service.hasPermission()).toBe(true);
  });

  test('permission is forgotten once it is withdrawn', async () => {
    const service = createService('ios');
    mockPosition(30);
    await service.requestPosition();
    mockPositionError(1);

    await service.requestPosition();

    expect(await service.hasPermission()).toBe(false);
  });
});
