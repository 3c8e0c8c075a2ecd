import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createReportedReviewsQuery} from '@/api/moderationQueries';
import {QueueList} from '@/components/moderation/QueueList';

import {ReportedReviewCard} from './ReportedReviewCard';

export function ReviewQueue() {
  const query = useInfiniteQuery(createReportedReviewsQuery(useApiClient()));
  return (
    <QueueList
      query={query}
      renderCard={item => <ReportedReviewCard review={item} />}
      emptyTitle="No reviews are waiting"
    />
  );
}
