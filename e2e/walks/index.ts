import {EVENT_WALKS} from './eventWalks';
import {MEMBER_WALKS} from './memberWalks';
import {MODERATION_WALKS} from './moderationWalks';
import {PLACE_WALKS} from './placeWalks';
import {SEARCH_WALKS} from './searchWalks';

/** The routes through the sample data that the accessibility audit and the screenshots take. */
export const WALKS = [
  ...SEARCH_WALKS,
  ...PLACE_WALKS,
  ...EVENT_WALKS,
  ...MEMBER_WALKS,
  ...MODERATION_WALKS,
];
