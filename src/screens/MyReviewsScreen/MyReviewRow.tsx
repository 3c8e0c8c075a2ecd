import {View} from 'react-native';

import type {MyReview} from '@/api/generated';
import {OwnReviewFooter} from '@/components/reviews/OwnReviewFooter';
import {ReviewBody} from '@/components/reviews/ReviewBody';
import {ReviewStatusNotice} from '@/components/reviews/ReviewStatusNotice';
import {ReviewTargetButton} from '@/components/reviews/ReviewTargetButton';
import {formatReviewDate} from '@/components/reviews/formatReviewDate';

export function MyReviewRow({review}: {review: MyReview}) {
  return (
    <View className="gap-3 px-5 py-4">
      <ReviewTargetButton review={review} caption={`Reviewed ${formatReviewDate(review)}`} />
      <ReviewStatusNotice review={review} />
      <ReviewBody review={review} />
      <OwnReviewFooter key={review.id} review={review} />
    </View>
  );
}
