import type {Page} from '@playwright/test';

import {MINIMUM_TARGET_SIZE} from '../../src/theme/tokens';

/** Lists the faults of the top screen or sheet: bad controls, and text that is cut off. */
export function findScreenFaults(page: Page): Promise<string[]> {
  return page.evaluate(minimumSize => {
    const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    const findVisible = (selector: string) =>
      [...root.querySelectorAll<HTMLElement>(selector)].filter(
        element =>
          element.checkVisibility({visibilityProperty: true}) &&
          !element.closest('[aria-hidden=true]'),
      );
    const isInHorizontalScroller = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement));
    const faults: string[] = [];

    for (const control of findVisible('button, input, textarea, [tabindex="0"]')) {
      const label = control.getAttribute('aria-label');
      const name = label ?? control.outerHTML.slice(0, 120);
      const {width, height} = control.getBoundingClientRect();
      if (!control.matches('button, input, textarea, [role]')) {
        faults.push(`No role: ${name}`);
      }
      if (!label) {
        faults.push(`No label: ${name}`);
      }
      if (Math.round(Math.min(width, height)) < minimumSize) {
        faults.push(`Target of ${width} x ${height}: ${name}`);
      }
    }

    for (const text of findVisible('[dir=auto]:not(input, textarea)')) {
      const {left, right} = text.getBoundingClientRect();
      const isOffScreen =
        (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(text);
      const isClipped =
        getComputedStyle(text).overflowX !== 'visible' &&
        (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 1);
      // A long passage may be an excerpt with its own way to the rest. Names and labels may not.
      const isExcerpt = (text.textContent ?? '').length > 150;
      if (isOffScreen || (isClipped && !isExcerpt)) {
        faults.push(`Text cut off: ${text.textContent}`);
      }
    }
    return faults;
  }, MINIMUM_TARGET_SIZE);
}
