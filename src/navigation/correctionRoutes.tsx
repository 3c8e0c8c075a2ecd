export type CorrectionRouteParams = {
  SuggestCorrection: {placeId: string; criterionId?: string};
  SuggestPlace: {name?: string} | undefined;
  MyCorrections: undefined;
};

export const correctionScreens = null;
