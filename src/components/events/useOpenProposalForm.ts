import {useNavigation} from '@react-navigation/native';

import type {RootParams} from '@/navigation/routes';
import {useRequireMember} from '@/session/useRequireMember';

/** Returns `openProposalForm`, which asks a visitor to sign in first and refuses offline. */
export function useOpenProposalForm(): (params?: RootParams['ProposeEvent']) => void {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return params => requireMember(() => navigation.navigate('ProposeEvent', params));
}
