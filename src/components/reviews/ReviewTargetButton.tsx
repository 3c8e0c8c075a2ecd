import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {MyReview} from '@/api/generated';

import {Icon} from '../Icon';
import {Pressable} from '../Pressable';
import {Text} from '../Text';

interface ReviewTargetButtonProps {
  review: Pick<MyReview, 'targetType' | 'targetId' | 'targetName'>;
  caption: string;
}

/** Names the place or event that a review is about, and opens its page. */
export function ReviewTargetButton({review, caption}: ReviewTargetButtonProps) {
  const navigation = useNavigation();
  const {targetType, targetId, targetName} = review;
  const openTarget = () =>
    targetType === 'place'
      ? navigation.navigate('PlaceDetail', {placeId: targetId})
      : navigation.navigate('EventDetail', {eventId: targetId});

  return (
    <Pressable
      role="button"
      label={`${targetName}, ${caption}`}
      accessibilityHint={`Opens the ${targetType}`}
      onPress={openTarget}
      className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="heading" role="none">
          {targetName}
        </Text>
        <Text variant="small">{caption}</Text>
      </View>
      <Icon name="chevron-right" size={22} color="secondary" />
    </Pressable>
  );
}
