import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {type ReportedReview, approveReview, rejectReview} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {Text} from '@/components/Text';
import {DecisionButtons} from '@/components/moderation/DecisionButtons';
import {ReviewTargetButton} from '@/components/reviews/ReviewTargetButton';
import {formatReviewDate} from '@/components/reviews/formatReviewDate';
import {formatCount} from '@/utils/format';

const COMMON_REASONS = ['Abusive language', 'Advertising', 'Personal information'];

export function ReportedReviewCard({review}: {review: ReportedReview}) {
  const client = useApiClient();
  const {version, targetName, reportCount} = review;
  const path = {review_id: review.id};
  const authorName = review.authorName ?? 'a former member';
  const isPending = review.status === 'pending';
  // A report is deleted with its reporter's account, so reportCount can be 0.
  const reportLabel = reportCount > 0 ? formatCount(reportCount, 'report') : 'Reported';

  return (
    <View className="gap-3 p-5">
      <View className="gap-2">
        {isPending ? (
          <Badge label="Replaces a hidden review" tone="warning" icon="eye-off-outline" />
        ) : (
          <Badge label={reportLabel} tone="warning" icon="flag" />
        )}
        <ReviewTargetButton
          review={review}
          caption={`Review by ${authorName} · ${formatReviewDate(review)}`}
        />
      </View>
      <View className="gap-1 rounded-xl bg-muted p-3">
        <Text variant="smallLabel">
          Overall {review.rating} of 5 · Accessibility {review.accessRating} of 5
        </Text>
        <Text>{review.text}</Text>
      </View>
      <Text variant="small">{`Approve ${isPending ? 'publishes' : 'keeps'} this review. Reject hides it.`}</Text>
      <DecisionButtons
        key={review.id}
        subject={`Review of ${targetName} by ${authorName}`}
        version={version}
        commonReasons={COMMON_REASONS}
        onApprove={() => approveReview({client, path, body: {version}})}
        onReject={reason => rejectReview({client, path, body: {reason, version}})}
      />
    </View>
  );
}
