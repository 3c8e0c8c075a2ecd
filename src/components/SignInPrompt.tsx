import {useNavigation} from '@react-navigation/native';

import {EmptyState} from './EmptyState';
import type {IllustrationName} from './Illustration';

interface SignInPromptProps {
  title: string;
  message?: string;
  illustration?: IllustrationName;
}

/** Stands in for the content of a member's screen while nobody is signed in. */
export function SignInPrompt({illustration = 'wavingHand', ...props}: SignInPromptProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={illustration}
      action={{label: 'Sign in', onPress: () => navigation.navigate('SignIn')}}
      {...props}
    />
  );
}
