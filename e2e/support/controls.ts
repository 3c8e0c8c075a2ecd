import type {Locator, Page} from '@playwright/test';

import type {Account} from './accounts';
import {openApp} from './preview';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** Opens the app signed in as `account`, on the tab `tabName`. */
export async function openTab(page: Page, account: Account, tabName: string): Promise<void> {
  await openApp(page, {token: account.token});
  await page.getByRole('tab', {name: tabName}).click();
}

export async function openModeration(page: Page, moderator: Account): Promise<void> {
  await openTab(page, moderator, 'Profile');
  await getButton(page, /^Moderation/).click();
}
