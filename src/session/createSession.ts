import type {QueryClient} from '@tanstack/react-query';
import {isAxiosError} from 'axios';

import type {ApiClient} from '@/api/apiClient';
import {type Profile, getProfile, signOut} from '@/api/generated';
import {PROFILE_KEY, SAVED_ITEMS_KEY} from '@/api/memberQueries';
import type {AtomStore} from '@/atoms/createPersistedAtom';
import {DEFAULT_FILTERS, filtersAtom} from '@/atoms/filtersAtom';
import {chosenCityAtom, prefersCityAtom} from '@/atoms/locationAtoms';
import {toastAtom} from '@/atoms/toastAtom';
import type {DeviceServices} from '@/device';
import {navigationRef} from '@/navigation/navigationRef';
import {removeResultSets} from '@/offline/resultSets';
import {pendingSavesAtom, savedItemsAtom} from '@/offline/savedItemsAtom';

import {syncFiltersWithProfile} from './profileFilters';
import {hasTokenAtom, profileAtom} from './sessionAtoms';

const EXPIRY_MESSAGE = 'You have been signed out. Sign in again when you are ready.';

interface SessionDependencies {
  device: DeviceServices;
  apiClient: ApiClient;
  queryClient: QueryClient;
  atomStore: AtomStore;
}

export interface Session {
  /** Reads the keychain at start-up. */
  restore(): Promise<void>;
  start(token: string): Promise<Profile>;
  /** Removes the token and everything of the member from the device. */
  clearDevice(): Promise<void>;
  /** Clears the device, also offline, and asks the server to revoke the token. */
  signOut(): Promise<void>;
}

export function createSession(dependencies: SessionDependencies): Session {
  const {device, apiClient, queryClient, atomStore} = dependencies;

  function clearMemberData(): void {
    atomStore.set(hasTokenAtom, false);
    atomStore.set(profileAtom, null);
    atomStore.set(savedItemsAtom, {items: [], fetchedAt: 0});
    atomStore.set(pendingSavesAtom, []);
    atomStore.set(filtersAtom, DEFAULT_FILTERS);
    removeResultSets(device.storage, () => true);
    queryClient.removeQueries({queryKey: PROFILE_KEY});
    queryClient.removeQueries({queryKey: SAVED_ITEMS_KEY});
    queryClient.removeQueries({type: 'inactive'});
  }

  async function clearDevice(): Promise<void> {
    await device.tokenStorage.clearToken();
    clearMemberData();
    atomStore.set(chosenCityAtom, null);
    atomStore.set(prefersCityAtom, false);
    queryClient.getMutationCache().clear();
    void queryClient.resetQueries();
  }

  /** Open screens keep their queries, so that a draft survives until the next sign-in. */
  async function expireSession(): Promise<void> {
    clearMemberData();
    atomStore.set(toastAtom, {message: EXPIRY_MESSAGE});
    device.accessibility.announce(EXPIRY_MESSAGE);
    await device.tokenStorage.clearToken();
  }

  async function handleUnauthorized(method?: string, authorization?: unknown): Promise<void> {
    const token = await device.tokenStorage.getToken();
    // A late refusal of an earlier token must not end the current session.
    if (token && authorization !== `Bearer ${token}`) {
      return;
    }
    if (token) {
      await expireSession();
    }
    // Reads also run behind public screens, which sign-in must not cover.
    if (method !== 'get' && navigationRef.isReady()) {
      navigationRef.navigate('SignIn');
    }
  }

  syncFiltersWithProfile(atomStore);
  if (atomStore.get(profileAtom) === null) {
    // A visitor's needs last for one launch, also inside stored results.
    removeResultSets(device.storage, search => Boolean(search.criteria));
  }

  apiClient.instance.interceptors.response.use(undefined, async (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const {method, url = '', headers} = error.response.config;
      // There, 401 means a wrong code or a token that is already revoked.
      if (!url.includes('/auth/')) {
        await handleUnauthorized(method, headers.get('Authorization'));
      }
    }
    throw error;
  });

  return {
    restore: async () => {
      const hasToken = (await device.tokenStorage.getToken()) !== null;
      if (!hasToken && atomStore.get(profileAtom)) {
        clearMemberData();
      }
      atomStore.set(hasTokenAtom, hasToken);
    },

    start: async token => {
      const {data: profile} = await getProfile({client: apiClient, auth: token});
      await device.tokenStorage.setToken(token);
      // Open screens may hold a refusal, or the data of a session that expired.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(PROFILE_KEY, profile);
      atomStore.set(profileAtom, profile);
      atomStore.set(hasTokenAtom, true);
      return profile;
    },

    clearDevice,

    signOut: async () => {
      const token = await device.tokenStorage.getToken();
      await clearDevice();
      if (token) {
        // Not awaited: an unreachable server must not keep a member signed in on a shared phone.
        void signOut({client: apiClient, auth: token, throwOnError: false});
      }
    },
  };
}
