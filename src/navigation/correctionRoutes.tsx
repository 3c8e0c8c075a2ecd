import {MyCorrectionsScreen} from '@/screens/MyCorrectionsScreen/MyCorrectionsScreen';
import {ReportClosureScreen} from '@/screens/ReportClosureScreen/ReportClosureScreen';
import {SuggestCorrectionScreen} from '@/screens/SuggestCorrectionScreen/SuggestCorrectionScreen';
import {SuggestPlaceScreen} from '@/screens/SuggestPlaceScreen/SuggestPlaceScreen';

import {Stack} from './routes';

export type CorrectionRouteParams = {
  SuggestCorrection: {placeId: string; criterionId?: string};
  ReportClosure: {placeId: string; placeName: string};
  SuggestPlace: {name?: string} | undefined;
  MyCorrections: undefined;
};

export const correctionScreens = (
  <Stack.Group>
    <Stack.Screen name="SuggestCorrection" component={SuggestCorrectionScreen} />
    <Stack.Screen name="ReportClosure" component={ReportClosureScreen} />
    <Stack.Screen name="SuggestPlace" component={SuggestPlaceScreen} />
    <Stack.Screen name="MyCorrections" component={MyCorrectionsScreen} />
  </Stack.Group>
);
