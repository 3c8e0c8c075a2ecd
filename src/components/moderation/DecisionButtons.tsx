import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';

import {getErrorMessage} from '@/api/errors';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';

import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Notice} from '../Notice';
import {RejectionSheet} from './RejectionSheet';
import {isOutdatedError, useDecision} from './useDecision';

interface DecisionButtonsProps {
  /** Names the item in labels and messages. */
  subject: string;
  /** Of an item that its author can edit. A change must be acknowledged before a decision. */
  version?: number;
  commonReasons: readonly string[];
  onApprove: () => Promise<unknown>;
  /** Replaces the button's action, for an approval that the caller confirms and sends itself. */
  onApprovePress?: () => void;
  onReject: (reason: string) => Promise<unknown>;
}

/** Approve and Reject for any queue. Give it the item's id as `key`, since lists recycle rows. */
export function DecisionButtons({
  subject,
  version,
  commonReasons,
  onApprove,
  onApprovePress,
  onReject,
}: DecisionButtonsProps) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const decision = useDecision();
  const [readVersion, setReadVersion] = useState(version);
  const [isSheetRequested, setIsSheetRequested] = useState(false);

  const isEdited = version !== readVersion;
  const isSheetOpen = isSheetRequested && !isEdited;
  const isDisabled = !isOnline || isEdited;
  const error = isOutdatedError(decision.error) ? null : decision.error;

  const explainClosedSheet = useEffectEvent(() => {
    if (isSheetOpen && decision.isIdle) {
      showToast('This has just been decided or removed by someone else.');
    }
  });
  useEffect(() => () => explainClosedSheet(), []);

  function sendApproval() {
    decision.mutate({send: onApprove, successMessage: `Approved: ${subject}`});
  }

  function acknowledgeEdit() {
    setReadVersion(version);
    setIsSheetRequested(false);
  }

  return (
    <View className="gap-3">
      {isEdited && (
        <Notice
          tone="warning"
          isAnnounced
          message="This was edited after you opened it. Read it again before you decide."
          action={{label: 'I have read it again', onPress: acknowledgeEdit}}
        />
      )}
      {error && !isSheetOpen && <Notice tone="negative" message={getErrorMessage(error)} />}
      <ButtonRow>
        <Button
          label="Reject"
          accessibleLabel={`Reject: ${subject}`}
          icon="close"
          variant="secondary"
          size="compact"
          isDisabled={isDisabled || decision.isPending}
          onPress={() => setIsSheetRequested(true)}
        />
        <Button
          label="Approve"
          accessibleLabel={`Approve: ${subject}`}
          icon="check"
          size="compact"
          isDisabled={isDisabled}
          isLoading={decision.isPending && !isSheetOpen}
          onPress={onApprovePress ?? sendApproval}
        />
      </ButtonRow>
      <RejectionSheet
        isOpen={isSheetOpen && !decision.isSuccess}
        subject={subject}
        commonReasons={commonReasons}
        isLoading={decision.isPending}
        error={error}
        onClose={() => setIsSheetRequested(false)}
        onReject={reason =>
          decision.mutate({send: () => onReject(reason), successMessage: `Rejected: ${subject}`})
        }
      />
    </View>
  );
}
