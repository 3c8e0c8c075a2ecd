import type {Page, Route} from '@playwright/test';

import {API_PATH} from '../../dev/preview/proxyConstants';

export type ApiState = 'filled' | 'loading' | 'failed' | 'empty' | 'long-names';

const LONG_SUFFIX = ', formerly Llanfairpwllgwyngyll Community and Rehabilitation Rooms';
const PERSON_NAME_KEYS = ['displayName', 'authorName', 'proposerName'];
const LONGEST_PERSON_NAME = 'Alexandrina Featherstonehaugh-Wolfeschle';
const NAME_KEYS = ['name', 'title', 'placeName', 'targetName'];

type Reviver = (key: string, value: unknown) => unknown;

const emptyLists: Reviver = (key, value) => {
  const emptyValues: Record<string, unknown> = {items: [], nextCursor: null, ratingCount: 0};
  return key in emptyValues ? emptyValues[key] : value;
};

const lengthenNames: Reviver = (key, value) => {
  if (typeof value !== 'string') {
    return value;
  }
  if (PERSON_NAME_KEYS.includes(key)) {
    return LONGEST_PERSON_NAME;
  }
  return NAME_KEYS.includes(key) ? value + LONG_SUFFIX : value;
};

/** Holds, fails or rewrites the real server's responses to one page. */
export class ApiInterceptor {
  state: ApiState = 'filled';
  /** Requests whose response differed from the server's since the last `setState`. */
  changedCount = 0;
  /** Requests that are neither answered nor held. */
  pendingCount = 0;

  async attach(page: Page): Promise<void> {
    // A held request would otherwise reach the app's timeout during the captures.
    await page.addInitScript(() =>
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set: () => undefined}),
    );
    await page.route(`${API_PATH}/**`, async route => {
      this.pendingCount++;
      await this.handleRoute(route);
      this.pendingCount--;
    });
  }

  setState(state: ApiState): void {
    this.state = state;
    this.changedCount = 0;
  }

  private async handleRoute(route: Route): Promise<void> {
    const {state} = this;
    if (state === 'loading') {
      this.changedCount++;
      return;
    }
    if (state === 'failed') {
      this.changedCount++;
      return route.abort();
    }
    // The preview drops the connection while the device is offline.
    const response = await route.fetch().catch(() => null);
    if (!response) {
      return route.abort();
    }
    // The list of needs is fixed: it is never empty, and its labels are ours.
    if (state === 'filled' || !response.ok() || response.url().endsWith('/criteria')) {
      return route.fulfill({response});
    }
    const text = await response.text();
    const json = JSON.parse(text, state === 'empty' ? emptyLists : lengthenNames);
    if (JSON.stringify(json) !== JSON.stringify(JSON.parse(text))) {
      this.changedCount++;
    }
    return route.fulfill({response, json});
  }
}
