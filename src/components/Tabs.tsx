import clsx from 'clsx';
import {View} from 'react-native';

import {Pressable} from './Pressable';
import {Text} from './Text';

interface TabsProps<Value> {
  tabs: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** In-page tabs. They wrap onto more rows at large text sizes, so none is ever out of sight. */
export function Tabs<Value extends string>({tabs, value, onChange}: TabsProps<Value>) {
  return (
    <View className="items-center border-b border-divider">
      <View role="tablist" className="w-full max-w-reading flex-row flex-wrap px-5">
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Pressable
              key={tab.value}
              role="tab"
              label={tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              className={clsx(
                'max-w-full grow items-center justify-center border-b-2 px-2 py-2.5',
                isSelected ? 'border-heading' : 'border-transparent',
              )}>
              <Text
                variant={isSelected ? 'action' : 'label'}
                color={isSelected ? 'heading' : 'secondary'}>
                {tab.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
