import type {GetPlaceData, GetPlaceResponse, PlaceDetail, PlaceFact} from '@/api/generated';

import {FakeApiError, type FakeHandler, defineHandler} from './createFakeApi';
import {FAKE_CRITERIA, PLACE_OVERVIEW} from './placeFixtures';

/** Every fake criterion: unknown, except where `facts` names it. */
export function createPlaceFacts(facts: Record<string, Partial<PlaceFact>> = {}): PlaceFact[] {
  return FAKE_CRITERIA.map(({id}) => ({
    criterionId: id,
    value: 'unknown',
    note: null,
    source: null,
    sourceLabel: null,
    checkedAt: null,
    recordedAt: null,
    ...facts[id],
  }));
}

export function createPlaceDetail(overrides: Partial<PlaceDetail> = {}): PlaceDetail {
  return {
    ...PLACE_OVERVIEW,
    status: 'listed',
    postalCode: null,
    timeZone: 'Europe/London',
    certifiedAt: null,
    openingHours: null,
    schedule: null,
    photoUrls: [],
    photos: [],
    tourVideoUrl: null,
    tourPosterUrl: null,
    tourDescription: null,
    criteria: createPlaceFacts(),
    attributions: [],
    webUrl: 'https://waywell.test/web/places/1',
    ...overrides,
  };
}

export function createPlaceDetailHandler(...places: PlaceDetail[]): FakeHandler {
  return defineHandler<GetPlaceData, GetPlaceResponse>('GET', '/places/{place_id}', ({path}) => {
    const place = places.find(({id}) => id === path.place_id);
    if (!place) {
      throw new FakeApiError(404, {code: 'not_found', message: 'We can’t find this place.'});
    }
    return place;
  });
}
