import {P, isMatching} from 'ts-pattern';

import type {CitySummary} from '@/api/generated';

import {createPersistedAtom} from './createPersistedAtom';

const CITY_PATTERN = {
  id: P.string,
  name: P.string,
  region: P.union(P.string, null),
  country: P.string,
  lat: P.number,
  lon: P.number,
  timeZone: P.string,
};

export const chosenCityAtom = createPersistedAtom<CitySummary | null>({
  key: 'chosenCity.v1',
  defaultValue: null,
  isValid: isMatching(CITY_PATTERN),
});

/** True once a city is chosen, until the user asks for "Near me" again. */
export const prefersCityAtom = createPersistedAtom({
  key: 'prefersCity.v1',
  defaultValue: false,
  isValid: value => typeof value === 'boolean',
});
