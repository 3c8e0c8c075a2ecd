import clsx from 'clsx';

import {Icon, type IconName} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibleLabel?: string;
  /** `checkbox` toggles, `radio` is one of a set, `button` opens something. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Grows to share a row, with less padding so that more chips fit on it. */
  isStretched?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  accessibleLabel = label,
  role = 'button',
  isSelected = false,
  isDisabled,
  icon,
  trailingIcon,
  isStretched,
  className,
}: ChipProps) {
  const color = isSelected ? 'onInverse' : 'heading';
  const isCheckable = role !== 'button';
  const leadingIcon = isCheckable && isSelected ? 'check' : icon;
  return (
    <Pressable
      role={role}
      label={accessibleLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      isDisabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-full border py-1.5',
        isStretched ? 'grow px-2' : 'px-3.5',
        isSelected ? 'border-inverse bg-inverse' : 'border-outline',
        className,
      )}>
      {leadingIcon && <Icon name={leadingIcon} size={18} color={color} />}
      <Text variant="smallLabel" color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}
