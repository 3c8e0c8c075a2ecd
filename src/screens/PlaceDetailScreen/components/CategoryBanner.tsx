import clsx from 'clsx';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Illustration} from '@/components/Illustration';
import {CATEGORIES, getPlaceIllustration} from '@/utils/categories';

/** Takes the place of photos where there is room for it. */
export function CategoryBanner({place: {category, subcategory}}: {place: PlaceDetail}) {
  return (
    <View
      className={clsx(
        'aspect-[2/1] items-center justify-center rounded-xl',
        CATEGORIES[category].tileClassName,
      )}>
      <Illustration name={getPlaceIllustration(category, subcategory)} size={104} />
    </View>
  );
}
