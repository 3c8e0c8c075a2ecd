import type {Page} from '@playwright/test';
import {readdirSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_DIRECTORY} from '../dev/runner/stackSettings';
import {expectFocusRole, expectNoScreenFaults} from './support/screenAudit';
import {expect, test} from './support/test';
import {WALKS} from './walks';
import {type Step, performStep, startWalk} from './walks/walk';

const DEVICES = [
  {name: 'default text', viewport: {width: 390, height: 844}, fontScale: 1},
  {name: '200% text at 320 pt', viewport: {width: 320, height: 640}, fontScale: 2},
];

async function auditStep(page: Page, {screen, route, control, isInPlace}: Step): Promise<void> {
  const screenName = screen ?? String(control);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  if (route) {
    // React Navigation names the document after the focused route.
    await expect(page).toHaveTitle(route);
  }
  if (!isInPlace) {
    await expectFocusRole(page, 'heading', screenName);
  }
  await expectNoScreenFaults(page, screenName);
}

async function goBack(page: Page, {screen}: Step): Promise<void> {
  await page
    .getByRole('button', {name: /^(Back|Close)$/})
    .last()
    .click();
  if (screen?.endsWith('-sheet')) {
    await expectFocusRole(page, 'button', `the opener of ${screen}`);
  }
}

test.describe.configure({mode: 'parallel'});

test('the walks open every screen', () => {
  const screenNames = readdirSync(path.join(PROJECT_DIRECTORY, 'src/screens'));
  const routes = WALKS.flatMap(walk => walk.steps).flatMap(step => step.route ?? []);

  expect(routes.map(route => `${route}Screen`).sort()).toEqual(screenNames.sort());
});

for (const {name: deviceName, viewport, fontScale} of DEVICES) {
  for (const walk of WALKS) {
    test(`the ${walk.name} screens are accessible with ${deviceName}`, async ({page}) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({reducedMotion: 'reduce'});
      await startWalk(page, walk, walk.roles[0], {fontScale});

      for (const step of walk.steps) {
        await performStep(page, step);
        await auditStep(page, step);
        if (step.shouldGoBack) {
          await goBack(page, step);
        }
      }
    });
  }
}
