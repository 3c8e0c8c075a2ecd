import {type Locator, type Page, expect} from '@playwright/test';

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

/** A list renders only the rows near the screen, so this scrolls down until `name` is among them. */
export async function pressInList(page: Page, name: string | RegExp): Promise<void> {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, name)).toBeVisible({timeout: 500});
  }).toPass({intervals: [0], timeout: 30_000});
  await getButton(page, name).click();
}
