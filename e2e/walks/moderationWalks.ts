import type {Page} from '@playwright/test';

import {getButton, pressInList} from '../support/controls';
import {type Step, type Walk, pressControl} from './walk';

const OPEN_MODERATION_STEPS: Step[] = [{control: 'Profile'}, {control: /^Moderation/}];

/** A narrow window has a chip and a sheet in place of the tabs. */
async function selectQueue(page: Page, name: RegExp): Promise<void> {
  const chip = getButton(page, /^Queue:/);
  await chip.or(page.getByRole('tab', {name})).waitFor();
  if (await chip.isVisible()) {
    await chip.click();
  }
  await pressControl(page, name);
}

export const MODERATION_WALKS: Walk[] = [
  {
    name: 'moderator',
    roles: ['moderator'],
    steps: [
      {screen: 'profile', control: 'Profile'},
      {screen: 'moderation', route: 'Moderation', control: /^Moderation/},
      {screen: 'rejection-sheet', control: /^Reject/},
      {screen: 'rejection-sheet-errors', control: 'Reject with this reason', isInPlace: true},
    ],
  },
  {
    name: 'queue',
    roles: ['moderator'],
    steps: [
      ...OPEN_MODERATION_STEPS,
      {
        screen: 'moderation-reviews',
        perform: page => selectQueue(page, /^Reviews/),
        isInPlace: true,
      },
      {
        screen: 'moderation-suggestions',
        perform: page => selectQueue(page, /^Suggestions/),
        isInPlace: true,
      },
    ],
  },
  {
    name: 'approval',
    roles: ['moderator'],
    steps: [
      ...OPEN_MODERATION_STEPS,
      {perform: page => selectQueue(page, /^Suggestions/), isInPlace: true},
      {screen: 'certified-sheet', control: /^Approve: The Linden Café/, shouldGoBack: true},
      {
        screen: 'position-sheet',
        perform: page => pressInList(page, /^Approve: Lantern Books/),
      },
    ],
  },
  {
    name: 'narrow queue',
    roles: ['moderator'],
    getLaunchOptions: () => ({fontScale: 2}),
    steps: [...OPEN_MODERATION_STEPS, {screen: 'queue-sheet', control: /^Queue:/}],
  },
];
