import type {Page} from '@playwright/test';

import {updateDevice} from '../support/preview';
import {expectFocusRole} from '../support/screenAudit';
import {expect, test} from '../support/test';
import {performStep, startWalk} from '../walks/walk';
import {type Capture, STATES, listCaptures} from './captures';
import {interceptRequests} from './interceptRequests';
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
  await interceptRequests(page, capture);
  await startWalk(page, walk, role);
  await page.getByRole('heading').first().waitFor();
  await waitUntilRendered(page, capture);
  for (const step of steps) {
    await performStep(page, step);
    // A page about one item has no heading until the item has loaded.
    if (!step.isInPlace && capture.state !== 'loading') {
      await expectFocusRole(page, 'heading', step.screen ?? String(step.control));
    }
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
