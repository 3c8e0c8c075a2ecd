import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createMyEventsQuery} from '@/api/eventQueries';
import {EmptyState} from '@/components/EmptyState';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInPrompt} from '@/components/SignInPrompt';
import {ProposeEventButton} from '@/components/events/ProposeEventButton';
import {useOpenProposalForm} from '@/components/events/useOpenProposalForm';
import {useSession} from '@/session/useSession';

import {MyEventRow} from './MyEventRow';

export function MyEventsScreen() {
  const {isMember, isRestoring, userId} = useSession();
  const openProposalForm = useOpenProposalForm();
  const query = useInfiniteQuery(createMyEventsQuery(useApiClient(), userId));

  return (
    <Screen title="My proposed events" actions={<ProposeEventButton isIconOnly />}>
      {isMember || isRestoring ? (
        <PagedList
          query={query}
          ListHeaderComponent={
            query.data && <OfflineBanner fetchedAt={query.dataUpdatedAt} className="mx-5" />
          }
          renderItem={({item}) => <MyEventRow event={item} />}
          errorTitle="Your events didn’t load"
          emptyState={
            <EmptyState
              illustration="partyPopper"
              title="No proposed events yet"
              message="Know of a relaxed performance, a signed tour or a step-free festival? Tell others about it."
              action={{label: 'Propose an event', onPress: () => openProposalForm()}}
            />
          }
        />
      ) : (
        <ScrollContent>
          <SignInPrompt title="Sign in to see your events" />
        </ScrollContent>
      )}
    </Screen>
  );
}
