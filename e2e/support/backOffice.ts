import type {Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';

import {SERVER_DIRECTORY, getServerExecutable} from '../../dev/runner/stackSettings';
import {createModerator} from './accounts';
import {receiveSignInCode} from './mailbox';
import {pressTabUntilFocused} from './pageAudit';
import {stack} from './stack';

export async function openBackOffice(page: Page, path: string): Promise<void> {
  await page.goto(`${stack.apiUrl}/backoffice${path}`);
}

export async function typeInto(page: Page, label: string, text: string): Promise<void> {
  await pressTabUntilFocused(page.getByLabel(new RegExp(`^${label}`)));
  await page.keyboard.type(text);
}

/** Presses Enter on a link or a submit button, and waits for the next page. */
export async function activate(page: Page, role: 'button' | 'link', name: string): Promise<void> {
  await pressTabUntilFocused(page.getByRole(role, {name, exact: true}).first());
  await Promise.all([page.waitForEvent('load'), page.keyboard.press('Enter')]);
}

export async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressTabUntilFocused(page.locator('input[type=file]'));
  await page.keyboard.press('Space');
  await (await fileChooser).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

/** Signs a new moderator in, with the code from a real SMTP delivery. */
export async function signInToBackOffice(page: Page): Promise<void> {
  const {email} = await createModerator();
  await openBackOffice(page, '/');
  await typeInto(page, 'E-mail address', email);
  const code = await receiveSignInCode(email, () => activate(page, 'button', 'Send code'));
  await typeInto(page, 'Code', code);
  await activate(page, 'button', 'Sign in');
}

/** An MP4 of four seconds, from the server tests' factory. */
export function buildVideo(width: number, height: number): Buffer {
  const script = `
import sys
from tests.tours.factories import build_video_file
sys.stdout.buffer.write(build_video_file((${width}, ${height}), frame_count=20).read())`;
  return execFileSync(getServerExecutable('python'), ['-c', script], {cwd: SERVER_DIRECTORY});
}
