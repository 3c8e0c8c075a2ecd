import {useQuery} from '@tanstack/react-query';
import {type ComponentType, useState} from 'react';

import {useApiClient} from '@/api/apiClient';
import type {ModerationCounts} from '@/api/generated';
import {createModerationCountsQuery} from '@/api/moderationQueries';
import {EmptyState} from '@/components/EmptyState';
import {ListSkeleton} from '@/components/ListSkeleton';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInPrompt} from '@/components/SignInPrompt';
import {CorrectionQueue} from '@/components/corrections/CorrectionQueue';
import {useSession} from '@/session/useSession';

import {EventQueue} from './EventQueue';
import {QueueSwitcher} from './QueueSwitcher';
import {ReviewQueue} from './ReviewQueue';

type QueueName = keyof ModerationCounts;

const QUEUES: Record<QueueName, {label: string; Queue: ComponentType}> = {
  events: {label: 'Events', Queue: EventQueue},
  reviews: {label: 'Reviews', Queue: ReviewQueue},
  corrections: {label: 'Suggestions', Queue: CorrectionQueue},
};

export function ModerationScreen() {
  const {isMember, isModerator, isRestoring} = useSession();
  const [queueName, setQueueName] = useState<QueueName>('events');
  const {data: counts} = useQuery({
    ...createModerationCountsQuery(useApiClient()),
    enabled: isModerator,
  });

  if (!isModerator) {
    return (
      <Screen title="Moderation">
        <ScrollContent>
          {isRestoring && <ListSkeleton />}
          {isMember && <EmptyState illustration="wavingHand" title="This is for moderators only" />}
          {!isMember && !isRestoring && <SignInPrompt title="Sign in to moderate" />}
        </ScrollContent>
      </Screen>
    );
  }

  const {Queue} = QUEUES[queueName];
  const options = (Object.keys(QUEUES) as QueueName[]).map(name => ({
    value: name,
    label: counts ? `${QUEUES[name].label} (${counts[name]})` : QUEUES[name].label,
  }));
  return (
    <Screen title="Moderation">
      <QueueSwitcher options={options} value={queueName} onChange={setQueueName} />
      <Queue />
    </Screen>
  );
}
