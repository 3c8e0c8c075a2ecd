import {useAtomValue} from 'jotai';

import type {Profile} from '@/api/generated';

import {hasTokenAtom, profileAtom} from './sessionAtoms';

interface SessionState {
  isMember: boolean;
  isModerator: boolean;
  userId: string | null;
  /** The keychain is being read, or holds a token whose profile has not arrived. */
  isRestoring: boolean;
}

/** The member's profile, or null for a visitor. */
export function useProfile(): Profile | null {
  return useAtomValue(profileAtom);
}

export function useSession(): SessionState {
  const profile = useProfile();
  const hasToken = useAtomValue(hasTokenAtom);
  return {
    isMember: profile !== null,
    isModerator: profile?.role === 'moderator',
    userId: profile?.userId ?? null,
    isRestoring: profile === null && hasToken !== false,
  };
}
