import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useCallback} from 'react';

import {useRequireOnline} from '@/offline/useRequireOnline';

import {actionAfterSignInAtom, profileAtom} from './sessionAtoms';

/**
 * Returns `requireMember(action)` for anything that writes. It says "You are offline", or runs
 * `action` at once for a member, or after sign-in for a visitor.
 */
export function useRequireMember(): (action: () => void) => void {
  const store = useStore();
  const navigation = useNavigation();
  const requireOnline = useRequireOnline();
  return useCallback(
    action =>
      requireOnline(() => {
        if (store.get(profileAtom)) {
          action();
        } else {
          store.set(actionAfterSignInAtom, {run: action});
          navigation.navigate('SignIn');
        }
      }),
    [navigation, requireOnline, store],
  );
}
