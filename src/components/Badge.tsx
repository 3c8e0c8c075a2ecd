import clsx from 'clsx';
import {View} from 'react-native';

import {TONE_BACKGROUND_CLASSES, type Tone} from '@/theme/tones';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({label, tone, icon}: BadgeProps) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-1',
        TONE_BACKGROUND_CLASSES[tone],
      )}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="caption" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
