import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {MyReview} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {OwnReviewFooter} from '@/components/reviews/OwnReviewFooter';
import {ReviewBody} from '@/components/reviews/ReviewBody';
import {formatReviewDate} from '@/components/reviews/formatReviewDate';

export function MyReviewRow({review}: {review: MyReview}) {
  const navigation = useNavigation();
  const date = formatReviewDate(review);
  const openTarget = () =>
    review.targetType === 'place'
      ? navigation.navigate('PlaceDetail', {placeId: review.targetId})
      : navigation.navigate('EventDetail', {eventId: review.targetId});

  return (
    <View className="gap-3 px-5 py-4">
      <Pressable
        role="button"
        label={`${review.targetName}, reviewed ${date}`}
        onPress={openTarget}
        className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{review.targetName}</Text>
          <Text variant="small">{date}</Text>
        </View>
        <Icon name="chevron-right" size={22} color="secondary" />
      </Pressable>
      <ReviewBody review={review} />
      <OwnReviewFooter key={review.id} review={review} />
    </View>
  );
}
