import AxeBuilder from '@axe-core/playwright';
import {type Locator, type Page, expect} from '@playwright/test';

const MAX_TAB_COUNT = 200;
const DEFAULT_FONT_SIZE = 16;
const SMALL_VIEWPORT = {width: 320, height: 640};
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

async function expectNoHorizontalOverflow(page: Page): Promise<void> {
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(pageWidth, `width of ${page.url()}`).toBe(page.viewportSize()?.width);
}

/** The words of headings and controls that are split across lines. */
function listSplitWords(page: Page): Promise<string[]> {
  return page.locator('h1, h2, h3, nav a, button').evaluateAll(elements =>
    elements
      .flatMap(element => [element, ...element.querySelectorAll('a')])
      .flatMap(element => [...element.childNodes])
      .filter(node => node instanceof Text)
      .flatMap(node =>
        [...node.data.matchAll(/\p{L}+/gu)].flatMap(({0: word, index}) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1 ? [word] : [];
        }),
      ),
  );
}

/** Doubles the browser's own font size, which media queries follow too. */
async function expectLargeTextToFit(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await page.setViewportSize(SMALL_VIEWPORT);
  await session.send('Page.setFontSizes', {fontSizes: {standard: DEFAULT_FONT_SIZE * 2}});
  await expect(page.locator('body')).toHaveCSS('font-size', `${DEFAULT_FONT_SIZE * 2}px`);
  await expectNoHorizontalOverflow(page);
  expect(await listSplitWords(page), page.url()).toEqual([]);
  await session.send('Page.setFontSizes', {fontSizes: {standard: DEFAULT_FONT_SIZE}});
  await session.detach();
}

/** Checks the open page with 200% text, with axe in both themes and widths, and by keyboard. */
export async function expectAccessiblePage(page: Page): Promise<void> {
  await expectLargeTextToFit(page);
  for (const viewport of [SMALL_VIEWPORT, DESKTOP_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await expectNoAxeViolations(page);
    }
    await expectNoHorizontalOverflow(page);
  }
  expect(await listUnreachableControls(page), page.url()).toEqual([]);
}
