import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createMyCorrectionsQuery} from '@/api/correctionQueries';
import {EmptyState} from '@/components/EmptyState';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInPrompt} from '@/components/SignInPrompt';
import {useOpenPlaceSuggestion} from '@/components/corrections/useOpenPlaceSuggestion';
import {useSession} from '@/session/useSession';

import {MyCorrectionRow} from './MyCorrectionRow';

const TITLE = 'My suggestions';

export function MyCorrectionsScreen() {
  const {isMember, isRestoring, userId} = useSession();
  const openPlaceSuggestion = useOpenPlaceSuggestion();
  const query = useInfiniteQuery(createMyCorrectionsQuery(useApiClient(), userId));

  if (!isMember && !isRestoring) {
    return (
      <Screen title={TITLE}>
        <ScrollContent>
          <SignInPrompt title="Sign in to see your suggestions" />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen title={TITLE}>
      <PagedList
        query={query}
        renderItem={({item}) => <MyCorrectionRow correction={item} />}
        ListHeaderComponent={
          query.data && <OfflineBanner fetchedAt={query.dataUpdatedAt} className="mx-5" />
        }
        errorTitle="Your suggestions didn’t load"
        emptyState={
          <EmptyState
            illustration="pin"
            title="No suggestions yet"
            message="Found something wrong? Open the place and choose Suggest a correction. You can also add a place that we don’t list."
            action={{label: 'Suggest a missing place', onPress: () => openPlaceSuggestion()}}
          />
        }
      />
    </Screen>
  );
}
