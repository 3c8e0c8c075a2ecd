import type {Page} from '@playwright/test';

import {type AppOptions, openApp} from '../support/preview';
import {readSampleTokens} from '../support/sampleAccounts';

/** `member` and `moderator` are the sample accounts, which a walk must leave unchanged. */
export type Role = 'visitor' | 'member' | 'moderator';

export interface Step {
  /** Left out where another walk already lists the screen. */
  screen?: string;
  /** The navigator's name for the screen, on the first step that opens it. */
  route?: string;
  /** Runs before `control` is pressed. */
  perform?: (page: Page) => Promise<unknown>;
  /** The button, tab or radio that opens the screen or sheet. */
  control?: string | RegExp;
  shouldGoBack?: boolean;
  /** The step changes the current screen, so no heading takes the focus. */
  isInPlace?: boolean;
}

export interface Walk {
  name: string;
  /** The first role sees every screen in full. The others see a different version of some. */
  roles: [Role, ...Role[]];
  /** Also creates the data and the account, if the walk needs its own. */
  getLaunchOptions?: () => AppOptions | Promise<AppOptions>;
  /** A step without an action is the launch screen. */
  steps: Step[];
}

export async function startWalk(
  page: Page,
  walk: Walk,
  role: Role,
  options?: AppOptions,
): Promise<void> {
  const token = readSampleTokens()[role];
  await openApp(page, {token, ...options, ...(await walk.getLaunchOptions?.())});
}

export async function pressControl(page: Page, name: string | RegExp): Promise<void> {
  const options = {name, exact: true};
  await page
    .getByRole('button', options)
    .or(page.getByRole('tab', options))
    .or(page.getByRole('radio', options))
    .first()
    .click();
}

export function fillField(page: Page, label: string | RegExp, text: string): Promise<void> {
  const options = {name: label, exact: true};
  return page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).fill(text);
}

export async function performStep(page: Page, {perform, control}: Step): Promise<void> {
  await perform?.(page);
  if (control) {
    await pressControl(page, control);
  }
}
