import clsx from 'clsx';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {TONE_BACKGROUND_CLASSES, type Tone} from '@/theme/tones';

import {Button} from './Button';
import type {IconName} from './Icon';
import {IconText} from './IconText';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  positive: 'check-circle-outline',
  warning: 'alert-outline',
  negative: 'alert-circle-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  /** Speaks the message when it appears. Errors are spoken by default. */
  isAnnounced?: boolean;
  className?: string;
}

export function Notice({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  isAnnounced = tone === 'negative',
  className,
}: NoticeProps) {
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View className={clsx('rounded-xl p-3', TONE_BACKGROUND_CLASSES[tone], className)}>
      <IconText icon={icon} color={tone}>
        {message}
      </IconText>
      {action && (
        <Button {...action} variant="text" size="compact" className="-mb-2.5 ml-4 self-start" />
      )}
    </View>
  );
}
