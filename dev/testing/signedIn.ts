import type {AppServices} from '@/AppProviders';
import {profileAtom} from '@/session/sessionAtoms';

import type {FakeHandler} from '../fakes/api/createFakeApi';
import {
  FAKE_TOKEN,
  type FakeMember,
  createMemberHandlers,
  createProfile,
} from '../fakes/api/memberHandlers';

interface SignedInOptions extends FakeMember {
  handlers?: FakeHandler[];
  /** Any other value is refused, like an expired token. */
  token?: string;
}

/** Render options for a member: `renderApp({route, ...createSignedInOptions({handlers})})`. */
export function createSignedInOptions({
  handlers = [],
  token = FAKE_TOKEN,
  ...member
}: SignedInOptions = {}) {
  return {
    handlers: [...createMemberHandlers(member), ...handlers],
    prepare: ({device, atomStore}: AppServices) => {
      void device.tokenStorage.setToken(token);
      atomStore.set(profileAtom, createProfile(member.profile));
    },
  };
}
