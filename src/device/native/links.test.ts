import {Linking, Platform} from 'react-native';

import {links} from './links';

const destination = {name: 'Tea & Co (Quay)', lat: 51.45, lon: -2.59};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'geo:51.450000,-2.590000?q=51.450000,-2.590000(Tea%20%26%20Co%20Quay)'],
  ['ios', 'https://maps.apple.com/?daddr=51.450000,-2.590000&q=Tea%20%26%20Co%20(Quay)'],
])('directions on %s open %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openDirections(destination);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['android', 'geo:51.450000,-2.590000?q=1%20Quay%20St'],
  ['ios', 'https://maps.apple.com/?daddr=1%20Quay%20St&q=Tea%20%26%20Co%20(Quay)'],
])('directions to a typed address on %s open %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openDirections({...destination, address: '1 Quay St'});

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
