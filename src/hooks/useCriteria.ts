import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createCriteriaQuery} from '@/api/criteriaQueries';
import type {CriterionSummary} from '@/api/generated';

export function useCriteria(): UseQueryResult<CriterionSummary[]> {
  return useQuery(createCriteriaQuery(useApiClient()));
}

/** Until the catalogue has loaded, an id such as `induction_loop` reads as "induction loop". */
export function useCriterionLabel(): (criterionId: string) => string {
  const {data: criteria} = useCriteria();
  return criterionId =>
    criteria?.find(criterion => criterion.id === criterionId)?.label ??
    criterionId.replaceAll('_', ' ');
}
