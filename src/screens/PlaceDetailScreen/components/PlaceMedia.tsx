import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';

import {CategoryBanner} from './CategoryBanner';
import {PhotoStrip} from './PhotoStrip';

interface PlaceMediaProps {
  place: PlaceDetail;
  onPhotoPress: (index: number) => void;
}

export function PlaceMedia({place, onPhotoPress}: PlaceMediaProps) {
  const navigation = useNavigation();
  const {isWide, isCramped} = useLayout();
  const hasPhotos = place.photos.length > 0;
  const isTourBeside = hasPhotos && !isWide && !isCramped;

  if (!hasPhotos && !place.tourVideoUrl && !isWide) {
    return null;
  }
  return (
    <View className={clsx('gap-2', isTourBeside && 'flex-row')}>
      {hasPhotos && (
        <View className={clsx(isTourBeside && 'flex-1')}>
          <PhotoStrip photos={place.photos} onPhotoPress={onPhotoPress} />
        </View>
      )}
      {!hasPhotos && isWide && <CategoryBanner place={place} />}
      {place.tourVideoUrl && (
        <Pressable
          role="button"
          label="360° tour"
          onPress={() => navigation.navigate('Tour', {placeId: place.id})}
          className={clsx(
            'items-center justify-center rounded-xl bg-hero-end p-3',
            isTourBeside ? 'w-[104px] gap-1' : 'flex-row gap-3',
          )}>
          <Icon name="rotate-360" size={36} color="onHero" />
          <Text
            variant={isTourBeside ? 'smallLabel' : 'action'}
            color="onHero"
            className="text-center">
            360° tour
          </Text>
        </Pressable>
      )}
    </View>
  );
}
