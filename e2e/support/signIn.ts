import {type Page, expect} from '@playwright/test';

import {receiveSignInCode} from './mailbox';

/** Completes the open sign-in screen with the code from a real SMTP delivery. */
export async function completeSignIn(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  const code = await receiveSignInCode(email, () =>
    page.getByRole('button', {name: 'Send code'}).click(),
  );
  const codeField = page.getByRole('textbox', {name: 'Code'});
  await codeField.fill(code);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await expect(codeField).toBeHidden();
}

/** Signs in from the Profile tab. Pass `displayName` for an address that has no account yet. */
export async function signIn(page: Page, email: string, displayName?: string): Promise<void> {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Sign in'}).click();
  await completeSignIn(page, email);
  if (displayName) {
    await page.getByRole('textbox', {name: 'Display name'}).fill(displayName);
    await page.getByRole('button', {name: 'Continue'}).click();
  }
  await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
}
