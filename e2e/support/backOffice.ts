import {type Locator, type Page, expect} from '@playwright/test';
import {execFileSync} from 'node:child_process';

import {SERVER_DIRECTORY, getServerExecutable} from '../../dev/runner/stackSettings';
import {createModerator} from './accounts';
import {expectNoAxeViolations} from './axe';
import {receiveSignInCode} from './mailbox';
import {stack} from './stack';

const MAX_TAB_COUNT = 200;
const DESKTOP_VIEWPORT = {width: 1280, height: 800};

export async function openBackOffice(page: Page, path: string): Promise<void> {
  await page.goto(`${stack.apiUrl}/backoffice${path}`);
}

export async function pressTabUntilFocused(target: Locator): Promise<void> {
  const element = await target.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await element?.evaluate(node => node === document.activeElement)) {
      return;
    }
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`Tab did not reach ${target} in ${MAX_TAB_COUNT} presses`);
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

/** Presses Tab through the whole page, and returns the visible controls that it skipped. */
async function listUnreachableControls(page: Page): Promise<string[]> {
  const unvisitedControls = await page.evaluateHandle(() => {
    const selector = 'a, button, select, textarea, summary, input:not([type=radio]:not(:checked))';
    const controls = [...document.querySelectorAll(selector)];
    const unvisited = new Set(controls.filter(control => control.checkVisibility()));
    document.addEventListener('focusin', event => unvisited.delete(event.target as Element));
    return unvisited;
  });
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    await page.keyboard.press('Tab');
    if (await unvisitedControls.evaluate(controls => controls.size === 0)) {
      break;
    }
  }
  return unvisitedControls.evaluate(controls => [...controls].map(control => control.outerHTML));
}

/** Checks the open page with axe, in both themes and at both widths, and with the keyboard. */
export async function expectAccessiblePage(page: Page): Promise<void> {
  for (const viewport of [{width: 320, height: 640}, DESKTOP_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await expectNoAxeViolations(page);
    }
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect(pageWidth, `width of ${page.url()}`).toBe(viewport.width);
  }
  expect(await listUnreachableControls(page), page.url()).toEqual([]);
}
