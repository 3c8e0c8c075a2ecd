import type {GetPlaceData, GetPlaceResponse, PlaceDetail, PlaceFact} from '@/api/generated';

import {FakeApiError, type FakeHandler, defineHandler} from './createFakeApi';
import {FAKE_CRITERIA} from './placeFixtures';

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
    id: '1',
    name: 'The Linden Café',
    category: 'food_drink',
    subcategory: 'Café',
    lat: 51.4576,
    lon: -2.5879,
    address: '14 Linden Road',
    city: 'Bristol',
    nearCity: null,
    certified: false,
    ratingAvg: null,
    ratingCount: 0,
    accessibilityRatingAvg: null,
    thumbnailUrl: null,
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
