import {useInfiniteQuery} from '@tanstack/react-query';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {createReviewsQuery} from '@/api/reviewQueries';
import type {NamedTarget} from '@/api/targets';
import {useIsOnline} from '@/hooks/useIsOnline';

import {Notice} from '../Notice';
import {SectionHeader} from '../SectionHeader';
import {Skeleton} from '../Skeleton';
import {ReviewsPreview} from './ReviewsPreview';

interface ReviewsSectionProps extends NamedTarget {
  /** Invites no first review, as for a place that has closed. */
  isReadOnly?: boolean;
}

/** A section of a place's or an event's page, with the screen gutter. */
export function ReviewsSection({isReadOnly, ...target}: ReviewsSectionProps) {
  const isOnline = useIsOnline();
  const {data, isError, refetch} = useInfiniteQuery(createReviewsQuery(useApiClient(), target));
  const firstPage = data?.pages[0];

  function renderContent() {
    if (firstPage) {
      return <ReviewsPreview target={target} page={firstPage} isReadOnly={isReadOnly} />;
    }
    if (!isOnline) {
      return (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message="Reviews will load when you are back online."
        />
      );
    }
    if (isError) {
      return (
        <Notice
          tone="negative"
          message="The reviews didn’t load."
          action={{label: 'Load reviews again', onPress: () => refetch()}}
        />
      );
    }
    return (
      <Skeleton label="Loading reviews">
        <View className="h-44 rounded-xl bg-neutral-tint" />
      </Skeleton>
    );
  }

  return (
    <View className="gap-2 px-5 py-4">
      <SectionHeader title="Reviews" />
      {renderContent()}
    </View>
  );
}
