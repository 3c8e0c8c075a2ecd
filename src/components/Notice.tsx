import clsx from 'clsx';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIconScale} from '@/hooks/useIconScale';
import {TONE_BACKGROUND_CLASSES, type Tone} from '@/theme/tones';

import {Button} from './Button';
import type {IconName} from './Icon';
import {ICON_GAP, ICON_SIZE, IconText} from './IconText';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  positive: 'check-circle-outline',
  warning: 'alert-outline',
  negative: 'alert-circle-outline',
  neutral: 'information-outline',
};

export interface NoticeProps {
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
  const iconScale = useIconScale();
  return (
    <View className={clsx('rounded-xl p-3', TONE_BACKGROUND_CLASSES[tone], className)}>
      <IconText icon={icon} color={tone}>
        {message}
      </IconText>
      {action && (
        // The button's own padding of 8 aligns its label with the message.
        <View
          className="-mb-2.5 -ml-2 items-start"
          style={{paddingLeft: ICON_SIZE * iconScale + ICON_GAP}}>
          <Button {...action} variant="text" size="compact" />
        </View>
      )}
    </View>
  );
}
