import {type Page, test as baseTest, expect} from '@playwright/test';

import {createClientHeaders} from './accounts';

// Chromium logs each refused or offline request, which many flows cause on purpose.
const NETWORK_MESSAGE = /^Failed to load resource|^WebSocket connection to/;

function collectProblems(page: Page, problems: string[]): void {
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_MESSAGE.test(message.text())) {
      problems.push(message.text());
    }
  });
}

interface Fixtures {
  consoleProblems: string[];
  /** A page in a second browser context: another person's phone. */
  secondPage: Page;
}

/** Fails a test whose pages log an error or a warning. */
export const test = baseTest.extend<Fixtures>({
  extraHTTPHeaders: ({}, provide) => provide(createClientHeaders()),
  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },
  page: async ({page, consoleProblems}, provide) => {
    collectProblems(page, consoleProblems);
    await provide(page);
  },
  secondPage: async ({browser, consoleProblems}, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    collectProblems(page, consoleProblems);
    await provide(page);
    await context.close();
  },
});

export {expect};
