import {type Role, type Step, WALKS, type Walk} from '../support/screenWalks';
import {osmFilePath} from './preparedData';

export const STATES = ['filled', 'offline', 'loading', 'failed', 'empty', 'long-names'] as const;

export type State = (typeof STATES)[number];

export interface Capture {
  screen: string;
  role: Role;
  state: State;
  walk: Walk;
  /** From launch to the screen. */
  steps: Step[];
  /** The URLs of the screen's own requests. */
  requestPattern?: RegExp;
}

export const IMPORTED_WALK: Walk = {
  name: 'imported',
  roles: ['member', 'visitor'],
  steps: [
    {screen: 'imported-results', control: 'Near me'},
    {screen: 'imported-map', control: 'Show map', shouldGoBack: true},
    {screen: 'imported-place', control: / away, /},
  ],
};

/** Screens that list what these requests return, and so have an empty state. */
const LIST_REQUESTS: Record<string, RegExp> = {
  home: /\/api\/(events|articles)\b/,
  results: /\/api\/places\?/,
  map: /\/api\/places\?/,
  events: /\/api\/events\?/,
  news: /\/api\/articles\b/,
  saved: /\/api\/saved-items/,
  'my-reviews': /\/api\/reviews\/mine/,
  'my-events': /\/api\/events\/mine/,
  'my-suggestions': /\/api\/corrections\/mine/,
  moderation: /\/api\/moderation\/events/,
  'moderation-reviews': /\/api\/moderation\/reviews/,
  'moderation-suggestions': /\/api\/moderation\/corrections/,
  'city-matches-sheet': /\/api\/cities/,
};

const DETAIL_REQUESTS: Record<string, RegExp> = {
  'filters-sheet': /\/api\/criteria/,
  'edit-needs': /\/api\/criteria/,
  place: /\/api\/places\//,
  'review-editor': /\/api\/reviews\/mine/,
  tour: /\.mp4$/,
  event: /\/api\/events\//,
  article: /\/api\/articles\//,
};

function listStates(screen: string, role: Role, walk: Walk): readonly State[] {
  // A visitor's Saved tab makes no request.
  const isStatic = walk.isFirstLaunch || walk.name === 'visitor';
  if (role !== walk.roles[0] || walk === IMPORTED_WALK || isStatic) {
    return ['filled'];
  }
  if (screen in LIST_REQUESTS) {
    return STATES;
  }
  return screen in DETAIL_REQUESTS
    ? STATES.filter(state => state !== 'empty')
    : ['filled', 'offline', 'long-names'];
}

function listScreens({launchScreen, steps}: Walk): Pick<Capture, 'screen' | 'steps'>[] {
  const screens = steps.flatMap((step, index) => {
    const previousSteps = steps.slice(0, index).filter(({shouldGoBack}) => !shouldGoBack);
    return step.screen ? [{screen: step.screen, steps: [...previousSteps, step]}] : [];
  });
  return launchScreen ? [{screen: launchScreen, steps: []}, ...screens] : screens;
}

export function listCaptures(): Capture[] {
  return [...WALKS, ...(osmFilePath ? [IMPORTED_WALK] : [])].flatMap(walk =>
    walk.roles.flatMap(role =>
      listScreens(walk).flatMap(({screen, steps}) => {
        const requestPattern = LIST_REQUESTS[screen] ?? DETAIL_REQUESTS[screen];
        const capture = {screen, steps, role, walk, requestPattern};
        return listStates(screen, role, walk).map(state => ({...capture, state}));
      }),
    ),
  );
}
