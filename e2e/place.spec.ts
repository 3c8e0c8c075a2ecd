import type {Page} from '@playwright/test';

import {getDeviceCalls, openApp} from './support/preview';
import {stack} from './support/stack';
import {expect, test} from './support/test';

async function openSamplePlace(page: Page, name: string): Promise<string> {
  const response = await page.request.get(`${stack.apiUrl}/places`, {
    params: {lat: 51.4545, lon: -2.5879, radius: 20, q: name},
  });
  const [{id}] = (await response.json()).items;
  await openApp(page, {path: `places/${id}`});
  return id;
}

async function openSampleTour(page: Page): Promise<void> {
  await openSamplePlace(page, 'The Linden Café');
  await page.getByRole('button', {name: '360° tour'}).click();
}

test('opening a place moves focus to its name', async ({page}) => {
  await openSamplePlace(page, 'The Linden Café');

  await expect(page.getByRole('heading', {name: 'The Linden Café'})).toBeFocused();
});

test('acceptance check 11: a place without a tour has no tour button', async ({page}) => {
  await openSamplePlace(page, 'Nonna Pia');

  await expect(page.getByRole('heading', {name: 'Nonna Pia'})).toBeVisible();
  await expect(page.getByRole('button', {name: '360° tour'})).toHaveCount(0);
});

test('Share sends the address of the public page', async ({page}) => {
  const placeId = await openSamplePlace(page, 'The Linden Café');

  await page.getByRole('button', {name: 'Share'}).click();

  expect((await getDeviceCalls(page)).sharedLinks).toEqual([
    {title: 'The Linden Café', url: `${stack.apiUrl}/web/places/${placeId}`},
  ]);
});

test('rotating a tablet keeps unfolded facts open', async ({page}) => {
  await page.setViewportSize({width: 700, height: 1100});
  await openSamplePlace(page, 'Nonna Pia');
  await page.getByRole('button', {name: '5 unknown in Hearing'}).click();

  await page.setViewportSize({width: 1100, height: 700});

  await expect(page.getByRole('group', {name: 'Induction loop: Unknown'})).toBeVisible();
});

test('rotating a tablet keeps a photo open', async ({page}) => {
  await page.setViewportSize({width: 700, height: 1100});
  await openSamplePlace(page, 'The Linden Café');
  await page.getByRole('button', {name: /^Photo 1 of/}).click();

  await page.setViewportSize({width: 1100, height: 700});
  await page.getByRole('button', {name: 'Next'}).click();

  await expect(page.getByRole('heading', {name: 'Photo 2 of 3'})).toBeVisible();
});

test('dragging a tour to the right looks left', async ({page}) => {
  // Without the flick's momentum, the heading depends on the distance alone.
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openSampleTour(page);
  await expect(page.getByRole('img', {name: 'Heading 0 degrees'})).toBeVisible();

  await page.mouse.move(80, 400);
  await page.mouse.down();
  await page.mouse.move(310, 400, {steps: 20});
  await page.mouse.up();

  await expect(page.getByRole('img', {name: /^Heading 3[23]\d degrees$/})).toBeVisible();
});

test('a tour that cannot load shows its description', async ({page}) => {
  await page.route(/\.mp4$/, route => route.abort());

  await openSampleTour(page);

  await expect(page.getByText('This tour can’t play right now')).toBeVisible();
  await expect(page.getByText(/^You are in the middle of a bright, square room/)).toBeVisible();
});
