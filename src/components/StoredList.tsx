import {FlashList, type FlashListProps} from '@shopify/flash-list';
import clsx from 'clsx';
import {View} from 'react-native';

import {useBottomInset} from '@/hooks/useBottomInset';

import {Divider} from './Divider';

interface StoredListProps<Item> extends FlashListProps<Item> {
  /** `page` suits a grid; `reading` suits one column. */
  width?: 'reading' | 'page';
}

/** A list of items that are all on the device. */
export function StoredList<Item>({width = 'reading', ...props}: StoredListProps<Item>) {
  const bottomInset = useBottomInset();
  return (
    <View
      className={clsx(
        'w-full flex-1 self-center',
        width === 'page' ? 'max-w-page' : 'max-w-reading',
      )}>
      <FlashList
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingBottom: bottomInset + 16}}
        {...props}
      />
    </View>
  );
}
