import clsx from 'clsx';
import {ActivityIndicator} from 'react-native';

import {Icon, type IconName} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {useColors} from '@/theme/useColors';

interface HeroButtonProps {
  label: string;
  accessibleLabel?: string;
  icon: IconName;
  isFilled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function HeroButton({
  label,
  accessibleLabel = label,
  icon,
  isFilled,
  isLoading,
  onPress,
}: HeroButtonProps) {
  const colors = useColors();
  const color = isFilled ? 'heroEnd' : 'onHero';
  return (
    <Pressable
      role="button"
      label={accessibleLabel}
      aria-busy={isLoading}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-full border border-on-hero px-3.5 py-1.5',
        isFilled && 'bg-on-hero',
      )}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={20} color={color} />
      )}
      <Text variant={isFilled ? 'action' : 'label'} color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
