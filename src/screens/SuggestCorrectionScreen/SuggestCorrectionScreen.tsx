import {ErrorState} from '@/components/ErrorState';
import {ListSkeleton} from '@/components/ListSkeleton';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {useCriteria} from '@/hooks/useCriteria';
import {useLayout} from '@/hooks/useLayout';
import {usePlaceDetail} from '@/hooks/usePlaceDetail';
import type {RootScreenProps} from '@/navigation/routes';

import {ValueForm} from './ValueForm';

export function SuggestCorrectionScreen({route}: RootScreenProps<'SuggestCorrection'>) {
  const {placeId, criterionId} = route.params;
  const placeQuery = usePlaceDetail(placeId);
  const criteriaQuery = useCriteria();
  const title = useLayout().isCramped ? 'Correction' : 'Suggest a correction';

  if (placeQuery.data && criteriaQuery.data) {
    return (
      <ValueForm
        title={title}
        place={placeQuery.data}
        criteria={criteriaQuery.data}
        initialCriterionId={criterionId ?? null}
      />
    );
  }

  const error = placeQuery.error ?? criteriaQuery.error;
  return (
    <Screen title={title}>
      <ScrollContent>
        {error ? (
          <ErrorState
            error={error}
            onRetry={() => Promise.all([placeQuery.refetch(), criteriaQuery.refetch()])}
          />
        ) : (
          <ListSkeleton />
        )}
      </ScrollContent>
    </Screen>
  );
}
