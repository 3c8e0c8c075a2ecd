import {expect} from '@playwright/test';

import type {Account} from './accounts';

/** Posts a review of a place with `rating` as both of its ratings, and returns its id. */
export async function postReview(
  author: Account,
  placeId: string,
  rating: number,
  text: string,
): Promise<string> {
  const data = {targetType: 'place', targetId: placeId, rating, accessRating: rating, text};
  const response = await author.api.post('/reviews', {data});
  await expect(response).toBeOK();
  return (await response.json()).id;
}
