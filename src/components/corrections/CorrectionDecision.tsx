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
import {VALUE_BADGES} from '../needs/ValueBadge';
import {PositionSheet} from './PositionSheet';
import {getCorrectionTopic} from './correctionText';

const COMMON_REASONS: Record<CorrectionKind, string[]> = {
  value: ['We could not confirm this', 'Already corrected', 'Not about this need'],
  closure: ['The place is still open', 'Only closed for a while'],
  new_place: ['Already listed', 'We could not find it', 'Not open to the public'],
};

function formatCertifiedWarning({
  placeName,
  criterionLabel,
  currentValue,
  value,
}: PendingCorrection): string {
  const warning = `Waywell vouches for what it says about ${placeName}, so check this yourself before you approve.`;
  if (!value || !currentValue) {
    return warning;
  }
  const [currentLabel, newLabel] = [VALUE_BADGES[currentValue].label, VALUE_BADGES[value].label];
  return `${warning}\n\n${criterionLabel} would change to ${newLabel}. Until you decide, people still see ${currentLabel}.`;
}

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
          message={formatCertifiedWarning(correction)}
          confirmLabel="Approve"
          requiresConnection
          errorMessage={decision.isError ? getErrorMessage(decision.error) : null}
          onConfirm={() => approveFromSheet({isCertifiedConfirmed: true})}
        />
      )}
    </>
  );
}
