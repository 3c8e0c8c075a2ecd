import type {
  ListCriteriaData,
  ListCriteriaResponse,
  PlaceSummary,
  SearchCitiesData,
  SearchCitiesResponse,
  SearchPlacesData,
  SearchPlacesResponse,
} from '@/api/generated';

import {type FakeHandler, defineHandler} from './createFakeApi';
import {BRISTOL, FAKE_CRITERIA, FAKE_PLACES, HELSINKI} from './placeFixtures';

/** Treats each place's highlights as its "yes" values, and every other need as unknown. */
function matchNeeds(place: PlaceSummary, criteriaIds: string[]): PlaceSummary {
  const isMet = (criterionId: string) => place.highlightCriteriaIds.includes(criterionId);
  return {
    ...place,
    metCriteriaIds: criteriaIds.filter(isMet),
    unknownCriteriaIds: criteriaIds.filter(criterionId => !isMet(criterionId)),
  };
}

export function createPlaceSearchHandler(places: PlaceSummary[]): FakeHandler {
  return defineHandler<SearchPlacesData, SearchPlacesResponse>('GET', '/places', ({query}) => {
    const matches = places
      .filter(place => place.name.toLowerCase().includes(query.q?.toLowerCase() ?? ''))
      .filter(place => !query.category || place.category === query.category)
      .filter(place => query.certifiedOnly !== 'true' || place.certified)
      .filter(place => place.distanceMeters <= Number(query.radius ?? 5) * 1000)
      .map(place => (query.criteria ? matchNeeds(place, query.criteria.split(',')) : place));
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit ?? 20);
    return {
      items: matches.slice(start, end),
      nextCursor: end < matches.length ? String(end) : null,
      correctedQuery: null,
    };
  });
}

export const searchHandlers: FakeHandler[] = [
  createPlaceSearchHandler(FAKE_PLACES),
  defineHandler<ListCriteriaData, ListCriteriaResponse>('GET', '/criteria', () => ({
    items: FAKE_CRITERIA,
    nextCursor: null,
  })),
  defineHandler<SearchCitiesData, SearchCitiesResponse>('GET', '/cities', ({query}) => {
    const text = query.q?.toLowerCase() ?? '';
    const isMatch = (name: string) =>
      query.exact === 'true' ? name === text : name.startsWith(text);
    return {
      items: [BRISTOL, HELSINKI].filter(city => isMatch(city.name.toLowerCase())),
      nextCursor: null,
    };
  }),
];
