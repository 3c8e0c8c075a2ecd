import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createNetworkService} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const API_URL = 'https://waywell.example';

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('for the state %j, isOnline is %s', (state, expected) => {
  const {isOnline} = createNetworkService(API_URL);
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  handleState(state);

  expect(isOnline.getValue()).toBe(expected);
});

test('reachability is checked against our own API', () => {
  createNetworkService(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({reachabilityUrl: 'https://waywell.example/health'}),
  );
});

test('a failing server counts as reachable', async () => {
  createNetworkService(API_URL);
  const [{reachabilityTest}] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(await reachabilityTest({status: 503})).toBe(true);
});

test('the state is refreshed on return from the background', () => {
  createNetworkService(API_URL);
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
