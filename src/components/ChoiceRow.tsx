import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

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
  const {isCramped} = useLayout();
  return (
    <Pressable
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      isDimmed={false}
      className={clsx(
        'min-h-12 flex-row',
        isCramped ? 'items-start gap-1 py-3' : 'items-center gap-3 py-1.5',
      )}
      {...props}>
      {icon && !isCramped && <Icon name={icon} color={isChecked ? 'link' : 'secondary'} />}
      <View className="flex-1">
        <Text variant={isChecked || props.role === 'switch' ? 'label' : 'body'}>{label}</Text>
        {description && <Text variant="small">{description}</Text>}
      </View>
      <View
        aria-hidden
        className={clsx(
          'pointer-events-none',
          isCramped && 'min-h-11 justify-center',
          props.isDisabled && 'opacity-40',
        )}>
        {indicator}
      </View>
    </Pressable>
  );
}
