import {Linking, Platform} from 'react-native';

import type {Destination, LinkService} from '../DeviceServices';

function buildDirectionsUrl({lat, lon, name}: Destination): string {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${position}&q=${encodeURIComponent(name)}`;
  }
  // Parentheses delimit the label of a geo URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${position}?q=${position}(${label})`;
}

export const links: LinkService = {
  openDirections: destination => Linking.openURL(buildDirectionsUrl(destination)),
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
