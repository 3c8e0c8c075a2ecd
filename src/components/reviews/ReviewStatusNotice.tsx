import type {MyReview} from '@/api/generated';

import {Notice} from '../Notice';

type ReviewState = Pick<MyReview, 'status'> & Partial<Pick<MyReview, 'rejectReason'>>;

export function isPrivateReview({status}: ReviewState): boolean {
  return status === 'hidden' || status === 'pending';
}

/** Tells the author why nobody else sees `review`. Renders nothing for a public review. */
export function ReviewStatusNotice({review}: {review: ReviewState}) {
  if (review.status === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        message="Waiting for a moderator. Only you can see this review for now, because it replaces one that was hidden."
      />
    );
  }
  if (review.status === 'hidden') {
    return (
      <Notice
        tone="negative"
        icon="eye-off-outline"
        isAnnounced={false}
        message={`A moderator hid this, so only you can see it.\nReason: ${review.rejectReason}`}
      />
    );
  }
  return null;
}
