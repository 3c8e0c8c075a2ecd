import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createMyReviewsQuery} from '@/api/reviewQueries';
import {EmptyState} from '@/components/EmptyState';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInPrompt} from '@/components/SignInPrompt';
import type {RootScreenProps} from '@/navigation/routes';
import {useSession} from '@/session/useSession';

import {MyReviewRow} from './MyReviewRow';

export function MyReviewsScreen({navigation}: RootScreenProps<'MyReviews'>) {
  const {userId, isMember} = useSession();
  const query = useInfiniteQuery(createMyReviewsQuery(useApiClient(), userId));

  return (
    <Screen title="My reviews">
      {isMember ? (
        <PagedList
          query={query}
          renderItem={({item}) => <MyReviewRow review={item} />}
          ListHeaderComponent={
            query.data && <OfflineBanner fetchedAt={query.dataUpdatedAt} className="mx-5" />
          }
          errorTitle="Your reviews didn’t load"
          emptyState={
            <EmptyState
              illustration="speechBalloon"
              title="No reviews yet"
              message="After a visit, tell others what the access was really like."
              action={{
                label: 'Find a place',
                onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
              }}
            />
          }
        />
      ) : (
        <ScrollContent>
          <SignInPrompt title="Sign in to see your reviews" />
        </ScrollContent>
      )}
    </Screen>
  );
}
