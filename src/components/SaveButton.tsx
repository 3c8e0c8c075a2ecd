import type {NamedTarget} from '@/api/targets';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSavedState} from '@/hooks/useSavedState';
import {OFFLINE_MESSAGE} from '@/offline/useRequireOnline';
import {useRequireMember} from '@/session/useRequireMember';

import {IconButton} from './IconButton';

/** `targetName` tells the buttons of a list apart for screen readers. */
export function SaveButton({targetType, targetId, targetName}: NamedTarget) {
  const {isSaved, setIsSaved} = useSavedState({targetType, targetId});
  const requireMember = useRequireMember();
  const isOnline = useIsOnline();
  const name = targetName ?? targetType;

  // Offline it stays pressable, since an icon has no other way to say why it does nothing.
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'link' : 'heading'}
      label={isSaved ? `Remove ${name} from Saved` : `Save ${name}`}
      accessibilityHint={isOnline ? undefined : OFFLINE_MESSAGE}
      className={isOnline ? undefined : 'opacity-40'}
      onPress={() => requireMember(() => setIsSaved(!isSaved))}
    />
  );
}
