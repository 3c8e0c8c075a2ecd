import {type APIRequestContext, expect, test} from '@playwright/test';
import {existsSync, writeFileSync} from 'node:fs';

import {executeSql} from '../../dev/runner/database';
import {signInThroughApi} from '../support/accounts';
import {runFlask, stack} from '../support/stack';
import {IMPORT_POSITION_PATH, TOKENS_PATH, type Tokens, osmFilePath} from './preparedData';

const BRISTOL = {lat: 51.4545, lon: -2.5879};

async function addMemberActivity(api: APIRequestContext): Promise<void> {
  const params = {...BRISTOL, category: 'outing', limit: 4};
  const {items: places} = await (await api.get('/places', {params})).json();
  for (const {id} of places) {
    const data = {targetType: 'place', targetId: id};
    await expect(await api.post('/saved-items', {data})).toBeOK();
  }
  const review = {
    targetType: 'place',
    targetId: places[0].id,
    rating: 5,
    accessRating: 4,
    text: 'Level all the way in, and the staff knew how to switch the loop on.',
    criteriaExperienced: ['wheelchair_access', 'induction_loop'],
  };
  await expect(await api.post('/reviews', {data: review})).toBeOK();
}

test('sign in to the sample accounts', async () => {
  // An address gets five codes an hour, so a stack that stays running keeps its tokens.
  test.skip(existsSync(TOKENS_PATH));
  const member = await signInThroughApi('member@waywell.example');
  const moderator = await signInThroughApi('moderator@waywell.example');
  await addMemberActivity(member.api);
  const tokens: Tokens = {visitor: '', member: member.token, moderator: moderator.token};
  writeFileSync(TOKENS_PATH, JSON.stringify(tokens));
});

test('import the OpenStreetMap file', async () => {
  test.skip(!osmFilePath);
  test.setTimeout(0);
  await runFlask('places', 'import', osmFilePath!);
  // The median lies in the imported area once it has more places than the sample data.
  const [{position}] = (await executeSql(
    stack.databaseUrl,
    `SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY lat) || ',' ||
       percentile_cont(0.5) WITHIN GROUP (ORDER BY lon) AS position FROM place`,
  )) as {position: string}[];
  writeFileSync(IMPORT_POSITION_PATH, position);
});
