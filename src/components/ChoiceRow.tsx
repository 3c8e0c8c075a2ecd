import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';

export interface ChoiceProps {
  label: string;
  description?: string;
  icon?: IconName;
  isChecked: boolean;
  isDisabled?: boolean;
}

interface ChoiceRowProps extends ChoiceProps {
  role: 'checkbox' | 'radio' | 'switch';
  indicator: ReactNode;
  onPress: () => void;
}

/** The base of checkbox, radio and switch rows. The whole row is the control. */
export function ChoiceRow({
  label,
  description,
  icon,
  isChecked,
  indicator,
  ...props
}: ChoiceRowProps) {
  return (
    <Pressable
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      isDimmed={false}
      className="min-h-12 flex-row items-center gap-3 py-1.5"
      {...props}>
      {icon && <Icon name={icon} color={isChecked ? 'link' : 'secondary'} />}
      <View className="flex-1">
        <Text variant={isChecked || props.role === 'switch' ? 'label' : 'body'}>{label}</Text>
        {description && <Text variant="small">{description}</Text>}
      </View>
      <View aria-hidden className={clsx('pointer-events-none', props.isDisabled && 'opacity-40')}>
        {indicator}
      </View>
    </Pressable>
  );
}
