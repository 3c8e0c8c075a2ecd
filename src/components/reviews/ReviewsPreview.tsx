import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import type {ReviewPage} from '@/api/generated';
import {createOwnReviewQuery} from '@/api/reviewQueries';
import type {NamedTarget} from '@/api/targets';
import {useSession} from '@/session/useSession';
import {formatCount} from '@/utils/format';

import {Button} from '../Button';
import {Divider} from '../Divider';
import {Illustration} from '../Illustration';
import {Text} from '../Text';
import {RatingSummary} from './RatingSummary';
import {ReviewCard} from './ReviewCard';
import {WriteReviewButton} from './WriteReviewButton';

const PREVIEW_COUNT = 3;

interface ReviewsPreviewProps {
  target: NamedTarget;
  page: ReviewPage;
  isReadOnly?: boolean;
}

/** The summary, the member's own review and the newest others. */
export function ReviewsPreview({target, page, isReadOnly}: ReviewsPreviewProps) {
  const navigation = useNavigation();
  const {userId} = useSession();
  const {data: ownReview} = useQuery(createOwnReviewQuery(useApiClient(), userId, target));
  const otherReviews = page.items.filter(review => review.id !== ownReview?.id);
  const reviews = [...(ownReview ? [ownReview] : []), ...otherReviews.slice(0, PREVIEW_COUNT)];

  if (reviews.length === 0 && isReadOnly) {
    return <Text color="secondary">There are no reviews.</Text>;
  }
  if (reviews.length === 0) {
    return (
      <View className="items-center gap-1 rounded-xl bg-muted p-5">
        <Illustration name="speechBalloon" size={44} />
        <Text variant="strong">No reviews yet</Text>
        <Text variant="small" className="mb-3 text-center">
          What you found could help someone decide whether to go.
        </Text>
        <WriteReviewButton {...target} label="Be the first" variant="outlined" size="compact" />
      </View>
    );
  }
  return (
    <View>
      <RatingSummary summary={page.summary} />
      {reviews.map((review, index) => (
        <View key={review.id}>
          {index > 0 && <Divider />}
          <ReviewCard review={review} />
        </View>
      ))}
      {otherReviews.length > PREVIEW_COUNT && (
        <Button
          label={`See all ${formatCount(page.summary.ratingCount, 'review')}`}
          variant="outlined"
          onPress={() => navigation.navigate('Reviews', target)}
        />
      )}
    </View>
  );
}
