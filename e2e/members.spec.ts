import type {Page} from '@playwright/test';

import {type Account, createMember, createModerator, createUniqueEmail} from './support/accounts';
import {activate, openBackOffice, signInToBackOffice, typeInto} from './support/backOffice';
import {getButton, openTab} from './support/controls';
import {type TestPlace, createPlace} from './support/places';
import {openApp, updateDevice} from './support/preview';
import {postReview} from './support/reviews';
import {completeSignIn, signIn} from './support/signIn';
import {expect, test} from './support/test';

const REVIEW_TEXT = 'Level way in, roomy.';

function getCard(page: Page, place: TestPlace) {
  return getButton(page, new RegExp(`^${place.name},`));
}

function getTarget(place: TestPlace) {
  return {targetType: 'place', targetId: place.id};
}

async function openPlaceSignedIn(page: Page, account: Account, place: TestPlace) {
  await openApp(page, {position: place.position});
  await signIn(page, account.email);
  await page.getByRole('tab', {name: 'Home'}).click();
  await getButton(page, 'Near me').click();
  await getCard(page, place).click();
}

async function fillReview(page: Page) {
  await page.getByRole('radio', {name: /^Overall rating: 4/}).click();
  await page.getByRole('radio', {name: /^Accessibility rating: 5/}).click();
  await page.getByRole('textbox', {name: 'Your review'}).fill(REVIEW_TEXT);
}

test('acceptance check 3: saved needs fill the filters and score results after a restart', async ({
  page,
}) => {
  await openApp(page);
  await signIn(page, createUniqueEmail(), 'Ada');
  await getButton(page, 'Set my needs').click();
  await page.getByRole('checkbox', {name: 'Wheelchair access', exact: true}).click();
  await getButton(page, 'Hearing').click();
  await page.getByRole('checkbox', {name: 'Induction loop'}).click();
  await getButton(page, 'Save profile').click();
  await expect(page.getByText('Profile saved')).toBeVisible();

  await page.reload();
  await getButton(page, 'Near me').click();

  const cards = page.getByRole('button', {name: /metres? away/});
  await expect(cards.first()).toBeVisible();
  for (const card of await cards.all()) {
    await expect(card).toHaveAccessibleName(/[012] of 2 needs met/);
  }
  await getButton(page, /^My needs/).click();
  await expect(page.getByRole('switch', {name: 'Use my profile'})).toBeChecked();
  await expect(
    page.getByRole('checkbox', {checked: true, name: /^Wheelchair access$|^Induction loop$/}),
  ).toHaveCount(2);
});

test('acceptance check 5: a saved place opens offline after a restart, without Write review', async ({
  page,
}) => {
  const [member, place] = await Promise.all([createMember(), createPlace()]);
  await openPlaceSignedIn(page, member, place);
  await getButton(page, /^Save /).click();
  await expect(page.getByText('Saved. It will also open offline.')).toBeVisible();

  await updateDevice(page, {offline: true});
  await page.reload();
  await page.getByRole('tab', {name: 'Saved'}).click();

  await expect(page.getByText(/Showing saved data from \d\d:\d\d/)).toBeVisible();
  await getCard(page, place).click();
  await expect(page.getByRole('heading', {name: place.name})).toBeVisible();
  await expect(getButton(page, 'Write review')).toBeDisabled();
});

test('a saved event that is taken down stays in Saved until it is removed', async ({page}) => {
  const [member, moderator, place] = await Promise.all([
    createMember(),
    createModerator(),
    createPlace(),
  ]);
  const time = `${new Date().getFullYear() + 1}-07-10T20:00`;
  const data = {
    title: 'Forest concert',
    description: 'Music.',
    category: 'outing',
    accessibilityNotes: 'Level paths',
    startAt: time,
    endAt: time,
    placeId: place.id,
  };
  const {id, version} = await (await member.api.post('/events', {data})).json();
  await moderator.api.post(`/moderation/events/${id}/approve`, {data: {version}});
  await member.api.post('/saved-items', {data: {targetType: 'event', targetId: id}});
  await signInToBackOffice(page);
  await openBackOffice(page, `/events/${id}`);
  await typeInto(page, 'Reason', 'Cancelled');
  await activate(page, 'button', 'Take down');

  await openTab(page, member, 'Saved');
  await page.getByRole('tab', {name: 'Events'}).first().click();
  await expect(page.getByLabel(/^Forest concert\. No longer listed/)).toBeVisible();
  await getButton(page, 'Remove Forest concert from Saved').click();

  await expect(page.getByText('No saved events yet')).toBeVisible();
});

