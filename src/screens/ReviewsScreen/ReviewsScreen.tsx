import {useInfiniteQuery} from '@tanstack/react-query';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {createReviewsQuery} from '@/api/reviewQueries';
import {EmptyState} from '@/components/EmptyState';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {RatingSummary} from '@/components/reviews/RatingSummary';
import {ReviewCard} from '@/components/reviews/ReviewCard';
import {WriteReviewButton} from '@/components/reviews/WriteReviewButton';
import type {RootScreenProps} from '@/navigation/routes';

export function ReviewsScreen({route: {params: target}}: RootScreenProps<'Reviews'>) {
  const query = useInfiniteQuery(createReviewsQuery(useApiClient(), target));
  const summary = query.data?.pages[0]?.summary;

  return (
    <Screen title="Reviews" footer={<WriteReviewButton {...target} variant="primary" />}>
      <PagedList
        query={query}
        renderItem={({item}) => (
          <View className="px-5">
            <ReviewCard review={item} />
          </View>
        )}
        ListHeaderComponent={
          summary && (
            <View className="gap-3 px-5 pt-1">
              <OfflineBanner fetchedAt={query.dataUpdatedAt} />
              {target.targetName && <Text variant="title">{target.targetName}</Text>}
              <RatingSummary summary={summary} />
            </View>
          )
        }
        errorTitle="The reviews didn’t load"
        emptyState={
          <EmptyState
            illustration="speechBalloon"
            title="No reviews yet"
            message="Write the first one."
          />
        }
      />
    </Screen>
  );
}
