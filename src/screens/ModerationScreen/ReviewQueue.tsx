import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createReportedReviewsQuery} from '@/api/moderationQueries';
import {PagedList} from '@/components/PagedList';
import {SectionBand} from '@/components/SectionBand';
import {QueueEmptyState} from '@/components/moderation/QueueEmptyState';

import {ReportedReviewCard} from './ReportedReviewCard';

export function ReviewQueue() {
  const query = useInfiniteQuery(createReportedReviewsQuery(useApiClient()));
  return (
    <PagedList
      query={query}
      renderItem={({item}) => <ReportedReviewCard review={item} />}
      ItemSeparatorComponent={SectionBand}
      errorTitle="The queue didn’t load"
      emptyState={<QueueEmptyState title="No reviews are reported" />}
    />
  );
}
