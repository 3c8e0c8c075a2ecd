import type {Page} from '@playwright/test';
import dayjs from 'dayjs';

import {type Account, createMember, createModerator} from './support/accounts';
import {getButton, openModeration, openTab, pressInList} from './support/controls';
import {chooseCity, chooseInSheet, enterSchedule, typeAddress} from './support/eventForm';
import {getDeviceCalls} from './support/preview';
import {expect, test} from './support/test';

const NEXT_JULY = dayjs().add(1, 'year').month(6).date(10);
const NEXT_WEEK = dayjs().add(7, 'day');
const PHOTO = {
  name: 'entrance.png',
  mimeType: 'image/png',
  // One pixel.
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
};

async function openMyEvents(page: Page, member: Account) {
  await openTab(page, member, 'Profile');
  await getButton(page, /^My proposed events/).click();
}

async function openProposalForm(page: Page, title: string): Promise<Account> {
  const member = await createMember();
  await openMyEvents(page, member);
  await getButton(page, 'Propose an event').first().click();
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await page.getByRole('textbox', {name: 'Description'}).fill('An hour of chamber music.');
  await page.getByRole('textbox', {name: 'Accessibility notes'}).fill('Step-free entrance');
  return member;
}

async function sendProposal(page: Page) {
  await getButton(page, 'Send for review').click();
  await expect(page.getByRole('heading', {name: 'Sent for review'})).toBeVisible();
}

async function listProposals(member: Account) {
  return (await (await member.api.get('/events/mine')).json()).items;
}

async function proposeThroughApi(member: Account, title: string, cityName: string) {
  const cities = await (await member.api.get('/cities', {params: {q: cityName}})).json();
  const data = {
    title,
    description: 'A walk along the river.',
    category: 'outing',
    accessibilityNotes: 'Level paths',
    startAt: NEXT_WEEK.format('YYYY-MM-DDT10:00'),
    endAt: NEXT_WEEK.format('YYYY-MM-DDT12:00'),
    address: '1 River Street',
    cityId: cities.items[0].id,
  };
  await expect(await member.api.post('/events', {data})).toBeOK();
}

test('acceptance check 8: an end before the start is an inline error and is not sent', async ({
  page,
}) => {
  const member = await openProposalForm(page, 'Backwards concert');
  await typeAddress(page, '1 High Street', 'Bath');
  await enterSchedule(page, NEXT_WEEK, '20:00', '19:00');

  await getButton(page, 'Send for review').click();

  const message = 'The end cannot be before the start.';
  await expect(page.getByRole('alert').filter({hasText: message})).toBeInViewport();
  expect((await getDeviceCalls(page)).announcements).toContain(message);
  expect(await listProposals(member)).toEqual([]);
});

test("acceptance check 9: an approved event appears in its city's list", async ({
  page,
  secondPage: moderatorPage,
}) => {
  const member = await createMember();
  await openModeration(moderatorPage, await createModerator());
  await proposeThroughApi(member, 'Riverside stroll', 'Utrecht');
  await openMyEvents(page, member);
  await expect(page.getByText('Pending', {exact: true})).toBeVisible();

  await pressInList(moderatorPage, 'Approve: Riverside stroll');

  await expect(page.getByText('Approved', {exact: true})).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Events'}).click();
  await getButton(page, /Change location$/).click();
  await chooseCity(page, 'Utrecht');
  await expect(getButton(page, /^Riverside stroll\./)).toBeVisible();
});

test('acceptance check 10: the proposer sees a rejection and its reason live', async ({
  page,
  secondPage: moderatorPage,
}) => {
  const member = await createMember();
  await proposeThroughApi(member, 'Second riverside stroll', 'Utrecht');
  await openMyEvents(page, member);
  await expect(page.getByText('Pending', {exact: true})).toBeVisible();
  await openModeration(moderatorPage, await createModerator());

  await pressInList(moderatorPage, 'Reject: Second riverside stroll');
  await moderatorPage.getByRole('textbox', {name: 'Reason'}).fill('Duplicate');
  await getButton(moderatorPage, 'Reject with this reason').click();

  await expect(page.getByText('Rejected', {exact: true})).toBeVisible();
  await expect(page.getByText('Reason: Duplicate')).toBeVisible();
});

test('a venue is chosen by search through labelled controls, without a map', async ({page}) => {
  const member = await openProposalForm(page, 'Coffee morning');

  await getButton(page, /^Place:/).click();
  await page.getByRole('searchbox', {name: 'Place name'}).fill('linden cafe');
  await chooseInSheet(page, getButton(page, /^The Linden Café,/));
  await enterSchedule(page, NEXT_WEEK, '10', '11');
  await sendProposal(page);

  expect(await listProposals(member)).toMatchObject([{placeName: 'The Linden Café'}]);
});

test('a failed photo upload keeps the form and succeeds on a retry', async ({page}) => {
  const member = await openProposalForm(page, 'Photographed concert');
  await typeAddress(page, '1 High Street', 'Bath');
  await enterSchedule(page, NEXT_WEEK, '20:00', '22:00');
  await page.route('**/media', route => route.abort(), {times: 1});

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles(PHOTO);
  await getButton(page, 'Try again').click();
  await expect
    .poll(async () => (await getDeviceCalls(page)).announcements)
    .toContain('Photo added');
  await page.getByRole('textbox', {name: 'Photo description'}).fill('A ramp');
  await sendProposal(page);

  expect(await listProposals(member)).toMatchObject([
    {title: 'Photographed concert', photoUrl: expect.stringMatching(/\.jpg$/)},
  ]);
});

test.describe('on a device in New York', () => {
  test.use({timezoneId: 'America/New_York'});

  test('a summer event at a typed Paris address is stored and shown in Paris time', async ({
    page,
  }) => {
    const member = await openProposalForm(page, 'Summer concert');
    await typeAddress(page, '1 rue de Rivoli', 'Paris');
    await enterSchedule(page, NEXT_JULY, '20:00', '22:00');
    await sendProposal(page);

    await getButton(page, 'My proposed events').click();
    await getButton(page, /^Summer concert\..*20:00 to 22:00/).click();

    await expect(page.getByText('20:00 to 22:00, Paris time')).toBeVisible();
    expect(await listProposals(member)).toMatchObject([
      {startAt: `${NEXT_JULY.year()}-07-10T18:00:00Z`},
    ]);
  });
});
