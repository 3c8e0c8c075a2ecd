import {Platform} from 'react-native';
import Config from 'react-native-config';

import {readConfig} from './config';

jest.mock('react-native-config', () => ({API_URL: '', GOOGLE_MAPS_API_KEY: ''}));

afterEach(() => jest.restoreAllMocks());

test('a debug build defaults to the development server', () => {
  expect(readConfig().apiUrl).toBe('http://localhost:8000');
});

test('a release build has no default address', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(readConfig).toThrow('API_URL must be set in .env for a release build.');
});

test('a trailing slash is removed from API_URL', () => {
  jest.replaceProperty(Config, 'API_URL', 'https://waywell.example/');

  expect(readConfig().apiUrl).toBe('https://waywell.example');
});

test.each([
  ['android', '', false],
  ['android', 'key', true],
  ['ios', '', true],
])('on %s with the Maps key "%s", isMapAvailable is %s', (platform, key, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.replaceProperty(Config, 'GOOGLE_MAPS_API_KEY', key);

  expect(readConfig().isMapAvailable).toBe(expected);
});
