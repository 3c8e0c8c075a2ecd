import {expect, test} from '@playwright/test';

import {findScreenFaults} from './support/screenAudit';

const SIZE = 'display: block; width: 44px; height: 44px';
const APPLY_BUTTON = `<button aria-label="Apply" style="${SIZE}"></button>`;
const SPACER = '<div style="height: 2000px"></div>';

const CASES = [
  {
    name: 'a control without a role',
    html: `<div tabindex="0" aria-label="Apply" style="${SIZE}"></div>`,
    expectedFaults: ['No role: Apply'],
  },
  {
    name: 'a control without a label',
    html: `<button style="${SIZE}"></button>`,
    expectedFaults: [expect.stringMatching(/^No label: <button/)],
  },
  {
    name: 'a target under 44 pt',
    html: '<button aria-label="Apply" style="width: 44px; height: 43px"></button>',
    expectedFaults: ['Target of 44 x 43: Apply'],
  },
  {
    name: 'a control pushed out of a box that does not scroll',
    html: `<div style="height: 300px; overflow: hidden">${SPACER}${APPLY_BUTTON}</div>`,
    expectedFaults: ['Out of reach: Apply'],
  },
  {
    name: 'a control in a scroll view with no room',
    html: `<div style="height: 20px; overflow: auto">${APPLY_BUTTON}</div>`,
    expectedFaults: ['Out of reach: Apply'],
  },
  {
    name: 'a control that scrolling reaches',
    html: `<div style="height: 300px; overflow: auto">${SPACER}${APPLY_BUTTON}</div>`,
    expectedFaults: [],
  },
  {
    name: 'a truncated name',
    html: '<div dir="auto" style="width: 40px; overflow: hidden; white-space: pre">Corner Deli</div>',
    expectedFaults: ['Text cut off: Corner Deli'],
  },
  {
    name: 'a word split across lines',
    html: '<div dir="auto" style="width: 40px; overflow-wrap: break-word">Moderation</div>',
    expectedFaults: ['Word split across lines: Moderation'],
  },
];

for (const {name, html, expectedFaults} of CASES) {
  test(`the screen audit ${expectedFaults.length ? 'reports' : 'accepts'} ${name}`, async ({
    page,
  }) => {
    await page.setContent(html);

    expect(await findScreenFaults(page)).toEqual(expectedFaults);
  });
}
