import {P, isMatching} from 'ts-pattern';

import type {CriterionSummary, PlacePage, Profile, SavedItemDetail} from '@/api/generated';

// Stored payloads are API responses. A change to a field that the app needs takes a new key
// version; these patterns discard entries that are damaged.

const PLACE_PATTERN = {id: P.string, name: P.string, category: P.string, certified: P.boolean};

export function isProfile(value: unknown): value is Profile {
  return isMatching(
    {
      userId: P.string,
      email: P.string,
      role: P.string,
      criteriaIds: P.array(P.string),
      defaultRadiusKm: P.number,
      certifiedOnly: P.boolean,
    },
    value,
  );
}

export function isSavedItem(value: unknown): value is SavedItemDetail {
  const place = {...PLACE_PATTERN, criteria: P.array({criterionId: P.string, value: P.string})};
  const event = {title: P.string, localStart: P.string, localEnd: P.string};
  return isMatching(
    P.union(
      {targetType: 'place', targetId: P.string, place},
      {targetType: 'event', targetId: P.string, event: {...event, id: P.string}},
      {targetType: 'event', targetId: P.string, unlistedEvent: event},
    ),
    value,
  );
}

export function isPlacePages(value: unknown): value is PlacePage[] {
  const place = {
    ...PLACE_PATTERN,
    distanceMeters: P.number,
    metCriteriaIds: P.array(P.string),
    unmetCriteriaIds: P.array(P.string),
    unknownCriteriaIds: P.array(P.string),
  };
  return isMatching(P.array({items: P.array(place)}), value);
}

export function isCriteria(value: unknown): value is CriterionSummary[] {
  return isMatching(P.array({id: P.string, group: P.string, label: P.string}), value);
}
