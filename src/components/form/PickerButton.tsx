import clsx from 'clsx';

import {useLayout} from '@/hooks/useLayout';

import {Icon, type IconName} from '../Icon';
import {Pressable} from '../Pressable';
import {Text} from '../Text';

interface PickerButtonProps {
  label: string;
  value: string | null | undefined;
  placeholder: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
  className?: string;
}

/** Looks like a text field, and opens the sheet in which its value is chosen. */
export function PickerButton({
  label,
  value,
  placeholder,
  icon,
  error,
  onPress,
  className,
}: PickerButtonProps) {
  const {isCramped} = useLayout();
  return (
    <Pressable
      role="button"
      label={`${label}: ${value ?? placeholder}`}
      accessibilityHint={error}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-2.5 rounded-lg border px-3.5 py-[13px]',
        error ? 'border-negative' : 'border-outline',
        className,
      )}>
      {!isCramped && <Icon name={icon} size={22} color="secondary" />}
      <Text color={value ? 'heading' : 'secondary'} className="flex-1">
        {value ?? placeholder}
      </Text>
    </Pressable>
  );
}
