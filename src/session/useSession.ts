import {useAtomValue} from 'jotai';

import type {Profile} from '@/api/generated';

import {hasProfileErrorAtom, hasTokenAtom, profileAtom} from './sessionAtoms';

interface SessionState {
  isMember: boolean;
  isModerator: boolean;
  userId: string | null;
  /** The keychain is being read, or holds a token whose profile is being downloaded. */
  isRestoring: boolean;
}

/** The member's profile, or null for a visitor. */
export function useProfile(): Profile | null {
  return useAtomValue(profileAtom);
}

export function useSession(): SessionState {
  const profile = useProfile();
  const hasToken = useAtomValue(hasTokenAtom);
  const hasProfileError = useAtomValue(hasProfileErrorAtom);
  return {
    isMember: profile !== null,
    isModerator: profile?.role === 'moderator',
    userId: profile?.userId ?? null,
    isRestoring: profile === null && hasToken !== false && !hasProfileError,
  };
}
