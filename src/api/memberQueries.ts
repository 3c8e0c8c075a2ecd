import {queryOptions, replaceEqualDeep} from '@tanstack/react-query';

import type {AtomStore} from '@/atoms/createPersistedAtom';
import {savedItemsAtom} from '@/offline/savedItemsAtom';
import {profileAtom} from '@/session/sessionAtoms';

import type {ApiClient} from './apiClient';
import {createCriteriaQuery} from './criteriaQueries';
import {getProfile, listSavedItems} from './generated';

// Screens read the profile and the saved items from stored atoms. These queries refresh them, and
// sign-out cancels a download before it can write.

export const PROFILE_KEY = ['profile'];
export const SAVED_ITEMS_KEY = ['savedItems'];

/** The server's limit per member, so one page holds them all. */
const MAXIMUM_SAVED_ITEM_COUNT = 1000;

export function createProfileQuery(client: ApiClient, store: AtomStore) {
  return queryOptions({
    queryKey: PROFILE_KEY,
    queryFn: async ({signal}) => {
      const {data} = await getProfile({client, signal});
      store.set(profileAtom, data);
      return data;
    },
    refetchOnReconnect: 'always',
  });
}

export function createSavedItemsQuery(client: ApiClient, store: AtomStore) {
  return queryOptions({
    queryKey: SAVED_ITEMS_KEY,
    queryFn: async ({signal, client: queryClient}) => {
      // A saved place is unreadable offline without the labels of its criteria.
      void queryClient.prefetchQuery(createCriteriaQuery(client));
      const query = {limit: MAXIMUM_SAVED_ITEM_COUNT, includeUnlistedEvents: true};
      const {data} = await listSavedItems({client, query, signal});
      // Unchanged items keep their identity, so their rows do not render again.
      const items = replaceEqualDeep(store.get(savedItemsAtom).items, data.items);
      store.set(savedItemsAtom, {items, fetchedAt: Date.now()});
      return items;
    },
    refetchOnReconnect: 'always',
  });
}
