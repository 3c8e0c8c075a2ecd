import {useStore} from 'jotai';
import {useEffect, useState} from 'react';
import {match} from 'ts-pattern';

import type {Profile} from '@/api/generated';
import {filtersAtom} from '@/atoms/filtersAtom';
import {DisplayNameStep} from '@/components/account/DisplayNameStep';
import {useToast} from '@/hooks/useToast';
import type {RootScreenProps} from '@/navigation/routes';
import {actionAfterSignInAtom} from '@/session/sessionAtoms';

import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {SaveNeedsStep} from './SaveNeedsStep';

type Step =
  | {name: 'email'; email: string}
  | {name: 'code'; email: string}
  | {name: 'displayName'; profile: Profile}
  | {name: 'needs'; profile: Profile; newIds: string[]};

/** Opens over the current screen, which stays mounted with its draft. */
export function SignInScreen({navigation}: RootScreenProps<'SignIn'>) {
  const store = useStore();
  const showToast = useToast();
  const [step, setStep] = useState<Step>({name: 'email', email: ''});
  // Read now, since signing in replaces the filters with the profile's.
  const [visitorIds] = useState(() => store.get(filtersAtom).criteriaIds);

  useEffect(() => () => store.set(actionAfterSignInAtom, null), [store]);

  function finishSignIn() {
    const action = store.get(actionAfterSignInAtom);
    showToast('You are signed in');
    navigation.goBack();
    action?.run();
  }

  function offerNeeds(profile: Profile) {
    const newIds = visitorIds.filter(id => !profile.criteriaIds.includes(id));
    if (newIds.length > 0) {
      setStep({name: 'needs', profile, newIds});
    } else {
      finishSignIn();
    }
  }

  function askForName(profile: Profile) {
    if (profile.displayName === null) {
      setStep({name: 'displayName', profile});
    } else {
      offerNeeds(profile);
    }
  }

  return match(step)
    .with({name: 'email'}, ({email}) => (
      <EmailStep initialEmail={email} onSent={address => setStep({name: 'code', email: address})} />
    ))
    .with({name: 'code'}, ({email}) => (
      <CodeStep
        email={email}
        onChangeEmail={() => setStep({name: 'email', email})}
        onSignedIn={askForName}
      />
    ))
    .with({name: 'displayName'}, ({profile}) => (
      <DisplayNameStep submitLabel="Continue" onSaved={() => offerNeeds(profile)} />
    ))
    .with({name: 'needs'}, ({profile, newIds}) => (
      <SaveNeedsStep savedIds={profile.criteriaIds} newIds={newIds} onFinished={finishSignIn} />
    ))
    .exhaustive();
}
