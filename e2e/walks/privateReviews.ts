import {expect} from '@playwright/test';

import {type Account, createMember} from '../support/accounts';
import {createPlace} from '../support/places';
import {postReview} from '../support/reviews';
import {createSampleApi} from '../support/sampleAccounts';

interface PrivateReview {
  author: Account;
  placeId: string;
  reviewId: string;
}

export async function createHiddenReview(): Promise<PrivateReview> {
  const [author, reporter, place] = await Promise.all([
    createMember(),
    createMember(),
    createPlace(),
  ]);
  const reviewId = await postReview(
    author,
    place.id,
    2,
    'Jo at the till would not fetch the ramp.',
  );
  await expect(await reporter.api.post(`/reviews/${reviewId}/report`)).toBeOK();
  const moderatorApi = await createSampleApi('moderator');
  const data = {reason: 'Personal information', version: 1};
  await expect(await moderatorApi.post(`/moderation/reviews/${reviewId}/reject`, {data})).toBeOK();
  return {author, placeId: place.id, reviewId};
}

/** A review that replaces a hidden one, and so waits for a moderator. */
export async function createPendingReview(): Promise<PrivateReview> {
  const {author, placeId, reviewId: hiddenId} = await createHiddenReview();
  await expect(await author.api.delete(`/reviews/${hiddenId}`)).toBeOK();
  const reviewId = await postReview(author, placeId, 2, 'Nobody would fetch the ramp.');
  return {author, placeId, reviewId};
}
