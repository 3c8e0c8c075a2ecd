import type {CorrectionDetail, CorrectionKind} from '@/api/generated';
import {getCriterionIcon} from '@/utils/criteria';

import type {IconName} from '../Icon';

const KINDS: Record<CorrectionKind, {label: string; icon: IconName}> = {
  value: {label: 'Correction', icon: 'pencil-outline'},
  closure: {label: 'Reported closed', icon: 'store-off-outline'},
  new_place: {label: 'Missing place', icon: 'map-marker-plus-outline'},
};

/** What the correction is about: its need, or else its kind. */
export function getCorrectionTopic(correction: CorrectionDetail): {label: string; icon: IconName} {
  const {criterionId, criterionLabel, kind} = correction;
  return criterionId && criterionLabel
    ? {label: criterionLabel, icon: getCriterionIcon(criterionId)}
    : KINDS[kind];
}

export function formatCorrectionAddress({address, city}: CorrectionDetail): string {
  return [address, city].filter(Boolean).join(', ');
}
