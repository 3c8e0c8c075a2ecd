import AxeBuilder from '@axe-core/playwright';
import {type Locator, type Page, expect} from '@playwright/test';

const MAX_TAB_COUNT = 200;
const DESKTOP_VIEWPORT = {width: 1280, height: 800};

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

async function expectNoAxeViolations(page: Page): Promise<void> {
  const {violations} = await new AxeBuilder({page}).analyze();
  const summaries = violations.map(
    ({id, nodes}) => `${id}: ${nodes.map(node => node.html).join(' | ')}`,
  );
  expect(summaries, page.url()).toEqual([]);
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
