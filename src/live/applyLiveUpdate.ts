import type {QueryClient, QueryKey} from '@tanstack/react-query';

import {MY_CORRECTIONS_KEY} from '@/api/correctionQueries';
import {EVENTS_KEY} from '@/api/eventQueries';
import {MODERATION_KEY} from '@/api/moderationQueries';
import {placeKeys} from '@/api/placeQueries';
import {invalidateReviews, reviewKeys} from '@/api/reviewQueries';
import type {Target} from '@/api/targets';

import {formatRoom, listWatchedTargets} from './watchedTargets';

/** Names what changed. The data itself always comes from the HTTP API. */
export interface LiveUpdate {
  room: string;
  topic: string;
}

const MEMBER_QUERY_KEYS_BY_TOPIC: Record<string, QueryKey[]> = {
  moderation: [MODERATION_KEY],
  myEvents: [EVENTS_KEY],
  myReviews: [reviewKeys.mine],
  // An approved suggestion also changes its place.
  myCorrections: [MY_CORRECTIONS_KEY, placeKeys.all],
};

function invalidateKeys(queryClient: QueryClient, queryKeys: QueryKey[]): void {
  queryKeys.forEach(queryKey => void queryClient.invalidateQueries({queryKey}));
}

/** A topic that a later server adds is ignored. */
export function applyLiveUpdate(queryClient: QueryClient, {room, topic}: LiveUpdate): void {
  const isUpdated = (target: Target) => formatRoom(target) === room;
  const target = listWatchedTargets(queryClient).find(isUpdated);
  if (target) {
    invalidateReviews(queryClient, target);
  }
  invalidateKeys(queryClient, MEMBER_QUERY_KEYS_BY_TOPIC[topic] ?? []);
}

/** Refetches whatever an update could have changed while none could arrive. */
export function invalidateLiveQueries(queryClient: QueryClient): void {
  listWatchedTargets(queryClient).forEach(target => invalidateReviews(queryClient, target));
  invalidateKeys(queryClient, [MODERATION_KEY, EVENTS_KEY, reviewKeys.mine, MY_CORRECTIONS_KEY]);
}
