import type {Page} from '@playwright/test';

import {type Walk, fillField} from './walk';

const LOCATION_FAILURES = ['denied', 'blocked', 'disabled', 'unavailable'] as const;

async function searchPlaces(page: Page, text: string, expectedText: string | RegExp) {
  await fillField(page, 'Search places', text);
  await page.getByText(expectedText).first().waitFor();
}

async function zoomMapOut(page: Page) {
  await page.getByTestId('map').hover({position: {x: 10, y: 10}});
  await page.mouse.wheel(0, 60);
  await page.getByRole('button', {name: 'Search this area'}).waitFor();
}

export const SEARCH_WALKS: Walk[] = [
  {
    name: 'onboarding',
    roles: ['visitor'],
    getLaunchOptions: () => ({onboarded: false}),
    steps: [
      {screen: 'onboarding-welcome', route: 'Onboarding'},
      {screen: 'onboarding-location', control: 'Next'},
      {screen: 'onboarding-needs', control: 'Not now'},
      {screen: 'onboarding-needs-sheet', control: 'Set my needs'},
      {screen: 'onboarding-needs-group-sheet', control: 'Hearing', isInPlace: true},
    ],
  },
  {
    name: 'search',
    roles: ['member', 'visitor'],
    steps: [
      {screen: 'home', route: 'Home'},
      {screen: 'city-sheet', control: /Change location$/, shouldGoBack: true},
      {screen: 'results', route: 'Results', control: 'Near me'},
      {screen: 'filters-sheet', control: /^My needs and filters/, shouldGoBack: true},
      {screen: 'distance-sheet', control: /^Distance:/, shouldGoBack: true},
      {screen: 'category-sheet', control: /^Category:/, shouldGoBack: true},
      {screen: 'map', control: 'Show map', isInPlace: true},
    ],
  },
  {
    name: 'map selection',
    roles: ['member'],
    steps: [
      {control: 'Get around'},
      {control: 'Show map', isInPlace: true},
      {screen: 'map-selection', control: /^Capstan Ferry Landing/, isInPlace: true},
      {screen: 'map-moved', perform: zoomMapOut, isInPlace: true},
      {screen: 'map-area', control: 'Search this area', isInPlace: true},
      {screen: 'results-area', control: 'Show list', isInPlace: true},
    ],
  },
  {
    name: 'no map',
    roles: ['visitor'],
    getLaunchOptions: () => ({map: false}),
    steps: [
      {control: 'Near me'},
      {screen: 'map-unavailable', control: 'Show map', isInPlace: true},
    ],
  },
  {
    name: 'typed search',
    roles: ['visitor'],
    steps: [
      {control: 'Search places', isInPlace: true},
      {
        screen: 'results-corrected',
        perform: page => searchPlaces(page, 'farmacy', /^Nothing matched/),
        isInPlace: true,
      },
      {
        screen: 'results-city-offer',
        perform: page => searchPlaces(page, 'Lyon', 'Places in Lyon'),
        isInPlace: true,
      },
    ],
  },
  {
    name: 'city',
    roles: ['visitor'],
    steps: [
      {control: /Change location$/},
      {
        screen: 'city-matches-sheet',
        perform: page => fillField(page, 'City', 'Spring'),
        isInPlace: true,
      },
    ],
  },
  ...LOCATION_FAILURES.map((location): Walk => ({
    name: `${location} location`,
    roles: ['visitor'],
    getLaunchOptions: () => ({location}),
    steps: [{screen: `location-${location}-sheet`, control: 'Near me'}],
  })),
  {
    name: 'no location',
    roles: ['visitor'],
    getLaunchOptions: () => ({location: 'denied'}),
    steps: [
      {screen: 'home-no-location'},
      {screen: 'results-no-location', control: 'Shops', shouldGoBack: true},
      {screen: 'events-no-location', control: 'Events'},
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
      {screen: 'recent-searches', route: 'RecentSearches', control: /^Recent searches/},
      {screen: 'stored-results', route: 'StoredResults', control: / km/},
    ],
  },
];
