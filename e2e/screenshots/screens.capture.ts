import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';

import {openApp, updateDevice} from '../support/preview';
import {type Role, type Step, WALKS, type Walk, pressControl} from '../support/screenWalks';
import {expect, test} from '../support/test';
import {ApiInterceptor} from './ApiInterceptor';
import {IMPORT_POSITION_PATH, TOKENS_PATH, type Tokens, osmFilePath} from './preparedData';
import {captureVariants, selectNames} from './variants';

const STATES = ['filled', 'offline', 'loading', 'failed', 'empty', 'long-names'] as const;
const RENDER_DELAY_MS = 300;

type State = (typeof STATES)[number];

const IMPORTED_WALKS: Walk[] = [
  {
    name: 'imported',
    roles: ['member'],
    launchScreen: 'imported-home',
    steps: [
      {screen: 'imported-results', control: 'Near me'},
      {screen: 'imported-map', control: 'Show map', shouldGoBack: true},
      {screen: 'imported-place', control: / away, /},
    ],
  },
];

interface Capture {
  screen: string;
  role: Role;
  walk: Walk;
  /** The controls to press after launch. */
  controls: Step['control'][];
}

function listCaptures(walk: Walk, role: Role): Capture[] {
  const launchCaptures = walk.launchScreen ? [{screen: walk.launchScreen, controls: []}] : [];
  const stepCaptures = walk.steps.map((step, index) => {
    const previousSteps = walk.steps.slice(0, index).filter(({shouldGoBack}) => !shouldGoBack);
    return {screen: step.screen, controls: [...previousSteps, step].map(({control}) => control)};
  });
  return [...launchCaptures, ...stepCaptures].map(capture => ({...capture, role, walk}));
}

async function waitUntilIdle(page: Page, interceptor: ApiInterceptor): Promise<void> {
  do {
    await page.waitForTimeout(RENDER_DELAY_MS);
  } while (interceptor.pendingCount > 0);
  if (interceptor.state !== 'loading') {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
}

/** Opens the screen. `state` applies to its own requests, not to those of the screens before. */
async function openScreen(page: Page, capture: Capture, state: State): Promise<ApiInterceptor> {
  const {walk, role, controls} = capture;
  const tokens: Tokens = JSON.parse(readFileSync(TOKENS_PATH, 'utf8'));
  const interceptor = new ApiInterceptor();
  await interceptor.attach(page);
  interceptor.setState(state === 'long-names' ? state : 'filled');

  const launchApp = async () => {
    await openApp(page, {
      token: tokens[role],
      onboarded: !walk.isFirstLaunch,
      ...(IMPORTED_WALKS.includes(walk) && {position: readFileSync(IMPORT_POSITION_PATH, 'utf8')}),
    });
    await page.getByRole('heading').first().waitFor();
  };
  const actions = [launchApp, ...controls.map(control => () => pressControl(page, control))];
  for (const action of actions) {
    if (action === actions.at(-1) && state !== 'offline' && state !== 'long-names') {
      interceptor.setState(state);
    }
    await action();
    await waitUntilIdle(page, interceptor);
  }
  return interceptor;
}

function defineCapture(capture: Capture, state: State): void {
  const fileName = `${capture.screen}.${capture.role}.${state}`;
  test(fileName, async ({page}) => {
    const interceptor = await openScreen(page, capture, state);
    const isSameAsFilled = !['filled', 'offline'].includes(state) && interceptor.changedCount === 0;
    test.skip(isSameAsFilled, `No response of this screen changes when ${state}.`);
    if (state !== 'offline') {
      await captureVariants(page, fileName);
    }
    // Offline after a failed request shows the screen that has no data on the device.
    if (state === 'offline' || state === 'failed') {
      await updateDevice(page, {offline: true});
      await captureVariants(page, state === 'failed' ? `${fileName}-offline` : fileName);
    }
  });
}

const states = selectNames('SCREENSHOT_STATES', [...STATES]);

for (const walk of [...WALKS, ...(osmFilePath ? IMPORTED_WALKS : [])]) {
  for (const role of walk.roles) {
    const hasEveryState = role === walk.roles[0] && WALKS.includes(walk);
    for (const capture of listCaptures(walk, role)) {
      for (const state of states.filter(name => hasEveryState || name === 'filled')) {
        defineCapture(capture, state);
      }
    }
  }
}
