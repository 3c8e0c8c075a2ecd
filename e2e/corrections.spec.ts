import type {Page} from '@playwright/test';

import {type Account, createMember, createModerator} from './support/accounts';
import {getButton, openModeration, pressInList} from './support/controls';
import {openApp} from './support/preview';
import {expect, test} from './support/test';

/** Far from the sample places, whose searches other specs check. */
const CARDIFF = {lat: 51.4816, lon: -3.1791};

async function createSuggestedPlace(moderator: Account, name: string): Promise<string> {
  const data = {name, category: 'shop', position: CARDIFF};
  const {id} = await (await moderator.api.post('/corrections/places', {data})).json();
  const approval = await moderator.api.post(`/moderation/corrections/${id}/approve`, {data: {}});
  return (await approval.json()).placeId;
}

async function openQueue(page: Page, moderator: Account) {
  await openModeration(page, moderator);
  await page.getByRole('tab', {name: /^Suggestions/}).click();
}

async function sendAndOpenMySuggestions(page: Page) {
  await getButton(page, 'Send for review').click();
  await getButton(page, 'My suggestions').click();
  await expect(page.getByText('Pending', {exact: true})).toBeVisible();
}

test('an approved value reaches its author live and shows its source', async ({
  page,
  secondPage,
}) => {
  const [member, moderator] = await Promise.all([createMember(), createModerator()]);
  const placeId = await createSuggestedPlace(moderator, 'Taff Records');
  await openApp(page, {token: member.token, path: `places/${placeId}`});
  await getButton(page, /^Suggest a correction/).click();
  await getButton(page, /^Need:/).click();
  await page.getByRole('radio', {name: 'Quiet hours'}).click();
  await page.getByRole('radio', {name: 'Yes'}).click();
  await page.getByRole('textbox', {name: /^Note/}).fill('Tuesdays until noon');
  await sendAndOpenMySuggestions(page);

  await openQueue(secondPage, moderator);
  await pressInList(secondPage, 'Approve: Taff Records, Quiet hours');

  await expect(page.getByText('Approved', {exact: true})).toBeVisible();
  await getButton(page, 'Open place: Taff Records').click();
  await expect(page.getByText(/A member, approved by Waywell/i).last()).toBeVisible();
});

test('the author of a rejected closure report sees the reason', async ({page, secondPage}) => {
  const [member, moderator] = await Promise.all([createMember(), createModerator()]);
  const placeId = await createSuggestedPlace(moderator, 'Bute Bakery');
  await openApp(page, {token: member.token, path: `places/${placeId}`});
  await getButton(page, /^Report this place closed/).click();
  await sendAndOpenMySuggestions(page);

  await openQueue(secondPage, moderator);
  await pressInList(secondPage, 'Reject: Bute Bakery, Reported closed');
  await secondPage.getByRole('textbox', {name: 'Reason'}).fill('Open today');
  await getButton(secondPage, 'Reject with this reason').click();

  await expect(page.getByText('Reason: Open today')).toBeVisible();
});

test('a place suggested from an empty search is listed where the moderator puts it', async ({
  page,
  secondPage,
}) => {
  const [member, moderator] = await Promise.all([createMember(), createModerator()]);
  await openApp(page, {token: member.token});
  await getButton(page, 'Search places').click();
  await page.getByRole('searchbox').fill('Zanzibar Yarns');
  await page.keyboard.press('Enter');
  await getButton(page, 'Suggest a missing place').click();
  await page.getByRole('radio', {name: 'Shops'}).click();
  await page.getByRole('textbox', {name: 'Address'}).fill('4 Mill Lane');
  await getButton(page, /^City:/).click();
  await page.getByRole('searchbox', {name: 'City'}).fill('Cardiff');
  await getButton(page, /^Cardiff,/)
    .first()
    .click();
  await sendAndOpenMySuggestions(page);

  await openQueue(secondPage, moderator);
  await pressInList(secondPage, 'Approve: Zanzibar Yarns, Missing place');
  await secondPage.getByRole('textbox', {name: 'Latitude, longitude'}).fill('51.4775, -3.1755');
  await getButton(secondPage, 'Approve').click();

  await expect(page.getByText('Approved', {exact: true})).toBeVisible();
  const response = await member.api.get('/places', {params: {...CARDIFF, q: 'zanzibar'}});
  expect((await response.json()).items).toMatchObject([
    {name: 'Zanzibar Yarns', address: '4 Mill Lane', lat: 51.4775, lon: -3.1755},
  ]);
});
