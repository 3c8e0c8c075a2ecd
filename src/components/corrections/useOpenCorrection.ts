import {useNavigation} from '@react-navigation/native';

import {useRequireMember} from '@/session/useRequireMember';

/** Opens the form that corrects a fact of the place, after sign-in if necessary. */
export function useOpenCorrection(placeId: string): () => void {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return () => requireMember(() => navigation.navigate('SuggestCorrection', {placeId}));
}
