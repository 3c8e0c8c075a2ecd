// Every flow here uses the keyboard only.
import type {Page} from '@playwright/test';
import {randomBytes} from 'node:crypto';

import {createUniqueEmail} from './support/accounts';
import {
  activate,
  buildVideo,
  chooseFile,
  openBackOffice,
  signInToBackOffice,
  typeInto,
} from './support/backOffice';
import {expectAccessiblePage, pressTabUntilFocused} from './support/pageAudit';
import {openApp} from './support/preview';
import {expect, test} from './support/test';

test.use({viewport: {width: 1280, height: 800}});
test.describe.configure({timeout: 300_000});

const JOB_TIMEOUT = {timeout: 90_000};
const TOUR_DESCRIPTION = 'A level room. The counter is straight ahead.';

/** A position in the Sahara, far from the sample data and from other tests' places. */
function createRemotePosition() {
  return {lat: (18 + Math.random() * 8).toFixed(4), lon: (Math.random() * 25).toFixed(4)};
}

async function addPlace(page: Page, name: string, {lat, lon} = createRemotePosition()) {
  await openBackOffice(page, '/places');
  await activate(page, 'link', 'Add a place');
  await typeInto(page, 'Name', name);
  await typeInto(page, 'Category', 'Eat');
  await typeInto(page, 'Latitude', lat);
  await typeInto(page, 'Longitude', lon);
  await activate(page, 'button', 'Add place');
}

async function uploadTour(page: Page, video: Buffer) {
  await activate(page, 'link', '360° tour');
  await chooseFile(page, 'tour.mp4', video);
  await typeInto(page, 'Description', TOUR_DESCRIPTION);
  await activate(page, 'button', 'Upload tour');
}

async function previewSpreadsheet(page: Page, datasetName: string, rows: string[]) {
  await activate(page, 'link', 'Spreadsheets');
  const lines = ['id,name,category,lat,lon,wheelchair_access', ...rows];
  await chooseFile(page, 'survey.csv', Buffer.from(lines.join('\n')));
  await typeInto(page, 'Dataset name', datasetName);
  await activate(page, 'button', 'Upload and preview');
  await expect(page.getByRole('heading', {name: 'Preview'})).toBeVisible(JOB_TIMEOUT);
}

