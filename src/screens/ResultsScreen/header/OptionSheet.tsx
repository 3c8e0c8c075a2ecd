import {View} from 'react-native';

import type {IconName} from '@/components/Icon';
import {RadioRow} from '@/components/RadioRow';
import {BottomSheet} from '@/modals/BottomSheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: {value: Value; label: string; icon?: IconName}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(option => (
          <RadioRow
            key={option.label}
            label={option.label}
            icon={option.icon}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
