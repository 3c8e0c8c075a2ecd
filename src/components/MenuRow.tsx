import {View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

import {Badge} from './Badge';
import {Icon, type IconName} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';

interface MenuRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  badge?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A full-width row, with the screen gutter, that leads somewhere. */
export function MenuRow({label, icon, description, badge, isDestructive, ...props}: MenuRowProps) {
  const {isCramped} = useLayout();
  return (
    <Pressable
      role="button"
      label={[label, description, badge].filter(Boolean).join(', ')}
      className="min-h-16 flex-row items-center gap-3 px-5 py-3"
      {...props}>
      {icon && !isCramped && <Icon name={icon} color={isDestructive ? 'negative' : 'secondary'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text variant="label" color={isDestructive ? 'negative' : 'heading'}>
            {label}
          </Text>
          {description && <Text variant="small">{description}</Text>}
        </View>
        {badge && <Badge label={badge} tone="info" />}
      </View>
      <Icon name="chevron-right" size={22} color="secondary" />
    </Pressable>
  );
}
