import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {ConfirmationSheet} from './ConfirmationSheet';

interface LeaveDraftGuardProps {
  hasDraft: boolean;
  /** Set it after a successful save: the guard then goes back without asking. */
  isFinished?: boolean;
}

/** Asks before Back, a swipe or Close discards what the user has typed. */
export function LeaveDraftGuard({hasDraft, isFinished = false}: LeaveDraftGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDraft && !isFinished, ({data}) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you have entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
