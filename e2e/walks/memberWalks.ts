import type {Page} from '@playwright/test';

import {createUniqueEmail} from '../support/accounts';
import {completeSignIn} from '../support/signIn';
import {type Walk, fillField, pressControl} from './walk';

async function chooseNeeds(page: Page): Promise<void> {
  await pressControl(page, /needs/i);
  for (const name of ['Wheelchair access', 'Wheelchair-accessible toilet']) {
    await page.getByRole('checkbox', {name, exact: true}).click();
  }
}

export const MEMBER_WALKS: Walk[] = [
  {
    name: 'visitor',
    roles: ['visitor'],
    steps: [
      {screen: 'saved', control: 'Saved'},
      {screen: 'profile', control: 'Profile'},
      {screen: 'recent-searches-none', control: /^Recent searches/, shouldGoBack: true},
      {screen: 'sign-in', route: 'SignIn', control: 'Sign in'},
      {screen: 'sign-in-errors', control: 'Send code', isInPlace: true},
      {
        screen: 'sign-in-code',
        perform: page => fillField(page, 'E-mail address', createUniqueEmail()),
        control: 'Send code',
        isInPlace: true,
      },
      {
        screen: 'sign-in-code-errors',
        perform: page => fillField(page, 'Code', '123'),
        control: 'Sign in',
        isInPlace: true,
      },
      {
        screen: 'sign-in-unavailable',
        perform: async page => {
          await page.route(/\/api\/auth\/verify/, route => route.abort());
          await fillField(page, 'Code', '123456');
        },
        control: 'Sign in',
        isInPlace: true,
      },
    ],
  },
  {
    name: 'visitor needs',
    roles: ['visitor'],
    steps: [{control: 'Profile'}, {screen: 'edit-needs-none', control: 'Set my needs'}],
  },
  {
    name: 'first sign-in',
    roles: ['visitor'],
    steps: [
      {perform: chooseNeeds, control: 'Apply'},
      {control: 'Back', isInPlace: true},
      {control: 'Profile'},
      {control: 'Sign in'},
      {screen: 'sign-in-name', perform: page => completeSignIn(page, createUniqueEmail())},
      {
        screen: 'sign-in-needs',
        perform: page => fillField(page, 'Display name', 'Ada'),
        control: 'Continue',
      },
      {screen: 'profile-new-member', control: 'Not now', isInPlace: true},
    ],
  },
  {
    name: 'saved',
    roles: ['member'],
    steps: [
      {screen: 'saved', route: 'Saved', control: 'Saved'},
      {
        screen: 'saved-events',
        perform: page => page.getByRole('tab', {name: 'Events'}).first().click(),
        isInPlace: true,
      },
    ],
  },
  {
    name: 'profile',
    roles: ['member'],
    steps: [
      {screen: 'profile', route: 'Profile', control: 'Profile'},
      {screen: 'edit-name', route: 'EditName', control: /Edit name$/, shouldGoBack: true},
      {screen: 'edit-needs', route: 'EditNeeds', control: /my needs$/, shouldGoBack: true},
      {
        screen: 'data-credits',
        route: 'DataCredits',
        control: /^Data and credits/,
        shouldGoBack: true,
      },
      {screen: 'sign-out-sheet', control: 'Sign out', shouldGoBack: true},
      {screen: 'delete-account-sheet', control: 'Delete account'},
    ],
  },
  {
    name: 'own review',
    roles: ['member'],
    steps: [
      {control: 'Profile'},
      {screen: 'my-reviews', route: 'MyReviews', control: /^My reviews/},
      {screen: 'delete-review-sheet', control: /^Delete your review/, shouldGoBack: true},
      {screen: 'edit-review', control: /^Edit your review/},
    ],
  },
  {
    name: 'own suggestion',
    roles: ['member'],
    steps: [
      {control: 'Profile'},
      {
        screen: 'my-suggestions',
        route: 'MyCorrections',
        control: /^My suggestions/,
        shouldGoBack: true,
      },
      {screen: 'suggest-place', route: 'SuggestPlace', control: /^Suggest a missing place/},
      {screen: 'suggest-place-errors', control: 'Send for review', isInPlace: true},
      {screen: 'suggest-place-position', control: 'I am there now', isInPlace: true},
    ],
  },
];
