import type {Page} from '@playwright/test';

import {createMember, createModerator} from './support/accounts';
import {openApp} from './support/preview';
import {findScreenFaults} from './support/screenAudit';
import {WALKS, performStep} from './support/screenWalks';
import {expect, test} from './support/test';

const ACCOUNT_FACTORIES = {visitor: undefined, member: createMember, moderator: createModerator};

const DEVICES = [
  {name: 'default text', viewport: {width: 390, height: 844}, fontScale: 1},
  {name: '200% text at 320 pt', viewport: {width: 320, height: 640}, fontScale: 2},
];

async function auditScreen(page: Page, screenName: string, isInPlace = false): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  if (!isInPlace) {
    await expect.soft(page.locator(':focus'), `Focus after ${screenName}`).toHaveRole('heading');
  }
  expect.soft(await findScreenFaults(page), `Faults after ${screenName}`).toEqual([]);
}

for (const {name: deviceName, viewport, fontScale} of DEVICES) {
  const walks = WALKS.filter(walk => fontScale === 1 || !walk.needsDefaultText);
  for (const {name, roles, isFirstLaunch, steps} of walks) {
    test(`the ${name} screens are accessible with ${deviceName}`, async ({page}) => {
      test.slow();
      await page.setViewportSize(viewport);
      await page.emulateMedia({reducedMotion: 'reduce'});
      const token = (await ACCOUNT_FACTORIES[roles[0]]?.())?.token ?? '';
      await openApp(page, {fontScale, token, onboarded: !isFirstLaunch});
      await auditScreen(page, 'launch');

      for (const step of steps) {
        await performStep(page, step);
        await auditScreen(page, step.screen ?? String(step.control), step.isInPlace);
        if (step.shouldGoBack) {
          await page
            .getByRole('button', {name: /^(Back|Close)$/})
            .last()
            .click();
        }
      }
    });
  }
}
