import {View} from 'react-native';

import {useFontScale} from '@/device';
import {type ColorName, typeScale} from '@/theme/tokens';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const ICON_SIZE = 18;
export const ICON_GAP = 6;

interface IconTextProps {
  icon: IconName;
  children: string;
  color?: ColorName;
}

/** Small text that wraps beside an icon, which stays centred on the first line. */
export function IconText({icon, children, color = 'secondary'}: IconTextProps) {
  const lineHeight = typeScale.sm[1] * useFontScale();
  return (
    <View className="flex-row items-start" style={{gap: ICON_GAP}}>
      <View className="justify-center" style={{height: lineHeight}}>
        <Icon name={icon} size={ICON_SIZE} color={color} />
      </View>
      <Text variant="small" color={color} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
