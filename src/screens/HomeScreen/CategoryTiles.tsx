import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {View, useWindowDimensions} from 'react-native';

import {Illustration} from '@/components/Illustration';
import {Pressable} from '@/components/Pressable';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import {useFontScale} from '@/device';
import {CATEGORIES, CATEGORY_OPTIONS} from '@/utils/categories';

/** Counts that divide the six categories evenly. */
const COLUMN_COUNTS = [6, 3, 2];
/** Fits "Services", the longest word, with the tile's padding and its share of the gutters. */
const MINIMUM_COLUMN_WIDTH = 116;

export function CategoryTiles() {
  const navigation = useNavigation();
  const textWidth = useWindowDimensions().width / useFontScale();
  const columnCount = COLUMN_COUNTS.find(count => count * MINIMUM_COLUMN_WIDTH <= textWidth) ?? 1;
  const isList = columnCount === 1;

  return (
    <View className="gap-1">
      <SectionHeader title="Where to?" />
      <View className="-mx-[5px] flex-row flex-wrap">
        {CATEGORY_OPTIONS.map(({value: category, label}) => (
          <View
            key={category}
            className="p-[5px]"
            style={{width: `${Math.floor(10000 / columnCount) / 100}%`}}>
            <Pressable
              role="button"
              label={label}
              onPress={() => navigation.navigate('Results', {category})}
              className={clsx(
                'grow justify-between rounded-xl p-3',
                isList ? 'flex-row items-center' : 'min-h-28',
                CATEGORIES[category].tileClassName,
              )}>
              <Text variant="action" className="shrink">
                {label}
              </Text>
              <View className={clsx('self-end', !isList && '-m-1')}>
                <Illustration name={CATEGORIES[category].illustration} size={48} />
              </View>
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  );
}
