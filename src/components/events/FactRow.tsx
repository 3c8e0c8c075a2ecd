import {View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

interface FactRowProps {
  icon: IconName;
  title: string;
  details: string[];
  /** Styles the row as leading somewhere. The caller makes it pressable. */
  isLink?: boolean;
}

export function FactRow({icon, title, details, isLink = false}: FactRowProps) {
  const {isCramped} = useLayout();
  return (
    <View className="flex-row gap-3">
      {!isCramped && (
        <View className="size-11 items-center justify-center rounded-xl bg-info-tint">
          <Icon name={icon} color="info" />
        </View>
      )}
      <View className="flex-1 justify-center">
        <Text variant="action" color={isLink ? 'link' : undefined}>
          {title}
        </Text>
        {details.map(detail => (
          <Text key={detail} variant="small">
            {detail}
          </Text>
        ))}
      </View>
      {isLink && (
        <View className="justify-center">
          <Icon name="chevron-right" color="secondary" />
        </View>
      )}
    </View>
  );
}
