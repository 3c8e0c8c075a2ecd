import type {Target} from '@/api/targets';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSavedState} from '@/hooks/useSavedState';
import {OFFLINE_MESSAGE} from '@/offline/useRequireOnline';
import {useRequireMember} from '@/session/useRequireMember';

import {IconButton} from './IconButton';

interface SaveButtonProps extends Target {
  /** Tells the buttons of a list apart for screen readers. */
  targetName?: string;
}

export function SaveButton({targetType, targetId, targetName}: SaveButtonProps) {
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
