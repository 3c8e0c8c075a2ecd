import {type Page, expect} from '@playwright/test';

import {MINIMUM_TARGET_SIZE} from '../../src/theme/tokens';

const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';
const TEXT_SELECTOR = '[dir=auto]:not(input, textarea)';

function findControlFaults(controls: HTMLElement[], minimumSize: number): string[] {
  /** Whether scrolling can bring the centre of `control` into every box that clips it. */
  function isReachable(control: Element): boolean {
    let {top, bottom, left, right} = control.getBoundingClientRect();
    for (let parent = control.parentElement; parent; parent = parent.parentElement) {
      const {overflowX, overflowY, position} = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      const [x, y] = [(left + right) / 2, (top + bottom) / 2];
      const isClipping = position === 'fixed' || parent === document.body;
      if (overflowY === 'auto') {
        ({top, bottom} = box);
      } else if ((isClipping || overflowY === 'hidden') && (y < box.top || y > box.bottom)) {
        return false;
      }
      if (overflowX === 'auto') {
        ({left, right} = box);
      } else if ((isClipping || overflowX === 'hidden') && (x < box.left || x > box.right)) {
        return false;
      }
      if (isClipping || Math.round(bottom - top) < minimumSize) {
        break;
      }
    }
    return Math.round(bottom - top) >= minimumSize;
  }

  return controls.flatMap(control => {
    const label = control.getAttribute('aria-label');
    const {width, height} = control.getBoundingClientRect();
    const isSmall = Math.round(Math.min(width, height)) < minimumSize;
    // A pin beyond the map's edge is reached by panning.
    const isPin = control.matches('.preview-map-marker');
    return [
      !control.matches('button, input, textarea, [role]') && 'No role',
      !label && 'No label',
      isSmall && `Target of ${width} x ${height}`,
      !isSmall && !isPin && !isReachable(control) && 'Out of reach',
    ]
      .filter(Boolean)
      .map(fault => `${fault}: ${label ?? control.outerHTML.slice(0, 120)}`);
  });
}

function findTextFaults(texts: HTMLElement[]): string[] {
  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  /** Words longer than "Accessibility" may be wider than the window, and have to be split. */
  function findSplitWords(text: Element): string[] {
    const nodes = [...text.childNodes].filter(node => node instanceof Text);
    return nodes.flatMap(node =>
      [...node.data.matchAll(/(?<=^|\s)\p{L}{2,13}(?=[\s,.:?!]|$)/gu)]
        .filter(({index, 0: word}) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const boxes = [...range.getClientRects()].filter(({width}) => width > 0);
          return new Set(boxes.map(({top}) => top)).size > 1;
        })
        .map(([word]) => word),
    );
  }

  return texts.flatMap(text => {
    const {left, right} = text.getBoundingClientRect();
    const isOffScreen =
      (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(text);
    const isClipped =
      getComputedStyle(text).overflowX !== 'visible' &&
      (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 1);
    // A long passage may be an excerpt with its own way to the rest. Names and labels may not.
    const isExcerpt = (text.textContent ?? '').length > 150;
    return [
      ...(isOffScreen || (isClipped && !isExcerpt) ? [`Text cut off: ${text.textContent}`] : []),
      ...findSplitWords(text).map(word => `Word split across lines: ${word}`),
    ];
  });
}

function findVisibleElements(selector: string): HTMLElement[] {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  return [...root.querySelectorAll<HTMLElement>(selector)].filter(
    element =>
      element.checkVisibility({visibilityProperty: true}) && !element.closest('[aria-hidden=true]'),
  );
}

/** Lists the faults of the top screen or sheet: bad controls, and text that is cut off or split. */
export async function findScreenFaults(page: Page): Promise<string[]> {
  const controls = await page.evaluateHandle(findVisibleElements, CONTROL_SELECTOR);
  const controlFaults = await controls.evaluate(findControlFaults, MINIMUM_TARGET_SIZE);
  const texts = await page.evaluateHandle(findVisibleElements, TEXT_SELECTOR);
  return [...controlFaults, ...(await texts.evaluate(findTextFaults))];
}

export async function expectNoScreenFaults(page: Page, screenName: string): Promise<void> {
  await expect
    .configure({soft: true})
    .poll(() => findScreenFaults(page), {message: `Faults of ${screenName}`, timeout: 2000})
    .toEqual([]);
}

/** The browser also moves the focus, so this requires that the app has moved it. */
export async function expectFocusRole(
  page: Page,
  role: 'heading' | 'button',
  screenName: string,
): Promise<void> {
  const getFocusRole = () =>
    page.evaluate(() => {
      const target: unknown = window.waywellPreview.calls.focusedElements.at(-1);
      return target === document.activeElement ? document.activeElement?.role : null;
    });
  await expect.configure({soft: true}).poll(getFocusRole, `Focus on ${screenName}`).toBe(role);
}
