import {useState} from 'react';

import {useApiClient} from '@/api/apiClient';
import {getErrorMessage} from '@/api/errors';
import {
  type CorrectionApproval,
  type CorrectionKind,
  type PendingCorrection,
  approveCorrection,
  rejectCorrection,
} from '@/api/generated';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';

import {DecisionButtons} from '../moderation/DecisionButtons';
import {useDecision} from '../moderation/useDecision';
import {PositionSheet} from './PositionSheet';
import {getCorrectionTopic} from './correctionText';

const COMMON_REASONS: Record<CorrectionKind, string[]> = {
  value: ['We could not confirm this', 'Already corrected', 'Not about this need'],
  closure: ['The place is still open', 'Only closed for a while'],
  new_place: ['Already listed', 'We could not find it', 'Not open to the public'],
};

/** Approve first asks for a new place's position, or warns that the place is certified. */
export function CorrectionDecision({correction}: {correction: PendingCorrection}) {
  const client = useApiClient();
  const decision = useDecision();
  const [isSheetRequested, setIsSheetRequested] = useState(false);
  const path = {correction_id: correction.id};
  const subject = `${correction.placeName}, ${getCorrectionTopic(correction).label}`;
  const sheetProps = {
    isOpen: isSheetRequested && !decision.isSuccess,
    isLoading: decision.isPending,
    onCancel: () => setIsSheetRequested(false),
  };

  function approveFromSheet(body: CorrectionApproval) {
    decision.mutate({
      send: () => approveCorrection({client, path, body}),
      successMessage: `Approved: ${subject}`,
    });
  }

  return (
    <>
      <DecisionButtons
        subject={subject}
        commonReasons={COMMON_REASONS[correction.kind]}
        onApprovePress={
          correction.position || correction.isCertified
            ? () => setIsSheetRequested(true)
            : undefined
        }
        onApprove={() => approveCorrection({client, path, body: {}})}
        onReject={reason => rejectCorrection({client, path, body: {reason}})}
      />
      {correction.position ? (
        <PositionSheet
          {...sheetProps}
          correction={correction}
          error={decision.error}
          suggestedPosition={correction.position}
          onConfirm={position => approveFromSheet({position})}
        />
      ) : (
        <ConfirmationSheet
          {...sheetProps}
          title="This place is certified"
          message={`Waywell vouches for what it says about ${correction.placeName}. Approve only if you have checked this yourself.`}
          confirmLabel="Approve"
          errorMessage={decision.isError ? getErrorMessage(decision.error) : null}
          onConfirm={() => approveFromSheet({isCertifiedConfirmed: true})}
        />
      )}
    </>
  );
}
