import {useNavigation} from '@react-navigation/native';

import {useRequireMember} from '@/session/useRequireMember';

/** Opens the form for a missing place, after sign-in if necessary. */
export function useOpenPlaceSuggestion(): (name?: string) => void {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return name => requireMember(() => navigation.navigate('SuggestPlace', {name}));
}
