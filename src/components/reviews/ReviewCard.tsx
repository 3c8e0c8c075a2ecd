import {memo} from 'react';
import {View} from 'react-native';

import type {MyReview, ReviewDetail} from '@/api/generated';
import {useLayout} from '@/hooks/useLayout';
import {useSession} from '@/session/useSession';

import {Text} from '../Text';
import {Avatar} from '../account/Avatar';
import {OwnReviewFooter} from './OwnReviewFooter';
import {ReportReviewButton} from './ReportReviewButton';
import {ReviewBody} from './ReviewBody';
import {ReviewStatusNotice} from './ReviewStatusNotice';
import {formatReviewDate} from './formatReviewDate';

function ReviewCardView({review}: {review: ReviewDetail | MyReview}) {
  const {userId} = useSession();
  const {isCramped} = useLayout();
  const isOwn = userId !== null && review.userId === userId;
  const authorName = review.authorName ?? (review.userId ? 'A member' : 'Former member');

  // The keys close an open sheet when a list reuses this card for another review.
  return (
    <View className="gap-3 py-4">
      <View className="flex-row items-center gap-3">
        {!isCramped && <Avatar name={review.authorName} />}
        <View accessible className="flex-1">
          <Text variant="strong">{isOwn ? 'Your review' : authorName}</Text>
          <Text variant="small">{formatReviewDate(review)}</Text>
        </View>
        {!isOwn && (
          <ReportReviewButton key={review.id} reviewId={review.id} authorName={authorName} />
        )}
      </View>
      <ReviewStatusNotice review={review} />
      <ReviewBody review={review} />
      {isOwn && <OwnReviewFooter key={review.id} review={review} />}
    </View>
  );
}

export const ReviewCard = memo(ReviewCardView);
