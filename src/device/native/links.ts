import {Linking, Platform} from 'react-native';

import type {Destination, LinkService} from '../DeviceServices';

function buildDirectionsUrl({lat, lon, name, address}: Destination): string {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    const target = address ? encodeURIComponent(address) : position;
    return `https://maps.apple.com/?daddr=${target}&q=${encodeURIComponent(name)}`;
  }
  // Parentheses delimit the label of a geo URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${position}?q=${address ? encodeURIComponent(address) : `${position}(${label})`}`;
}

export const links: LinkService = {
  openDirections: destination => Linking.openURL(buildDirectionsUrl(destination)),
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
