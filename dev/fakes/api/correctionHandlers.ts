import type {
  ApproveCorrectionData,
  CorrectionDetail,
  CorrectionPage,
  ListMyCorrectionsData,
  ListPendingCorrectionsData,
  PendingCorrection,
  PendingCorrectionPage,
  RejectCorrectionData,
  ReportClosureData,
  SuggestPlaceData,
  SuggestValueData,
} from '@/api/generated';

import {type FakeHandler, defineHandler} from './createFakeApi';

export function createCorrection(overrides: Partial<PendingCorrection> = {}): PendingCorrection {
  return {
    id: '1',
    kind: 'value',
    status: 'pending',
    placeId: '1',
    placeName: 'The Linden Café',
    criterionId: 'induction_loop',
    criterionLabel: 'Induction loop',
    value: 'no',
    note: 'Out of order.',
    category: 'food_drink',
    address: '14 Linden Road',
    city: 'Bristol',
    rejectReason: null,
    createdAt: '2027-01-05T10:00:00Z',
    authorName: 'Priya',
    isCertified: false,
    currentValue: 'yes',
    currentNote: 'At the counter.',
    position: null,
    isPositionApproximate: false,
    ...overrides,
  };
}

/** `corrections` are both the member's own and, while pending, the moderation queue. */
export function createCorrectionHandlers(corrections: PendingCorrection[] = []): FakeHandler[] {
  const decidedIds = new Set<string>();

  function decideCorrection({path}: {path: {correction_id: string}}) {
    decidedIds.add(path.correction_id);
    return createCorrection({id: path.correction_id});
  }

  return [
    defineHandler<SuggestValueData, CorrectionDetail>('POST', '/corrections/values', () =>
      createCorrection(),
    ),
    defineHandler<ReportClosureData, CorrectionDetail>('POST', '/corrections/closures', () =>
      createCorrection({kind: 'closure'}),
    ),
    defineHandler<SuggestPlaceData, CorrectionDetail>('POST', '/corrections/places', () =>
      createCorrection({kind: 'new_place'}),
    ),
    defineHandler<ListMyCorrectionsData, CorrectionPage>('GET', '/corrections/mine', () => ({
      items: corrections,
      nextCursor: null,
    })),
    defineHandler<ListPendingCorrectionsData, PendingCorrectionPage>(
      'GET',
      '/moderation/corrections',
      () => ({items: corrections.filter(({id}) => !decidedIds.has(id)), nextCursor: null}),
    ),
    defineHandler<ApproveCorrectionData, CorrectionDetail>(
      'POST',
      '/moderation/corrections/{correction_id}/approve',
      decideCorrection,
    ),
    defineHandler<RejectCorrectionData, CorrectionDetail>(
      'POST',
      '/moderation/corrections/{correction_id}/reject',
      decideCorrection,
    ),
  ];
}
