import type {CitySummary, CriterionSummary, PlaceSummary} from '@/api/generated';

export const FAKE_CRITERIA: CriterionSummary[] = [
  {
    id: 'wheelchair_access',
    group: 'mobility',
    label: 'Wheelchair access',
    description: 'No step from the street to the main area.',
  },
  {
    id: 'accessible_toilet',
    group: 'mobility',
    label: 'Wheelchair-accessible toilet',
    description: 'An adapted toilet, with no key needed.',
  },
  {id: 'induction_loop', group: 'hearing', label: 'Induction loop', description: 'A hearing loop.'},
  {id: 'large_print', group: 'sight', label: 'Large print', description: 'Large-print menus.'},
  {id: 'quiet_room', group: 'cognitive', label: 'Quiet space', description: 'A calm room.'},
  {id: 'rest_seating', group: 'invisible', label: 'Somewhere to sit', description: 'Seats.'},
];

export const BRISTOL: CitySummary = {
  id: '2654675',
  name: 'Bristol',
  region: null,
  country: 'United Kingdom',
  lat: 51.4552,
  lon: -2.5966,
  timeZone: 'Europe/London',
};

export const HELSINKI: CitySummary = {
  id: '658225',
  name: 'Helsinki',
  region: null,
  country: 'Finland',
  lat: 60.1695,
  lon: 24.9354,
  timeZone: 'Europe/Helsinki',
};

/** The fields that a place's summary and its detail share. */
export const PLACE_OVERVIEW = {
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
} satisfies Partial<PlaceSummary>;

export function createPlaceSummary(overrides: Partial<PlaceSummary> = {}): PlaceSummary {
  return {
    ...PLACE_OVERVIEW,
    distanceMeters: 350,
    metCriteriaIds: [],
    unmetCriteriaIds: [],
    unknownCriteriaIds: [],
    highlightCriteriaIds: [],
    barrierCriteriaIds: [],
    ...overrides,
  };
}

/** In the server's order: certified first, then by distance. */
export const FAKE_PLACES: PlaceSummary[] = [
  createPlaceSummary({
    certified: true,
    ratingAvg: 4.6,
    ratingCount: 28,
    highlightCriteriaIds: ['wheelchair_access', 'induction_loop'],
  }),
  createPlaceSummary({
    id: '2',
    name: 'Marlow Bakery',
    subcategory: 'Bakery',
    lat: 51.4545,
    lon: -2.585,
    distanceMeters: 200,
    highlightCriteriaIds: ['wheelchair_access'],
  }),
  createPlaceSummary({
    id: '3',
    name: 'Harbour Pharmacy',
    category: 'service',
    subcategory: 'Pharmacy',
    lat: 51.4437,
    distanceMeters: 1200,
  }),
];
