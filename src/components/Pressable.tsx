import clsx from 'clsx';
import {type ReactNode, useRef} from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import {recordPressedControl} from './lastPressedControl';

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'disabled' | 'onPress' | 'style'
> {
  /** What a screen reader says in place of the children. */
  label: string;
  role: Role;
  onPress: () => void;
  isDisabled?: boolean;
  /** Defaults to `isDisabled`. Turn it off where the children explain why the control is disabled. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: labelled, at least 44 pt square, and dimmed while pressed. */
export function Pressable({
  label,
  onPress,
  isDisabled,
  isDimmed = isDisabled,
  className,
  ...props
}: PressableProps) {
  const ref = useRef<View>(null);
  return (
    <NativePressable
      ref={ref}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        recordPressedControl(ref);
        onPress();
      }}
      className={clsx('min-h-11 min-w-11 active:opacity-60', isDimmed && 'opacity-40', className)}
      {...props}
    />
  );
}
