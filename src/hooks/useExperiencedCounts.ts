import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createReviewsQuery} from '@/api/reviewQueries';
import type {Target} from '@/api/targets';

/** How many reviewers experienced each criterion, by its id. Empty until the reviews load. */
export function useExperiencedCounts(target: Target): Partial<Record<string, number>> {
  const {data} = useInfiniteQuery(createReviewsQuery(useApiClient(), target));
  return data?.pages[0]?.summary.experiencedCounts ?? {};
}
