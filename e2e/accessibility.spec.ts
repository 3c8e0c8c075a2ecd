import type {Page} from '@playwright/test';

import {type Account, createMember, createModerator} from './support/accounts';
import {openApp} from './support/preview';
import {findScreenFaults} from './support/screenAudit';
import {expect, test} from './support/test';

interface Step {
  /** The button or tab that opens the screen or sheet. */
  control: string | RegExp;
  shouldGoBack?: boolean;
}

interface Walk {
  name: string;
  createAccount?: () => Promise<Account>;
  isFirstLaunch?: boolean;
  steps: Step[];
}

const WALKS: Walk[] = [
  {
    name: 'onboarding',
    isFirstLaunch: true,
    steps: [{control: 'Next'}, {control: 'Not now'}, {control: 'Set my needs'}],
  },
  {
    name: 'search',
    steps: [
      {control: /Change location$/, shouldGoBack: true},
      {control: 'Near me'},
      {control: 'My needs and filters', shouldGoBack: true},
      {control: /^Distance:/, shouldGoBack: true},
      {control: /^Category:/, shouldGoBack: true},
    ],
  },
  {
    name: 'place',
    createAccount: createMember,
    steps: [
      {control: 'Eat and drink'},
      {control: /^The Linden Café, /},
      {control: /^Photo 1 of/, shouldGoBack: true},
      {control: /^See all \d+ reviews/, shouldGoBack: true},
      {control: 'Write review', shouldGoBack: true},
      {control: /^Suggest a correction/, shouldGoBack: true},
      {control: /^Report this place closed/, shouldGoBack: true},
      {control: '360° tour'},
    ],
  },
  {
    name: 'event',
    createAccount: createMember,
    steps: [
      {control: 'Events'},
      {control: 'Choose dates', shouldGoBack: true},
      {control: 'Propose an event', shouldGoBack: true},
      {control: /^Relaxed morning at the museum/},
    ],
  },
  {name: 'news', steps: [{control: 'News'}, {control: / \d{4}/}]},
  {
    name: 'visitor',
    steps: [{control: 'Saved'}, {control: 'Profile'}, {control: 'Sign in'}],
  },
  {
    name: 'member',
    createAccount: createModerator,
    steps: [
      {control: 'Saved'},
      {control: 'Profile'},
      {control: /Edit name$/, shouldGoBack: true},
      {control: /my needs$/, shouldGoBack: true},
      {control: /^My reviews/, shouldGoBack: true},
      {control: /^My proposed events/, shouldGoBack: true},
      {control: /^My suggestions/, shouldGoBack: true},
      {control: /^Suggest a missing place/, shouldGoBack: true},
      {control: /^Moderation/, shouldGoBack: true},
      {control: /^Recent searches/, shouldGoBack: true},
      {control: /^Data and credits/, shouldGoBack: true},
      {control: 'Delete account'},
    ],
  },
];

const DEVICES = [
  {name: 'default text', viewport: {width: 390, height: 844}, fontScale: 1},
  {name: '200% text at 320 pt', viewport: {width: 320, height: 640}, fontScale: 2},
];

async function pressControl(page: Page, name: string | RegExp): Promise<void> {
  const options = {name, exact: true};
  await page.getByRole('button', options).or(page.getByRole('tab', options)).first().click();
}

async function auditScreen(page: Page, screenName: string): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect.soft(page.locator(':focus'), `Focus after ${screenName}`).toHaveRole('heading');
  expect.soft(await findScreenFaults(page), `Faults after ${screenName}`).toEqual([]);
}

for (const {name: deviceName, viewport, fontScale} of DEVICES) {
  for (const {name, createAccount, isFirstLaunch, steps} of WALKS) {
    test(`the ${name} screens are accessible with ${deviceName}`, async ({page}) => {
      test.slow();
      await page.setViewportSize(viewport);
      await page.emulateMedia({reducedMotion: 'reduce'});
      const token = createAccount ? (await createAccount()).token : '';
      await openApp(page, {fontScale, token, onboarded: !isFirstLaunch});
      await auditScreen(page, 'launch');

      for (const {control, shouldGoBack} of steps) {
        await pressControl(page, control);
        await auditScreen(page, String(control));
        if (shouldGoBack) {
          await page
            .getByRole('button', {name: /^(Back|Close)$/})
            .last()
            .click();
        }
      }
    });
  }
}
