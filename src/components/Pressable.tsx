import clsx from 'clsx';
import {type ReactNode, useRef} from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  Platform,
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
  role,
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
      // React Native gives a tab no trait on iOS, so VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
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
