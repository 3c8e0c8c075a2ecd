import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {useApiClient} from '@/api/apiClient';
import {createOwnReviewQuery} from '@/api/reviewQueries';
import {ErrorState} from '@/components/ErrorState';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInPrompt} from '@/components/SignInPrompt';
import type {RootScreenProps} from '@/navigation/routes';
import {useSession} from '@/session/useSession';

import {ReviewForm} from './ReviewForm';
import {ReviewFormSkeleton} from './ReviewFormSkeleton';

export function ReviewEditorScreen({route: {params: target}}: RootScreenProps<'ReviewEditor'>) {
  const {userId, isMember} = useSession();
  const query = useQuery(createOwnReviewQuery(useApiClient(), userId, target));
  // Once open, the form stays mounted: a refetch or an expired session must not drop the draft.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!isFormOpen && query.isSuccess && !query.isFetching) {
    setIsFormOpen(true);
  }

  if (isFormOpen) {
    return <ReviewForm target={target} existingReview={query.data ?? null} />;
  }
  return (
    <Screen title="Your review" isModal>
      <ScrollContent>
        {!isMember && <SignInPrompt title="Sign in to write a review" />}
        {isMember && query.isError && (
          <ErrorState title="The form didn’t load" error={query.error} onRetry={query.refetch} />
        )}
        {isMember && !query.isError && <ReviewFormSkeleton />}
      </ScrollContent>
    </Screen>
  );
}
