import {type Page, expect} from '@playwright/test';
import dayjs from 'dayjs';
import path from 'node:path';

import {PROJECT_DIRECTORY} from '../../dev/runner/stackSettings';
import {createMember} from '../support/accounts';
import {enterSchedule, findCalendarDay, typeAddress} from '../support/eventForm';
import {type Walk, fillField, pressControl} from './walk';

const FESTIVAL_NAME = /^Harbour Lights Festival/;

async function fillProposal(page: Page): Promise<void> {
  await fillField(page, 'Title', 'Quiet hour at the pool');
  await fillField(page, 'Description', 'An hour with no music and half the usual swimmers.');
  await fillField(page, 'Accessibility notes', 'Pool hoist, level changing rooms');
  await typeAddress(page, '1 High Street', 'Bath');
  await enterSchedule(page, dayjs().add(7, 'day'), '10:00', '11:00');
}

async function addPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Add a photo');
  await (await fileChooser).setFiles(path.join(PROJECT_DIRECTORY, 'docs/images/screens.png'));
  await fillField(page, 'Photo description', 'The level way in');
  await page.getByRole('progressbar').waitFor({state: 'detached'});
}

async function selectDateRange(page: Page): Promise<void> {
  for (const dayCount of [4, 18]) {
    await (await findCalendarDay(page, dayjs().add(dayCount, 'day'))).click();
  }
}

/** The virtualised list renders a row only once it is near the viewport. */
async function scrollToFestival(page: Page): Promise<void> {
  const rows = page.getByRole('button', {name: /\. Access: /});
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', {name: FESTIVAL_NAME})).toBeVisible({timeout: 500});
  }).toPass();
}

export const EVENT_WALKS: Walk[] = [
  {
    name: 'event',
    roles: ['member', 'visitor'],
    steps: [
      {screen: 'events', route: 'Events', control: 'Events'},
      {screen: 'dates-sheet', control: /^Choose dates/, shouldGoBack: true},
      {screen: 'event-saved', control: /^Relaxed morning at the museum/, shouldGoBack: true},
      // The sample member has not saved this event, so it has loading and failed states.
      {screen: 'event', route: 'EventDetail', perform: scrollToFestival, control: FESTIVAL_NAME},
    ],
  },
  {
    name: 'date range',
    roles: ['visitor'],
    steps: [
      {control: 'Events'},
      {control: /^Choose dates/},
      {screen: 'dates-sheet-complete', perform: selectDateRange, isInPlace: true},
      {screen: 'events-in-range', control: 'Show events', isInPlace: true},
    ],
  },
  {
    name: 'proposal',
    roles: ['member'],
    steps: [
      {control: 'Events'},
      {screen: 'propose-event', route: 'ProposeEvent', control: 'Propose an event'},
      {screen: 'start-date-sheet', control: /^Start date/, shouldGoBack: true},
      {screen: 'city-picker-sheet', control: /^Search near:/, shouldGoBack: true},
      {screen: 'propose-event-errors', control: 'Send for review', isInPlace: true},
      {
        screen: 'discard-sheet',
        perform: page => fillField(page, 'Title', 'Quiet hour'),
        control: 'Back',
      },
    ],
  },
  {
    name: 'venue',
    roles: ['member'],
    steps: [
      {control: 'Events'},
      {control: 'Propose an event'},
      {screen: 'venue-sheet', control: /^Place:/},
      {
        screen: 'venue-matches-sheet',
        perform: page => fillField(page, 'Place name', 'museum'),
        isInPlace: true,
      },
    ],
  },
  {
    name: 'sent proposal',
    roles: ['member'],
    getLaunchOptions: async () => ({token: (await createMember()).token}),
    steps: [
      {control: 'Events'},
      {control: 'Propose an event'},
      {perform: fillProposal, isInPlace: true},
      {screen: 'propose-event-complete', perform: addPhoto, isInPlace: true},
      {screen: 'proposal-sent', control: 'Send for review'},
    ],
  },
  {
    name: 'failed proposal',
    roles: ['member'],
    steps: [
      {control: 'Events'},
      {control: 'Propose an event'},
      {perform: fillProposal, isInPlace: true},
      {
        screen: 'propose-event-unavailable',
        perform: page => page.route(/\/api\/events$/, route => route.abort()),
        control: 'Send for review',
        isInPlace: true,
      },
    ],
  },
  {
    name: 'own event',
    roles: ['member'],
    steps: [
      {control: 'Profile'},
      {screen: 'my-events', route: 'MyEvents', control: /^My proposed events/},
      {screen: 'event-rejected', control: /^Comedy night with interpreters/, shouldGoBack: true},
      {screen: 'event-pending', control: /^Board game afternoon/, shouldGoBack: true},
      {screen: 'edit-event', control: /^Edit: Board game afternoon/},
    ],
  },
  {
    name: 'missing event',
    roles: ['visitor'],
    getLaunchOptions: () => ({path: 'events/999999999'}),
    steps: [{screen: 'event-missing'}],
  },
  {
    name: 'news',
    roles: ['visitor'],
    steps: [
      {screen: 'news', route: 'News', control: 'News'},
      {screen: 'article', route: 'Article', control: /^Five questions/},
    ],
  },
  {
    name: 'missing article',
    roles: ['visitor'],
    getLaunchOptions: () => ({path: 'articles/999999999'}),
    steps: [{screen: 'article-missing'}],
  },
];
