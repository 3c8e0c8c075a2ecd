import {atom} from 'jotai';

import type {Profile} from '@/api/generated';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {isProfile} from '@/offline/storedShapes';

/** Null for a visitor. Stored, so that a member's first frame is right, also offline. */
export const profileAtom = createPersistedAtom<Profile | null>({
  key: 'profile.v1',
  defaultValue: null,
  isValid: isProfile,
});

/** Whether the keychain holds a token; null until it has been read. */
export const hasTokenAtom = atom<boolean | null>(null);

/** The last download of the profile failed. */
export const hasProfileErrorAtom = atom(false);

/** What the visitor was about to do when sign-in opened. */
export const actionAfterSignInAtom = atom<{run: () => void} | null>(null);
