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

test('at 200% text on a 320 pt screen, a place opens from its pin', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page, {fontScale: 2});
  await page.getByRole('button', {name: 'Get around'}).click();
  await page.getByRole('button', {name: 'Show map'}).click();

  await page.getByTestId('map').getByRole('button', {name: 'Capstan Ferry Landing'}).click();
  const card = getCards(page).filter({hasText: 'Capstan Ferry Landing'});
  await expect(card.getByText('Capstan Ferry Landing')).toBeInViewport({ratio: 1});
  await card.getByText('Capstan Ferry Landing').click();

  await expect(page.getByRole('heading', {name: 'Capstan Ferry Landing'})).toBeFocused();
});

test('at 200% text on a 320 pt screen, onboarding keeps its button on screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});

  await openApp(page, {onboarded: false, fontScale: 2});

  await expect(page.getByRole('button', {name: 'Next'})).toBeInViewport({ratio: 1});
});

test('at 200% text on a 320 pt screen, the offline notice does not cover the map', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await searchNearMe(page, {fontScale: 2});
  await page.getByRole('button', {name: 'Show map'}).click();

  await updateDevice(page, {offline: true});

  const noticeBox = await page.getByText(/Showing saved data/).boundingBox();
  const mapBox = await page.getByTestId('map').boundingBox();
  expect(mapBox.y).toBeGreaterThanOrEqual(noticeBox.y + noticeBox.height);
});

test('each swipe opens the next onboarding pane', async ({page}) => {
  await openApp(page, {onboarded: false});

  for (const title of ['Know before you go', 'Find places near you']) {
    await expect(page.getByRole('heading', {name: title})).toBeVisible();
    await page.locator('body').hover({position: {x: 300, y: 300}});
    await page.mouse.down();
    await page.mouse.move(100, 300, {steps: 10});
    await page.mouse.up();
  }

  await expect(page.getByRole('heading', {name: 'Start with your needs'})).toBeVisible();
});

test('rotating keeps the selected place', async ({page}) => {
  await page.setViewportSize({width: 320, height: 640});
  await openApp(page);
  await page.getByRole('button', {name: 'Get around'}).click();
  await page.getByRole('button', {name: 'Show map'}).click();
  const map = page.getByTestId('map');
  await map.getByRole('button', {name: 'Capstan Ferry Landing'}).click();

  await page.setViewportSize({width: 1180, height: 820});

  const previewCard = getCards(page).filter({hasText: 'Capstan Ferry Landing'}).nth(1);
  await expect(previewCard).toBeInViewport({ratio: 1});
  await expect(map.locator('[aria-current=true]')).toHaveAccessibleName('Capstan Ferry Landing');
});

/** The share of the bounding box of a pin's opaque pixels that they fill: π/4 for a circle. */
async function measureFillRatio(image: HTMLImageElement): Promise<number> {
  await image.decode();
  const size = 120;
  const context = new OffscreenCanvas(size, size).getContext('2d')!;
  context.drawImage(image, 0, 0, size, size);
  const alphas = context.getImageData(0, 0, size, size).data.filter((_, index) => index % 4 === 3);
  const opaqueIndexes = [...alphas.keys()].filter(index => alphas[index] > 200);
  const width = new Set(opaqueIndexes.map(index => index % size)).size;
  return opaqueIndexes.length / width ** 2;
}

for (const [placeName, shape, expectedRatio] of [
  ['Eastgate Station', 'square', 0.95],
  ['Capstan Ferry Landing', 'round', Math.PI / 4],
] as const) {
  test(`the pin of ${placeName} is ${shape}, so colour is not the only sign of certified`, async ({
    page,
  }) => {
    await page.setViewportSize({width: 1180, height: 820});
    await openApp(page);
    await page.getByRole('button', {name: 'Get around'}).click();

    const image = page.getByTestId('map').getByRole('button', {name: placeName}).locator('img');

    expect(await image.evaluate(measureFillRatio)).toBeCloseTo(expectedRatio, 1);
  });
}
