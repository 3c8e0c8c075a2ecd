import {useQuery} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {type ReactNode, createContext, useContext, useEffect} from 'react';

import {useApiClient} from '@/api/apiClient';
import {createProfileQuery, createSavedItemsQuery} from '@/api/memberQueries';

import type {Session} from './createSession';
import {hasProfileErrorAtom, hasTokenAtom} from './sessionAtoms';

const SessionContext = createContext<Session | null>(null);

export function useSessionActions(): Session {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSessionActions must be called inside SessionProvider.');
  }
  return session;
}

/** Restores the session, and keeps a member's profile and saved items fresh on the device. */
export function SessionProvider({session, children}: {session: Session; children: ReactNode}) {
  const client = useApiClient();
  const store = useStore();
  const enabled = useAtomValue(hasTokenAtom) === true;

  useEffect(() => {
    void session.restore();
  }, [session]);
  const {isError} = useQuery({...createProfileQuery(client, store), enabled});
  useEffect(() => store.set(hasProfileErrorAtom, isError), [isError, store]);
  useQuery({...createSavedItemsQuery(client, store), enabled, notifyOnChangeProps: []});

  return <SessionContext value={session}>{children}</SessionContext>;
}
