import type {Category} from '@/api/generated';
import {formatCount} from '@/utils/format';

import type {PlaceSearchState} from './usePlaceSearch';

export const NO_MATCH_MESSAGE = 'No place matches your criteria';
export const SEARCH_FAILED_MESSAGE = 'Search unavailable, try again';

/** Nouns, since several category labels are verbs: "Stay near you" reads as an instruction. */
const CATEGORY_SUBJECTS: Record<Category, string> = {
  lodging: 'Places to stay',
  food_drink: 'Food and drink',
  outing: 'Things to do',
  transport: 'Transport',
  shop: 'Shops',
  service: 'Services',
};

export function formatResultsTitle({category, area, origin}: PlaceSearchState): string {
  const subject = category ? CATEGORY_SUBJECTS[category] : 'Places';
  if (area) {
    return `${subject} in this area`;
  }
  return origin?.city ? `${subject} in ${origin.city.name}` : `${subject} near you`;
}

/** "3 places" or "More than 100 places"; null until the current search has an answer. */
export function formatResultCount({query}: PlaceSearchState): string | null {
  if (!query.data || query.isPlaceholderData) {
    return null;
  }
  const placeCount = query.data.pages.reduce((sum, page) => sum + page.items.length, 0);
  return `${query.hasNextPage ? 'More than ' : ''}${formatCount(placeCount, 'place')}`;
}

/** Also names the filters that hide places, since their controls may be out of sight. */
export function formatResultsOrder({filters}: PlaceSearchState): string {
  const hasNeeds = filters.criteriaIds.length > 0;
  const ranking = hasNeeds && !filters.matchAll ? 'best match' : 'nearest';
  const order = filters.certifiedOnly
    ? `certified only, ${ranking} first`
    : `certified first, then ${ranking}`;
  return hasNeeds && filters.matchAll ? `all needs met · ${order}` : order;
}

export function formatAnnouncement(search: PlaceSearchState): string | null {
  const resultCount = formatResultCount(search);
  const firstPage = search.query.data?.pages[0];
  if (resultCount === null || !firstPage) {
    return null;
  }
  return firstPage.items.length === 0 ? NO_MATCH_MESSAGE : `${resultCount} found`;
}
