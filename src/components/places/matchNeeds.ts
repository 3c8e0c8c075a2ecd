import type {CriterionValue, PlaceFact, PlaceSummary} from '@/api/generated';

type NeedsMatch = Pick<PlaceSummary, 'metCriteriaIds' | 'unmetCriteriaIds' | 'unknownCriteriaIds'>;

/**
 * Groups `neededIds` as a search result does. A need without a fact, as in a copy that was stored
 * before the need was chosen or added, is unknown: leaving it out would read as "all needs met".
 */
export function matchNeeds(
  facts: Pick<PlaceFact, 'criterionId' | 'value'>[],
  neededIds: string[],
): NeedsMatch {
  const valuesById = new Map(facts.map(fact => [fact.criterionId, fact.value]));
  const listIds = (value: CriterionValue) =>
    neededIds.filter(id => (valuesById.get(id) ?? 'unknown') === value);
  return {
    metCriteriaIds: listIds('yes'),
    unmetCriteriaIds: listIds('no'),
    unknownCriteriaIds: listIds('unknown'),
  };
}

/** A stored search result, judged against `neededIds` in place of the needs of its search. */
export function rematchResult(place: PlaceSummary, neededIds: string[]): PlaceSummary {
  // Version 0.1.0 stored results without it.
  const {barrierCriteriaIds = []} = place;
  const createFacts = (ids: string[], value: CriterionValue) =>
    ids.map(criterionId => ({criterionId, value}));
  const facts = [
    ...createFacts([...place.metCriteriaIds, ...place.highlightCriteriaIds], 'yes'),
    ...createFacts([...place.unmetCriteriaIds, ...barrierCriteriaIds], 'no'),
  ];
  return {...place, ...matchNeeds(facts, neededIds)};
}
