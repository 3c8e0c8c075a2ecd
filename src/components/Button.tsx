import clsx from 'clsx';
import {useContext} from 'react';
import {ActivityIndicator} from 'react-native';

import {useLayout} from '@/hooks/useLayout';
import {useColors} from '@/theme/useColors';

import {IsInButtonRowContext} from './ButtonRow';
import {Icon, type IconName} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';

const VARIANTS = {
  primary: {className: 'bg-primary px-4', color: 'onPrimary'},
  secondary: {className: 'bg-muted px-4', color: 'heading'},
  outlined: {className: 'border border-link px-4', color: 'link'},
  danger: {className: 'bg-negative-tint px-4', color: 'negative'},
  text: {className: 'px-2', color: 'link'},
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the visible text is ambiguous. */
  accessibleLabel?: string;
  hint?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  className?: string;
}

/** Not Paper's button, whose one-line label is cut off at large text sizes. */
export function Button({
  label,
  onPress,
  accessibleLabel = label,
  hint,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const colors = useColors();
  const {className: variantClassName, color} = VARIANTS[variant];
  const isLarge = size === 'large';
  const isLink = variant === 'text' && !isLarge;
  const {isNarrow} = useLayout();
  const isInRow = useContext(IsInButtonRowContext);
  const hasRoomForIcon = !isLoading && !(isLarge && isNarrow);
  return (
    <Pressable
      role="button"
      label={accessibleLabel}
      accessibilityHint={hint}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={() => {
        if (!isLoading) {
          onPress();
        }
      }}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-lg py-2',
        isLarge && 'min-h-14',
        isInRow && 'grow',
        variantClassName,
        className,
      )}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && hasRoomForIcon && <Icon name={icon} size={isLarge ? 22 : 18} color={color} />}
      <Text
        variant={isLarge ? 'action' : 'smallLabel'}
        color={color}
        className={clsx('shrink', !isLink && 'text-center')}>
        {label}
      </Text>
    </Pressable>
  );
}
