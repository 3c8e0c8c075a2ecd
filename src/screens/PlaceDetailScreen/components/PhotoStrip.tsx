import {useState} from 'react';
import {Image, ScrollView, View} from 'react-native';

import type {PlaceImage} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';

const GAP = 8;
const ASPECT_RATIO = 3 / 2;

interface PhotoStripProps {
  photos: PlaceImage[];
  onPhotoPress: (index: number) => void;
}

export function PhotoStrip({photos, onPhotoPress}: PhotoStripProps) {
  const [stripWidth, setStripWidth] = useState(0);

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
            onPress={() => onPhotoPress(index)}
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
    </View>
  );
}
