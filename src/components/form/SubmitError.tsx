import {getErrorMessage, getErrorStatus} from '@/api/errors';
import {useIsOnline} from '@/hooks/useIsOnline';

import {Notice} from '../Notice';
import {OfflineBanner} from '../OfflineBanner';

/** Why a form cannot be sent, or why it failed. A 401 has already opened sign-in. */
export function SubmitError({error}: {error: unknown}) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <OfflineBanner />;
  }
  if (!error || getErrorStatus(error) === 401) {
    return null;
  }
  return <Notice tone="negative" message={getErrorMessage(error)} />;
}
