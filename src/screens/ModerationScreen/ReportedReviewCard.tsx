import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {type ReportedReview, approveReview, rejectReview} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {DecisionButtons} from '@/components/moderation/DecisionButtons';
import {formatCount} from '@/utils/format';

const COMMON_REASONS = ['Abusive language', 'Advertising', 'Personal information'];

export function ReportedReviewCard({review}: {review: ReportedReview}) {
  const client = useApiClient();
  const navigation = useNavigation();
  const {version, targetId, targetName, targetType} = review;
  const path = {review_id: review.id};
  const authorName = review.authorName ?? 'a former member';

  function openTarget() {
    if (targetType === 'place') {
      navigation.navigate('PlaceDetail', {placeId: targetId});
    } else {
      navigation.navigate('EventDetail', {eventId: targetId});
    }
  }

  return (
    <View className="gap-3 p-5">
      <View>
        <Badge label={formatCount(review.reportCount, 'report')} tone="warning" icon="flag" />
        <Pressable
          role="button"
          label={`Open the ${targetType}: ${targetName}`}
          onPress={openTarget}
          className="flex-row items-center gap-2">
          <Text variant="heading" role="none" className="flex-1">
            {targetName}
          </Text>
          <Icon name="chevron-right" color="secondary" />
        </Pressable>
        <Text variant="small">
          Review by {authorName} · {dayjs(review.createdAt).format('D MMM YYYY')}
        </Text>
      </View>
      <View className="gap-1 rounded-xl bg-muted p-3">
        <Text variant="smallLabel">
          Overall {review.rating} of 5 · Accessibility {review.accessRating} of 5
        </Text>
        <Text>{review.text}</Text>
      </View>
      <Text variant="small">Approve keeps this review. Reject hides it.</Text>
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