test('a certified place is listed first in the app, with its badge and its tour', async ({
  page,
  secondPage: phone,
}) => {
  const position = createRemotePosition();
  await signInToBackOffice(page);
  await addPlace(page, 'Nearer Kiosk', position);
  await addPlace(page, 'Oasis Tea Room', {...position, lat: `${Number(position.lat) + 0.005}`});
  const need = page.getByRole('group', {name: 'Wheelchair access', exact: true});
  await pressTabUntilFocused(need.getByRole('radio', {name: 'Unknown'}));
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await typeInto(page, 'Note on Wheelchair access', 'Level from the street');
  await activate(page, 'button', 'Save needs');
  await activate(page, 'link', 'Certification');
  await typeInto(page, 'Date of the check', '11112024');
  await activate(page, 'button', 'Certify place');
  await uploadTour(page, buildVideo(720, 360));
  await expect(page.getByText('Published', {exact: true})).toBeVisible(JOB_TIMEOUT);

  await phone.setViewportSize({width: 390, height: 844});
  await openApp(phone, {position: `${position.lat},${position.lon}`});
  await phone.getByRole('button', {name: 'Near me'}).click();
  const cards = phone.getByRole('button', {name: /^(Oasis Tea Room|Nearer Kiosk)/});
  await expect(cards).toHaveCount(2);
  await expect(cards.first()).toHaveAccessibleName(/^Oasis Tea Room.*Certified/);
  await cards.first().click();
  await expect(phone.getByText('Certified Establishment · 11 Nov 2024')).toBeVisible();
  await expect(phone.getByText('Level from the street')).toBeVisible();
  await phone.getByRole('button', {name: /360° tour/}).click();
  await expect
    .poll(() => phone.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('the sign-in and error pages are accessible', async ({page}) => {
  await openBackOffice(page, '/');
  await expectAccessiblePage(page);
  await typeInto(page, 'E-mail address', createUniqueEmail());
  await activate(page, 'button', 'Send code');
  await typeInto(page, 'Code', 'wrong');
  await activate(page, 'button', 'Sign in');
  await expect(page.getByRole('alert')).toBeFocused();
  await expectAccessiblePage(page);

  await activate(page, 'link', 'Use another address');
  await signInToBackOffice(page);
  await openBackOffice(page, '/missing');
  await expectAccessiblePage(page);
});

test('the lists are accessible', async ({page}) => {
  await signInToBackOffice(page);
  for (const section of ['Overview', 'Places', 'Certifications', 'Articles', 'Events']) {
    await activate(page, 'link', section);
    await expectAccessiblePage(page);
  }
  await activate(page, 'link', await page.locator('main li a').first().innerText());
  await expectAccessiblePage(page);
  await openBackOffice(page, '/places?q=xqzxqz');
  await expectAccessiblePage(page);
});

for (const linkNames of [
  ['Details', 'Needs'],
  ['Photos', 'Edit', 'History'],
  ['360° tour', 'Edit description', 'Certification'],
]) {
  test(`a place's pages are accessible: ${linkNames.join(', ')}`, async ({page}) => {
    await signInToBackOffice(page);
    await openBackOffice(page, '/places?q=the linden cafe');
    await activate(page, 'link', 'The Linden Café');
    for (const linkName of linkNames) {
      await activate(page, 'link', linkName);
      await expectAccessiblePage(page);
    }
  });
}

test('a conflict and a failed tour are explained accessibly', async ({page, context}) => {
  await signInToBackOffice(page);
  await addPlace(page, 'Dune Bakery');
  await activate(page, 'link', 'Details');
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await typeInto(otherTab, 'Street address', '1 Well Street');
  await activate(otherTab, 'button', 'Save details');
  await otherTab.close();

  await typeInto(page, 'Postcode', '11000');
  await activate(page, 'button', 'Save details');
  await expect(page.getByText('Street address is now “1 Well Street”.')).toBeVisible();
  await expectAccessiblePage(page);
  await activate(page, 'button', 'Save details');

  await uploadTour(page, buildVideo(640, 480));
  await expect(page.getByText('Failed', {exact: true})).toBeVisible(JOB_TIMEOUT);
  await expectAccessiblePage(page);
  await activate(page, 'link', 'History');
  await expectAccessiblePage(page);
});

test('an article is previewed and saved on accessible pages', async ({page}) => {
  await signInToBackOffice(page);
  await activate(page, 'link', 'Articles');
  await activate(page, 'link', 'Write an article');
  await typeInto(page, 'Title', 'Quiet hours');
  await typeInto(page, 'Text', '## Mornings\n\nThe lights are **low** until ten.');
  await activate(page, 'button', 'Preview');
  await expect(page.getByRole('heading', {name: 'Mornings'})).toBeVisible();
  await expectAccessiblePage(page);

  await activate(page, 'button', 'Save draft');
  await expect(page.getByRole('status')).toHaveText('Article saved.');
  await expectAccessiblePage(page);
});

test('a spreadsheet is previewed on accessible pages', async ({page}) => {
  await signInToBackOffice(page);
  await previewSpreadsheet(page, 'Market survey', [
    '1,Stall,shop,20,3,yes',
    '2,Cart,shop,north,3,',
  ]);
  await expectAccessiblePage(page);
  await activate(page, 'link', 'Spreadsheets');
  await expectAccessiblePage(page);
});

test("an import's difference on a certified place is listed accessibly", async ({page}) => {
  const {lat, lon} = createRemotePosition();
  const name = `Palm Kitchen ${randomBytes(3).toString('hex')}`;
  await signInToBackOffice(page);
  await addPlace(page, name, {lat, lon});
  await activate(page, 'link', 'Certification');
  await activate(page, 'button', 'Certify place');

  await previewSpreadsheet(page, `Survey of ${name}`, [`1,${name},food_drink,${lat},${lon},no`]);
  await activate(page, 'button', 'Import these places');
  await expect(page.getByRole('heading', {name: 'Result'})).toBeVisible(JOB_TIMEOUT);

  await openBackOffice(page, '/certifications/differences');
  await expect(page.getByRole('heading', {name})).toBeVisible();
  await expectAccessiblePage(page);
});

test('the form for a new place is accessible', async ({page}) => {
  await signInToBackOffice(page);
  await activate(page, 'link', 'Add a place');
  await expectAccessiblePage(page);
});

test('leaving unsaved edits asks first', async ({page}) => {
  await signInToBackOffice(page);
  await activate(page, 'link', 'Add a place');
  await typeInto(page, 'Name', 'Half-typed');
  const dialog = page.waitForEvent('dialog');

  await page.close({runBeforeUnload: true});

  expect((await dialog).type()).toBe('beforeunload');
});
