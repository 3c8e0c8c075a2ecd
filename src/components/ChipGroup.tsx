import {View} from 'react-native';

import {Chip} from './Chip';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The chips grow to fill each row. */
  isStretched?: boolean;
}

/** A wrapping set of chips of which one is chosen. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          isStretched={isStretched}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
