import clsx from 'clsx';
import {Image, View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {CATEGORIES, getPlaceIllustration} from '@/utils/categories';

import {Illustration} from '../Illustration';

interface PlaceThumbnailProps {
  place: Pick<PlaceSummary, 'category' | 'subcategory' | 'thumbnailUrl'>;
  size?: number;
}

/** The photo covers a drawing, which remains when there is no photo or it cannot load. */
export function PlaceThumbnail({place, size = 72}: PlaceThumbnailProps) {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden rounded-xl',
        CATEGORIES[place.category].tileClassName,
      )}
      style={{width: size, height: size}}>
      <Illustration
        name={getPlaceIllustration(place.category, place.subcategory)}
        size={size * 0.6}
      />
      {place.thumbnailUrl && (
        <Image
          key={place.thumbnailUrl}
          source={{uri: place.thumbnailUrl}}
          accessibilityIgnoresInvertColors
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