test('acceptance check 6: a second Write review opens the existing review', async ({page}) => {
  const [member, place] = await Promise.all([createMember(), createPlace()]);
  await openPlaceSignedIn(page, member, place);
  await getButton(page, 'Write review').click();
  await fillReview(page);
  await getButton(page, 'Save review').click();

  await getButton(page, 'Write review').click();

  await expect(page.getByRole('textbox', {name: 'Your review'})).toHaveValue(REVIEW_TEXT);
  await expect(page.getByRole('radio', {name: /^Overall rating: 4/})).toBeChecked();
  await getButton(page, 'Save review').click();
  await expect(page.getByText('Review updated')).toBeVisible();
  expect((await (await member.api.get(`/places/${place.id}`)).json()).ratingCount).toBe(1);
});

test('acceptance check 7: deleting a review recalculates the average', async ({page}) => {
  const [member, otherMember, place] = await Promise.all([
    createMember(),
    createMember(),
    createPlace(),
  ]);
  await postReview(otherMember, place.id, 2, 'The lift was broken.');
  await postReview(member, place.id, 5, REVIEW_TEXT);
  await openPlaceSignedIn(page, member, place);
  await expect(page.getByRole('img', {name: /^Rated 3.5 out of 5 from 2 reviews/})).toBeVisible();

  await getButton(page, /^Delete your review/).click();
  await getButton(page, 'Delete review').click();

  await expect(page.getByRole('img', {name: /^Rated 2.0 out of 5 from 1 review\./})).toBeVisible();
  await expect(page.getByText(REVIEW_TEXT)).toBeHidden();
});

test('a revoked token leads to sign-in and back to the draft', async ({page}) => {
  const [member, place] = await Promise.all([createMember(), createPlace()]);
  await openApp(page, {token: member.token, path: `places/${place.id}`});
  await getButton(page, 'Write review').click();
  await fillReview(page);
  await member.api.post('/auth/sign-out');

  await getButton(page, 'Save review').click();
  await completeSignIn(page, member.email);
  await expect(page.getByRole('textbox', {name: 'Your review'})).toHaveValue(REVIEW_TEXT);
  await getButton(page, 'Save review').click();

  await expect(page.getByText('Review posted. Thank you.')).toBeVisible();
});

test('after sign-out, the next user of the phone sees nothing of the last one', async ({page}) => {
  const [member, place] = await Promise.all([createMember('Ada King'), createPlace()]);
  await member.api.put('/profile', {data: {criteriaIds: ['quiet_room']}});
  await member.api.post('/saved-items', {data: getTarget(place)});
  await openApp(page, {token: member.token, position: place.position});
  await getButton(page, 'Near me').click();
  await expect(getCard(page, place)).toHaveAccessibleName(/0 of 1 need met/);
  await getButton(page, 'Back').click();

  await page.getByRole('tab', {name: 'Profile'}).click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByText('You are signed out')).toBeVisible();

  // The catalogue of all needs is public, and names each one.
  const storedText = await page.evaluate(() =>
    JSON.stringify({...localStorage, 'criteria.v1': undefined}),
  );
  for (const value of [member.email, member.token, 'Ada King', 'quiet_room', place.name]) {
    expect(storedText).not.toContain(value);
  }
  await expect.poll(async () => (await member.api.get('/profile')).status()).toBe(401);
  await signIn(page, createUniqueEmail(), 'Grace');
  await expect(getButton(page, 'Set my needs')).toBeVisible();
  await page.getByRole('tab', {name: 'Saved'}).click();
  await expect(page.getByText('No saved places yet')).toBeVisible();
});
