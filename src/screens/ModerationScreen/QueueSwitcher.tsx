import {useState} from 'react';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {RadioRow} from '@/components/RadioRow';
import {Tabs} from '@/components/Tabs';
import {useLayout} from '@/hooks/useLayout';
import {BottomSheet} from '@/modals/BottomSheet';

interface QueueSwitcherProps<Value> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs, or one chip where three tabs do not fit on one row. */
export function QueueSwitcher<Value extends string>({
  options,
  value,
  onChange,
}: QueueSwitcherProps<Value>) {
  const {isNarrow} = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isNarrow) {
    return <Tabs tabs={options} value={value} onChange={onChange} />;
  }
  const label = options.find(option => option.value === value)?.label ?? '';
  return (
    <View className="border-b border-divider px-5 pb-2">
      <Chip
        label={label}
        accessibleLabel={`Queue: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isOpen={isSheetOpen} title="Queue" onClose={() => setIsSheetOpen(false)}>
        {options.map(option => (
          <RadioRow
            key={option.value}
            label={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              setIsSheetOpen(false);
            }}
          />
        ))}
      </BottomSheet>
    </View>
  );
}
