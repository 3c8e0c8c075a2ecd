import type {Locator, Page} from '@playwright/test';

import {openApp, updateDevice} from './support/preview';
import {stack} from './support/stack';
import {expect, test} from './support/test';

function getCards(page: Page): Locator {
  return page.getByRole('button', {name: / away, /});
}

async function searchNearMe(page: Page, options = {}): Promise<void> {
  await openApp(page, options);
  await page.getByRole('button', {name: 'Near me'}).click();
  await expect(getCards(page).first()).toBeVisible();
}

test('acceptance check 1: a certified place is listed before a nearer one', async ({page}) => {
  const response = await page.request.get(`${stack.apiUrl}/places`, {
    params: {lat: 51.4545, lon: -2.5879, q: 'Marlow Bakery'},
  });
  const [nearestPlace] = (await response.json()).items;
  expect(nearestPlace.certified).toBe(false);
  await openApp(page, {onboarded: false, position: `${nearestPlace.lat},${nearestPlace.lon}`});
  await page.getByRole('button', {name: 'Skip'}).click();

  await page.getByRole('button', {name: 'Near me'}).click();

  await expect(getCards(page).first().getByText('Certified', {exact: true})).toBeVisible();
});

test('acceptance check 4: with location denied, results show for a typed city', async ({page}) => {
  await openApp(page, {location: 'denied'});

  await page.getByRole('button', {name: 'Near me'}).click();
  await page.getByRole('searchbox', {name: 'City'}).fill('lyon');
  await page.getByRole('button', {name: 'Lyon, France'}).click();

  await expect(page.getByRole('heading', {name: 'Places in Lyon'})).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
});

test('a ticked need gives each result a score', async ({page}) => {
  await searchNearMe(page);
  await page.getByRole('searchbox').fill('linden cafe');

  await page.getByRole('button', {name: 'My needs and filters'}).click();
  await page.getByRole('checkbox', {name: 'Wheelchair access', exact: true}).click();
  await page.getByRole('button', {name: 'Apply'}).click();

  await expect(getCards(page)).toHaveText([/1\/1 needs met.*The Linden Café/]);
});

test('a pin opens a preview card, which opens the place', async ({page}) => {
  await searchNearMe(page);
  await page.getByRole('button', {name: 'Show map'}).click();
  await page.getByRole('searchbox').fill('marlow bakery');
  const map = page.getByTestId('map');
  await expect(map.getByRole('button')).toHaveCount(1);

  await map.getByRole('button', {name: 'Marlow Bakery'}).click();
  await getCards(page).click();

  await expect(page.getByRole('heading', {name: 'Marlow Bakery'})).toBeFocused();
});

test('swiping the preview cards selects the pin of the next place', async ({page}) => {
  await searchNearMe(page);
  const secondCardLabel = await getCards(page).nth(1).getAttribute('aria-label');
  await page.getByRole('button', {name: 'Show map'}).click();

  await getCards(page).first().hover();
  await page.mouse.wheel(360, 0);

  await expect(page.getByTestId('map').locator('[aria-current=true]')).toHaveAccessibleName(
    secondCardLabel.split(', ')[0],
  );
});

test('closing Filters returns focus to the chip that opened it', async ({page}) => {
  await searchNearMe(page);
  const chip = page.getByRole('button', {name: 'My needs and filters'});

  await chip.click();
  await expect(page.getByRole('heading', {name: 'Filters'})).toBeFocused();
  await page.getByRole('button', {name: 'Close'}).click();

  await expect(chip).toBeFocused();
});

test('at 200% text on a 320 pt screen, Apply is on screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page, {fontScale: 2});

  await page.getByRole('button', {name: 'My needs and filters'}).click();

  await expect(page.getByRole('button', {name: 'Apply'})).toBeInViewport({ratio: 1});
});

test('rotating to landscape keeps the search and puts the map beside the list', async ({page}) => {
  await searchNearMe(page);
  await page.getByRole('searchbox').fill('marlow bakery');
  await expect(getCards(page)).toHaveCount(1);

  await page.setViewportSize({width: 844, height: 390});

  await expect(page.getByTestId('map').getByRole('button')).toHaveAccessibleName('Marlow Bakery');
  await expect(getCards(page)).toHaveText([/Marlow Bakery/]);
});

test('a search that failed offline loads when the connection returns', async ({page}) => {
  await openApp(page, {offline: true});
  await page.getByRole('button', {name: 'Near me'}).click();
  await expect(page.getByRole('heading', {name: 'You are offline'})).toBeVisible();

  await updateDevice(page, {offline: false});

  await expect(getCards(page).first()).toBeVisible();
});
