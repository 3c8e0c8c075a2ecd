import {type APIRequestContext, expect, test} from '@playwright/test';
import {existsSync, writeFileSync} from 'node:fs';

import {signInThroughApi} from './support/accounts';
import {SAMPLE_TOKENS_PATH, type SampleTokens} from './support/sampleAccounts';

const BRISTOL = {lat: 51.4545, lon: -2.5879};

async function saveNearbyItems(api: APIRequestContext, targetType: 'place' | 'event') {
  const params = {...BRISTOL, limit: 4, ...(targetType === 'place' && {category: 'outing'})};
  const {items} = await (await api.get(`/${targetType}s`, {params})).json();
  for (const {id} of items) {
    await expect(await api.post('/saved-items', {data: {targetType, targetId: id}})).toBeOK();
  }
  return items;
}

async function addMemberActivity(api: APIRequestContext): Promise<void> {
  await saveNearbyItems(api, 'event');
  const [place] = await saveNearbyItems(api, 'place');
  const review = {
    targetType: 'place',
    targetId: place.id,
    rating: 5,
    accessRating: 4,
    text: 'Level all the way in, and the staff knew how to switch the loop on.',
    criteriaExperienced: ['wheelchair_access', 'induction_loop'],
  };
  await expect(await api.post('/reviews', {data: review})).toBeOK();
}

test('sign in to the sample accounts', async () => {
  // An address gets five codes an hour, so a stack that stays running keeps its tokens.
  test.skip(existsSync(SAMPLE_TOKENS_PATH));
  const member = await signInThroughApi('member@waywell.example');
  const moderator = await signInThroughApi('moderator@waywell.example');
  await addMemberActivity(member.api);
  const tokens: SampleTokens = {visitor: '', member: member.token, moderator: moderator.token};
  writeFileSync(SAMPLE_TOKENS_PATH, JSON.stringify(tokens));
});
