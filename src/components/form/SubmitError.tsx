import {useEffect} from 'react';
import {Keyboard} from 'react-native';

import {getErrorMessage, getErrorStatus} from '@/api/errors';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLayout} from '@/hooks/useLayout';
import {OFFLINE_MESSAGE} from '@/offline/useRequireOnline';

import {Notice} from '../Notice';
import {OfflineNotice} from '../OfflineNotice';

const OFFLINE_ADVICE = 'Stay on this screen to finish when you are back online.';

/** Why a form cannot be sent, or why it failed. A 401 has already opened sign-in. */
export function SubmitError({error}: {error: unknown}) {
  const isOnline = useIsOnline();
  const {isCramped} = useLayout();

  // With large text, the error and the keyboard together would cover the form.
  useEffect(() => {
    if (error && isCramped) {
      Keyboard.dismiss();
    }
  }, [error, isCramped]);

  if (!isOnline) {
    const message = isCramped ? OFFLINE_MESSAGE : `${OFFLINE_MESSAGE}. ${OFFLINE_ADVICE}`;
    return <OfflineNotice message={message} isAnnounced />;
  }
  if (!error || getErrorStatus(error) === 401) {
    return null;
  }
  return <Notice tone="negative" message={getErrorMessage(error)} />;
}
