import type {Profile} from '@/api/generated';
import type {AtomStore} from '@/atoms/createPersistedAtom';
import {type SearchFilters, filtersAtom} from '@/atoms/filtersAtom';

import {profileAtom} from './sessionAtoms';

export type ProfileFilters = Omit<SearchFilters, 'matchAll'>;

export function getProfileFilters(profile: Profile): ProfileFilters {
  const {criteriaIds, defaultRadiusKm, certifiedOnly} = profile;
  return {criteriaIds, radiusKm: defaultRadiusKm, certifiedOnly};
}

/** Whether `filters` hold exactly the profile's needs, radius and "certified only". */
export function matchesProfile(filters: ProfileFilters, profile: Profile): boolean {
  return (
    filters.radiusKm === profile.defaultRadiusKm &&
    filters.certifiedOnly === profile.certifiedOnly &&
    filters.criteriaIds.length === profile.criteriaIds.length &&
    filters.criteriaIds.every(id => profile.criteriaIds.includes(id))
  );
}

/** Fills the filters at start-up, at sign-in and whenever the profile's preferences change. */
export function syncFiltersWithProfile(store: AtomStore): void {
  let previousProfile: Profile | null = null;

  function applyProfile(): void {
    const profile = store.get(profileAtom);
    if (
      profile &&
      !(previousProfile && matchesProfile(getProfileFilters(profile), previousProfile))
    ) {
      const filters = store.get(filtersAtom);
      // Signing in to a profile without needs keeps those that the visitor was searching with.
      const keepsNeeds = previousProfile === null && profile.criteriaIds.length === 0;
      const {criteriaIds} = keepsNeeds ? filters : profile;
      store.set(filtersAtom, {...filters, ...getProfileFilters(profile), criteriaIds});
    }
    previousProfile = profile;
  }

  applyProfile();
  store.sub(profileAtom, applyProfile);
}
