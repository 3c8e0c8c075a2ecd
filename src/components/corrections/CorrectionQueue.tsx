import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createPendingCorrectionsQuery} from '@/api/correctionQueries';

import {QueueList} from '../moderation/QueueList';
import {PendingCorrectionCard} from './PendingCorrectionCard';

export function CorrectionQueue() {
  const query = useInfiniteQuery(createPendingCorrectionsQuery(useApiClient()));
  return (
    <QueueList
      query={query}
      renderCard={item => <PendingCorrectionCard correction={item} />}
      emptyTitle="No suggestions are waiting"
    />
  );
}
