import {useMutation, useQueryClient} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {getErrorStatus} from '@/api/errors';
import {type ReviewContent, type ReviewStatus, createReview, updateReview} from '@/api/generated';
import {invalidateReviews} from '@/api/reviewQueries';
import type {Target} from '@/api/targets';
import {useToast} from '@/hooks/useToast';

/** The review was written or deleted elsewhere after the editor opened. */
const OUTDATED_STATUSES = [404, 409];
const PRIVATE_REVIEW_MESSAGES: Partial<Record<ReviewStatus, string>> = {
  pending: 'Sent to a moderator. It will appear once approved.',
  hidden: 'Review updated. It is still hidden.',
};

export function useSaveReview({targetType, targetId}: Target, existingId: string | undefined) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useToast();

  return useMutation({
    mutationFn: (content: ReviewContent) =>
      existingId
        ? updateReview({client, path: {review_id: existingId}, body: content})
        : createReview({client, body: {...content, targetType, targetId}}),
    onSuccess: ({data: {status}}) => {
      showToast(
        PRIVATE_REVIEW_MESSAGES[status] ??
          (existingId ? 'Review updated' : 'Review posted. Thank you.'),
      );
      invalidateReviews(queryClient, {targetType, targetId});
    },
    onError: error => {
      if (OUTDATED_STATUSES.includes(getErrorStatus(error) ?? 0)) {
        invalidateReviews(queryClient, {targetType, targetId});
      }
    },
  });
}
