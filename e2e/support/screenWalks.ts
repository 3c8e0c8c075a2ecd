import type {Page} from '@playwright/test';

import {createUniqueEmail} from './accounts';

export type Role = 'visitor' | 'member' | 'moderator';

export interface Step {
  /** Left out where another walk already lists the screen. */
  screen?: string;
  /** Typed before `control` is pressed. */
  input?: {label: string; text: string};
  /** The button or tab that opens the screen or sheet. */
  control?: string | RegExp;
  shouldGoBack?: boolean;
  /** The control changes the current screen, so no heading takes the focus. */
  isInPlace?: boolean;
}

export interface Walk {
  name: string;
  /** The first role sees every screen in full. The others see a different version of some. */
  roles: [Role, ...Role[]];
  isFirstLaunch?: boolean;
  /** Large text replaces one of the walk's controls with another. */
  needsDefaultText?: boolean;
  /** Set on the first walk that starts from each launch screen. */
  launchScreen?: string;
  steps: Step[];
}

/** The routes through the sample data that the accessibility audit and the screenshots take. */
export const WALKS: Walk[] = [
  {
    name: 'onboarding',
    roles: ['visitor'],
    isFirstLaunch: true,
    launchScreen: 'onboarding-welcome',
    steps: [
      {screen: 'onboarding-location', control: 'Next'},
      {screen: 'onboarding-needs', control: 'Not now'},
      {screen: 'onboarding-needs-sheet', control: 'Set my needs'},
    ],
  },
  {
    name: 'search',
    roles: ['member', 'visitor'],
    launchScreen: 'home',
    steps: [
      {screen: 'city-sheet', control: /Change location$/, shouldGoBack: true},
      {screen: 'results', control: 'Near me'},
      {screen: 'filters-sheet', control: /^My needs and filters/, shouldGoBack: true},
      {screen: 'distance-sheet', control: /^Distance:/, shouldGoBack: true},
      {screen: 'category-sheet', control: /^Category:/, shouldGoBack: true},
      {screen: 'map', control: 'Show map', isInPlace: true},
    ],
  },
  {
    name: 'place',
    roles: ['member', 'visitor'],
    steps: [
      {screen: 'category-results', control: 'Eat and drink'},
      {screen: 'place', control: /^The Linden Café, /},
      {screen: 'photo-sheet', control: /^Photo 1 of/, shouldGoBack: true},
      {screen: 'reviews', control: /^See all \d+ reviews/, shouldGoBack: true},
      {screen: 'review-editor', control: 'Write review', shouldGoBack: true},
      {screen: 'suggest-correction', control: /^Suggest a correction/, shouldGoBack: true},
      {screen: 'report-closure', control: /^Report this place closed/, shouldGoBack: true},
      {screen: 'tour', control: '360° tour'},
    ],
  },
  {
    name: 'event',
    roles: ['member'],
    steps: [
      {screen: 'events', control: 'Events'},
      {screen: 'dates-sheet', control: 'Choose dates', shouldGoBack: true},
      {screen: 'propose-event', control: 'Propose an event', shouldGoBack: true},
      {screen: 'event', control: /^Relaxed morning at the museum/},
    ],
  },
  {
    name: 'city',
    roles: ['visitor'],
    steps: [
      {control: /Change location$/},
      {screen: 'city-matches-sheet', input: {label: 'City', text: 'Spring'}, isInPlace: true},
    ],
  },
  {
    name: 'proposal',
    roles: ['member'],
    steps: [
      {control: 'Events'},
      {control: 'Propose an event'},
      {screen: 'start-date-sheet', control: /^Start date/, shouldGoBack: true},
      {screen: 'venue-sheet', control: /^Place:/, shouldGoBack: true},
      {screen: 'propose-event-errors', control: 'Send for review', isInPlace: true},
      {screen: 'discard-sheet', input: {label: 'Title', text: 'Quiet hour'}, control: 'Back'},
    ],
  },
  {
    name: 'stored search',
    roles: ['visitor'],
    steps: [
      {control: 'Near me'},
      {control: /^The Linden Café, /},
      {control: 'Back', isInPlace: true},
      {control: 'Back', isInPlace: true},
      {control: 'Profile'},
      {screen: 'recent-searches', control: /^Recent searches/},
      {screen: 'stored-results', control: / km/},
    ],
  },
  {
    name: 'news',
    roles: ['visitor'],
    steps: [
      {screen: 'news', control: 'News'},
      {screen: 'article', control: /^Five questions/},
    ],
  },
  {
    name: 'visitor',
    roles: ['visitor'],
    steps: [
      {screen: 'saved', control: 'Saved'},
      {screen: 'profile', control: 'Profile'},
      {screen: 'sign-in', control: 'Sign in'},
      {
        screen: 'sign-in-code',
        input: {label: 'E-mail address', text: createUniqueEmail()},
        control: 'Send code',
        isInPlace: true,
      },
    ],
  },
  {
    name: 'member',
    roles: ['member'],
    steps: [
      {screen: 'saved', control: 'Saved'},
      {screen: 'profile', control: 'Profile'},
      {screen: 'edit-name', control: /Edit name$/, shouldGoBack: true},
      {screen: 'edit-needs', control: /my needs$/, shouldGoBack: true},
      {screen: 'my-reviews', control: /^My reviews/, shouldGoBack: true},
      {screen: 'my-events', control: /^My proposed events/, shouldGoBack: true},
      {screen: 'my-suggestions', control: /^My suggestions/, shouldGoBack: true},
      {screen: 'suggest-place', control: /^Suggest a missing place/, shouldGoBack: true},
      {screen: 'recent-searches', control: /^Recent searches/, shouldGoBack: true},
      {screen: 'data-credits', control: /^Data and credits/, shouldGoBack: true},
      {screen: 'sign-out-sheet', control: 'Sign out', shouldGoBack: true},
      {screen: 'delete-account-sheet', control: 'Delete account'},
    ],
  },
  {
    name: 'moderator',
    roles: ['moderator'],
    steps: [
      {screen: 'profile', control: 'Profile'},
      {screen: 'moderation', control: /^Moderation/},
      {screen: 'rejection-sheet', control: /^Reject/},
    ],
  },
  {
    name: 'queue',
    roles: ['moderator'],
    needsDefaultText: true,
    steps: [
      {control: 'Profile'},
      {control: /^Moderation/},
      {screen: 'moderation-reviews', control: /^Reviews/, isInPlace: true},
      {screen: 'moderation-suggestions', control: /^Suggestions/, isInPlace: true},
    ],
  },
];

export async function performStep(page: Page, {input, control}: Step): Promise<void> {
  if (input) {
    await page.getByLabel(input.label, {exact: true}).and(page.locator('input')).fill(input.text);
  }
  if (control) {
    const options = {name: control, exact: true};
    await page.getByRole('button', options).or(page.getByRole('tab', options)).first().click();
  }
}
