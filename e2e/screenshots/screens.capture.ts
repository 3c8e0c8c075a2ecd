import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';

import {openApp, updateDevice} from '../support/preview';
import {performStep} from '../support/screenWalks';
import {expect, test} from '../support/test';
import {type Capture, IMPORTED_WALK, STATES, listCaptures} from './captures';
import {interceptRequests} from './interceptRequests';
import {IMPORT_POSITION_PATH, TOKENS_PATH, type Tokens} from './preparedData';
import {captureVariants, selectNames} from './variants';

/** Longer than the search fields' debounce, so that a typed query has been sent. */
const RENDER_DELAY_MS = 400;

async function waitUntilRendered(page: Page, {state}: Capture): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  if (state !== 'loading') {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
}

async function openScreen(page: Page, capture: Capture): Promise<void> {
  const {walk, role, steps} = capture;
  const tokens: Tokens = JSON.parse(readFileSync(TOKENS_PATH, 'utf8'));
  await interceptRequests(page, capture);
  await openApp(page, {
    token: tokens[role],
    onboarded: !walk.isFirstLaunch,
    ...(walk === IMPORTED_WALK && {position: readFileSync(IMPORT_POSITION_PATH, 'utf8')}),
  });
  await page.getByRole('heading').first().waitFor();
  await waitUntilRendered(page, capture);
  for (const step of steps) {
    await performStep(page, step);
  }
  await waitUntilRendered(page, capture);
}

const states = selectNames('SCREENSHOT_STATES', [...STATES]);

for (const capture of listCaptures().filter(({state}) => states.includes(state))) {
  const {screen, role, state} = capture;
  const fileName = `${screen}.${role}.${state}`;

  test(fileName, async ({page}) => {
    await openScreen(page, capture);
    if (state !== 'offline') {
      await captureVariants(page, fileName);
    }
    // Offline after a failed request shows a screen that has no data on the device.
    if (state === 'offline' || state === 'failed') {
      await updateDevice(page, {offline: true});
      await captureVariants(page, state === 'failed' ? `${fileName}-offline` : fileName);
    }
    await page.unrouteAll({behavior: 'ignoreErrors'});
  });
}
