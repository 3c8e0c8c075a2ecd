import {useState} from 'react';
import {Image, ScrollView, View} from 'react-native';

import type {PlaceImage} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';

import {PhotoSheet} from './PhotoSheet';

const GAP = 8;
const ASPECT_RATIO = 3 / 2;

export function PhotoStrip({photos}: {photos: PlaceImage[]}) {
  const [stripWidth, setStripWidth] = useState(0);
  const [openIndex, setOpenIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPhoto(index: number): void {
    setOpenIndex(index);
    setIsSheetOpen(true);
  }

  return (
    <View
      className="overflow-hidden rounded-xl"
      style={{aspectRatio: ASPECT_RATIO}}
      onLayout={({nativeEvent}) => setStripWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        decelerationRate="fast"
        snapToInterval={stripWidth + GAP}
        contentContainerStyle={{gap: GAP}}>
        {photos.map((photo, index) => (
          <Pressable
            key={photo.url}
            role="button"
            label={`Photo ${index + 1} of ${photos.length}: ${photo.description}`}
            onPress={() => openPhoto(index)}
            className="items-center justify-center overflow-hidden rounded-xl bg-muted"
            style={{width: stripWidth}}>
            <Icon name="image-outline" size={32} color="outline" />
            <Image
              source={{uri: photo.url}}
              accessibilityIgnoresInvertColors
              className="absolute inset-0"
            />
            {photos.length > 1 && (
              <View className="absolute bottom-2 right-2">
                <Badge
                  label={`${index + 1}/${photos.length}`}
                  tone="neutral"
                  icon="image-multiple-outline"
                />
              </View>
            )}
          </Pressable>
        ))}
      </ScrollView>
      <PhotoSheet
        isOpen={isSheetOpen}
        photos={photos}
        index={openIndex}
        onIndexChange={setOpenIndex}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
