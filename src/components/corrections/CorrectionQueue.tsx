import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createPendingCorrectionsQuery} from '@/api/correctionQueries';

import {PagedList} from '../PagedList';
import {SectionBand} from '../SectionBand';
import {QueueEmptyState} from '../moderation/QueueEmptyState';
import {PendingCorrectionCard} from './PendingCorrectionCard';

export function CorrectionQueue() {
  const query = useInfiniteQuery(createPendingCorrectionsQuery(useApiClient()));
  return (
    <PagedList
      query={query}
      renderItem={({item}) => <PendingCorrectionCard correction={item} />}
      ItemSeparatorComponent={SectionBand}
      errorTitle="The queue didn’t load"
      emptyState={<QueueEmptyState title="No suggestions are waiting" />}
    />
  );
}
