import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {getErrorMessage} from '@/api/errors';
import {type MyReview, type ReviewDetail, deleteReview} from '@/api/generated';
import {invalidateReviews} from '@/api/reviewQueries';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';

import {Button} from '../Button';
import {isPrivateReview} from './ReviewStatusNotice';

/** The author's actions on a review: Edit and Delete. */
export function OwnReviewFooter({review}: {review: ReviewDetail & Partial<MyReview>}) {
  const {id, targetType, targetId, targetName} = review;
  const client = useApiClient();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const subject = targetName ? `your review of ${targetName}` : 'your review';

  const deletion = useMutation({
    mutationFn: () => deleteReview({client, path: {review_id: id}}),
    onSuccess: () => showToast('Review deleted'),
    onError: error => showToast(getErrorMessage(error)),
    onSettled: () => {
      setIsConfirming(false);
      invalidateReviews(queryClient, review);
    },
  });

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Edit"
          accessibleLabel={`Edit ${subject}`}
          icon="pencil-outline"
          variant="secondary"
          size="compact"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('ReviewEditor', {targetType, targetId, targetName})}
        />
        <Button
          label="Delete"
          accessibleLabel={`Delete ${subject}`}
          icon="trash-can-outline"
          variant="secondary"
          size="compact"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Delete your review?"
        message={
          isPrivateReview(review)
            ? `This cannot be undone. If you review this ${targetType} again, a moderator will check it before it appears.`
            : 'Its text and ratings will be removed for everyone. This cannot be undone.'
        }
        confirmLabel="Delete review"
        requiresConnection
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
