import {WALKS} from '../walks';
import type {Role, Step, Walk} from '../walks/walk';
import {IMPORTED_WALK, osmFilePath} from './importedData';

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

/** Screens that list what these requests return, and so have an empty state. */
const LIST_REQUESTS: Record<string, RegExp> = {
  home: /\/api\/(events|articles)\b/,
  results: /\/api\/places\?/,
  map: /\/api\/places\?/,
  events: /\/api\/events\?/,
  news: /\/api\/articles\b/,
  saved: /\/api\/saved-items/,
  'saved-events': /\/api\/saved-items/,
  'my-reviews': /\/api\/reviews\/mine/,
  'my-events': /\/api\/events\/mine/,
  'my-suggestions': /\/api\/corrections\/mine/,
  moderation: /\/api\/moderation\/events/,
  'moderation-reviews': /\/api\/moderation\/reviews/,
  'moderation-suggestions': /\/api\/moderation\/corrections/,
  'city-matches-sheet': /\/api\/cities/,
  'venue-matches-sheet': /\/api\/places\?/,
};

const DETAIL_REQUESTS: Record<string, RegExp> = {
  'filters-sheet': /\/api\/criteria/,
  'edit-needs': /\/api\/criteria/,
  place: /\/api\/places\//,
  'review-editor': /\/api\/reviews\/mine/,
  tour: /\.mp4$/,
  event: /\/api\/events\//,
  'edit-event': /\/api\/events\/\d/,
  article: /\/api\/articles\//,
};

/** Screens that look the same offline and with long names, or that another screen stands for. */
const STATIC_SCREEN_PATTERN =
  /^(onboarding|location|imported|sign-in)-|-(errors|sent|missing|complete|unavailable|none)$/;

function listStates(screen: string, role: Role, walk: Walk): readonly State[] {
  // A visitor's Saved tab makes no request.
  if (role !== walk.roles[0] || walk.name === 'visitor' || STATIC_SCREEN_PATTERN.test(screen)) {
    return ['filled'];
  }
  if (screen in LIST_REQUESTS) {
    return STATES;
  }
  return screen in DETAIL_REQUESTS
    ? STATES.filter(state => state !== 'empty')
    : ['filled', 'offline', 'long-names'];
}

function listScreens({steps}: Walk): Pick<Capture, 'screen' | 'steps'>[] {
  return steps.flatMap((step, index) => {
    const previousSteps = steps.slice(0, index).filter(({shouldGoBack}) => !shouldGoBack);
    return step.screen ? [{screen: step.screen, steps: [...previousSteps, step]}] : [];
  });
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
