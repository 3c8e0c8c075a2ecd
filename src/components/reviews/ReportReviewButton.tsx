import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useApiClient} from '@/api/apiClient';
import {getErrorMessage} from '@/api/errors';
import {reportReview} from '@/api/generated';
import {useToast} from '@/hooks/useToast';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';
import {useRequireMember} from '@/session/useRequireMember';

import {IconButton} from '../IconButton';

interface ReportReviewButtonProps {
  reviewId: string;
  authorName: string;
}

export function ReportReviewButton({reviewId, authorName}: ReportReviewButtonProps) {
  const client = useApiClient();
  const requireMember = useRequireMember();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const {mutate} = useMutation({
    mutationFn: () => reportReview({client, path: {review_id: reviewId}}),
    onSuccess: () => showToast('Thank you. A moderator will check this review.'),
    onError: error => showToast(getErrorMessage(error)),
  });

  // The sheet closes first, since it would cover sign-in.
  function sendReport() {
    setIsOpen(false);
    requireMember(() => mutate());
  }

  return (
    <>
      <IconButton
        icon="flag-outline"
        iconSize={20}
        color="secondary"
        label={`Report the review by ${authorName}`}
        className="-mr-2.5"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        title="Report this review?"
        message="Report a review that is abusive, misleading or off topic. It stays visible until a moderator has checked it, and its author is not told who reported it."
        confirmLabel="Report"
        requiresConnection
        onConfirm={sendReport}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
