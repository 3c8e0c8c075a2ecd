import type {Page} from '@playwright/test';

import type {Capture} from './captures';

/** Every API request but the list of needs, whose labels are fixed, and the live updates. */
const NAMED_DATA_PATTERN = /\/api\/(?!criteria|socket\.io)/;
const NAME_KEYS = ['name', 'title', 'placeName', 'targetName'];
const LONG_SUFFIX = ', formerly Llanfairpwllgwyngyll Community and Rehabilitation Rooms';
const PERSON_NAME_KEYS = ['displayName', 'authorName', 'proposerName'];
const LONGEST_PERSON_NAME = 'Alexandrina Featherstonehaugh-Wolfeschle';

type Reviver = (key: string, value: unknown) => unknown;

function clearLists(key: string, value: unknown): unknown {
  if (key === 'items') {
    return [];
  }
  return key === 'nextCursor' ? null : value;
}

function lengthenNames(key: string, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  if (PERSON_NAME_KEYS.includes(key)) {
    return LONGEST_PERSON_NAME;
  }
  return NAME_KEYS.includes(key) ? value + LONG_SUFFIX : value;
}

async function rewriteResponses(page: Page, pattern: RegExp, reviver: Reviver): Promise<void> {
  await page.route(pattern, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: JSON.parse(await response.text(), reviver)});
  });
}

/** Holds, fails or rewrites the real server's responses, as the capture's `state` requires. */
export async function interceptRequests(page: Page, capture: Capture): Promise<void> {
  const {state, requestPattern} = capture;
  if (state === 'long-names') {
    await rewriteResponses(page, NAMED_DATA_PATTERN, lengthenNames);
  } else if (requestPattern && state === 'empty') {
    await rewriteResponses(page, requestPattern, clearLists);
    await rewriteResponses(page, /\/api\/moderation\/counts/, (key, value) => (key ? 0 : value));
  } else if (requestPattern && state === 'failed') {
    await page.route(requestPattern, route => route.abort());
  } else if (requestPattern && state === 'loading') {
    // A held request would otherwise reach the app's timeout during the captures.
    await page.addInitScript(() =>
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set: () => undefined}),
    );
    await page.route(requestPattern, () => undefined);
  }
}
