import {atom} from 'jotai';

export const RADII_KM = [1, 5, 20, 50] as const;
export type RadiusKm = (typeof RADII_KM)[number];

export interface SearchFilters {
  criteriaIds: string[];
  radiusKm: RadiusKm;
  certifiedOnly: boolean;
  matchAll: boolean;
}

export const DEFAULT_FILTERS: SearchFilters = {
  criteriaIds: [],
  radiusKm: 5,
  certifiedOnly: false,
  matchAll: false,
};

/** Never persisted: needs are health data, and a visitor's last only for the session. */
export const filtersAtom = atom(DEFAULT_FILTERS);
