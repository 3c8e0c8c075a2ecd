import type {Page} from '@playwright/test';

import {expectAccessiblePage, pressTabUntilFocused} from './support/pageAudit';
import {stack} from './support/stack';
import {expect, test} from './support/test';

test.use({baseURL: stack.apiUrl});

const LINDEN_SEARCH_PATH = '/web?city=Bristol&q=linden';
const LIST_PATHS = [
  '/web',
  '/web?city=Bristol&criteria=wheelchair_access&criteria=induction_loop',
  '/web?city=Nowhere+at+all',
  '/web?city=Bristol&q=xqzxqz',
  '/web?criteria=unlisted',
  '/web/events',
  '/web/events?city=Bristol',
  '/web/news',
  '/web/missing',
];

async function openFirstLink(page: Page, listPath: string, prefix: string) {
  await page.goto(listPath);
  await page.locator(`main a[href^="${prefix}"]`).first().click();
  await page.waitForURL(`${prefix}*`);
}

for (const path of LIST_PATHS) {
  test(`${path} is accessible`, async ({page}) => {
    await page.goto(path);
    await expectAccessiblePage(page);
  });
}

for (const [listPath, prefix] of [
  [LINDEN_SEARCH_PATH, '/web/places/'],
  ['/web/events?city=Bristol', '/web/events/'],
  ['/web/news', '/web/articles/'],
]) {
  test(`a page under ${prefix} is accessible`, async ({page}) => {
    await openFirstLink(page, listPath, prefix);
    await expectAccessiblePage(page);
  });
}

test('Near me searches around the position', async ({page, context}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 51.4545, longitude: -2.5879});
  await page.goto('/web');
  await page.getByRole('button', {name: 'Near me'}).click();
  await expect(page.getByRole('link', {name: 'The Linden Café'})).toBeVisible();
});

test('a search has the same order on the page and in the app', async ({page}) => {
  await page.goto('/web?lat=45.764&lon=4.8357&criteria=wheelchair_access');
  const expectedNames = await page
    .getByRole('list', {name: 'Results'})
    .getByRole('link')
    .allInnerTexts();

  // Tall enough for the app's list to render every card.
  await page.setViewportSize({width: 390, height: 5000});
  await page.goto(`${stack.previewUrl}/app.html?onboarded=true&position=45.764,4.8357`);
  await page.getByRole('button', {name: 'Near me'}).click();
  await page.getByRole('button', {name: 'My needs and filters'}).click();
  await page.getByRole('checkbox', {name: 'Wheelchair access', exact: true}).click();
  await page.getByRole('button', {name: 'Apply'}).click();

  const readNamesFromTop = () =>
    page
      .getByRole('button', {name: /of 1 need met/})
      .evaluateAll(cards =>
        cards
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map(card => card.ariaLabel?.split(', ')[0]),
      );
  expect(expectedNames.length).toBeGreaterThan(10);
  await expect
    .poll(async () => (await readNamesFromTop()).slice(0, expectedNames.length))
    .toEqual(expectedNames);
});

test('dragging the tour pans it', async ({page}) => {
  await openFirstLink(page, LINDEN_SEARCH_PATH, '/web/places/');
  const viewport = page.locator('.tour-viewport--draggable');
  const getTranslation = () => page.locator('video').evaluate(video => video.style.translate);
  await viewport.hover({position: {x: 200, y: 100}});
  const initialTranslation = await getTranslation();
  await page.mouse.down();
  await viewport.hover({position: {x: 50, y: 100}});
  expect(await getTranslation()).not.toBe(initialTranslation);
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the keyboard alone leads from search to a place', async ({page}) => {
    await page.goto('/');
    await pressTabUntilFocused(page.getByRole('searchbox'));
    await page.keyboard.type('linden');
    await pressTabUntilFocused(page.getByLabel('Town or city'));
    await page.keyboard.type('bristol');
    await page.keyboard.press('Enter');
    await page.waitForURL(/city=bristol/);
    await pressTabUntilFocused(page.getByRole('link', {name: 'The Linden Café'}));
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', {level: 1})).toHaveText('The Linden Café');
  });
});
