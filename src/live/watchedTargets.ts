import type {QueryClient} from '@tanstack/react-query';

import {reviewKeys} from '@/api/reviewQueries';
import type {Target} from '@/api/targets';

/** The server refuses a longer list. */
const MAX_ROOM_COUNT = 20;

/** The places and events whose reviews a mounted screen displays. */
export function listWatchedTargets(queryClient: QueryClient): Target[] {
  return queryClient
    .getQueryCache()
    .findAll({queryKey: reviewKeys.all, type: 'active'})
    .flatMap(({queryKey: [, targetType, targetId]}): Target[] =>
      targetType === 'place' || targetType === 'event'
        ? [{targetType, targetId: String(targetId)}]
        : [],
    )
    .slice(-MAX_ROOM_COUNT);
}

export function formatRoom({targetType, targetId}: Target): string {
  return `${targetType}:${targetId}`;
}
