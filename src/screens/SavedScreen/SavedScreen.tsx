import {useState} from 'react';

import type {TargetType} from '@/api/generated';
import {ListSkeleton} from '@/components/ListSkeleton';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInPrompt} from '@/components/SignInPrompt';
import {Tabs} from '@/components/Tabs';
import {useSession} from '@/session/useSession';

import {SavedList} from './SavedList';

const TABS = [
  {value: 'place', label: 'Places'},
  {value: 'event', label: 'Events'},
] as const;

export function SavedScreen() {
  const {isMember, isRestoring} = useSession();
  const [targetType, setTargetType] = useState<TargetType>('place');

  return (
    <Screen title="Saved" width="page">
      {isMember ? (
        <>
          <Tabs tabs={TABS} value={targetType} onChange={setTargetType} />
          <SavedList targetType={targetType} />
        </>
      ) : (
        <ScrollContent>
          {isRestoring ? (
            <ListSkeleton />
          ) : (
            <SignInPrompt
              illustration="bookmark"
              title="Keep your places with you"
              message="Sign in to save places and events. They open even when you have no signal."
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
