import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {View} from 'react-native';

import {useBottomInset} from '@/hooks/useBottomInset';

import {Divider} from './Divider';

/** A one-column list of items that are all on the device. */
export function StoredList<Item>(props: FlashListProps<Item>) {
  const bottomInset = useBottomInset();
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <FlashList
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingBottom: bottomInset + 16}}
        {...props}
      />
    </View>
  );
}
