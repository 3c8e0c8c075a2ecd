import {Image} from 'react-native';

import type {PlaceImage} from '@/api/generated';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {BottomSheet} from '@/modals/BottomSheet';

interface PhotoSheetProps {
  isOpen: boolean;
  photos: PlaceImage[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** One photo uncropped, with its description. The buttons spare the user from swiping. */
export function PhotoSheet({isOpen, photos, index, onIndexChange, onClose}: PhotoSheetProps) {
  const photo = photos[index];
  useAnnouncement(isOpen ? photo?.description : null);
  const movePhoto = (offset: number) =>
    onIndexChange((index + offset + photos.length) % photos.length);

  return (
    <BottomSheet
      isOpen={isOpen}
      title={`Photo ${index + 1} of ${photos.length}`}
      onClose={onClose}
      footer={
        photos.length > 1 && (
          <ButtonRow>
            <Button
              label="Previous"
              variant="secondary"
              size="compact"
              onPress={() => movePhoto(-1)}
            />
            <Button label="Next" variant="secondary" size="compact" onPress={() => movePhoto(1)} />
          </ButtonRow>
        )
      }>
      <Image
        source={{uri: photo?.url}}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        className="aspect-[4/3] w-full rounded-xl bg-muted"
      />
      <Text className="mt-3">{photo?.description}</Text>
    </BottomSheet>
  );
}
