import {View} from 'react-native';

import type {ColorName} from '@/theme/tokens';

import {Icon} from './Icon';
import {ScreenTitle} from './ScreenTitle';
import {Text} from './Text';

interface WordmarkProps {
  color: ColorName;
  isScreenTitle?: boolean;
}

export function Wordmark({color, isScreenTitle}: WordmarkProps) {
  const Name = isScreenTitle ? ScreenTitle : Text;
  return (
    <View className="-ml-1 flex-row items-center gap-1">
      <Icon name="map-marker-check" size={28} color={color} />
      <Name variant={isScreenTitle ? 'display' : 'title'} color={color}>
        Waywell
      </Name>
    </View>
  );
}
