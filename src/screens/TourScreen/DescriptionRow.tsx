import {useState} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';
import {BottomSheet} from '@/modals/BottomSheet';

interface DescriptionRowProps {
  placeName: string;
  description: string;
}

/** Screen readers hear the whole description here, before any control of the player. */
export function DescriptionRow({placeName, description}: DescriptionRowProps) {
  const {isCramped} = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        label={`Description of ${placeName}: ${description}`}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-3 px-5 pb-3">
        <Icon name="text-box-outline" color="link" />
        <View className="flex-1">
          <Text variant="smallLabel" color="link">
            Description
          </Text>
          {!isCramped && (
            <Text variant="small" numberOfLines={1}>
              {description}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={22} color="secondary" />
      </Pressable>
      <BottomSheet isOpen={isSheetOpen} title="Description" onClose={() => setIsSheetOpen(false)}>
        <Text variant="strong" className="mb-1">
          {placeName}
        </Text>
        <Text>{description}</Text>
      </BottomSheet>
    </>
  );
}
