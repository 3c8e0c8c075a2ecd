import {useNavigation} from '@react-navigation/native';

import type {NamedTarget} from '@/api/targets';
import {useIsOnline} from '@/hooks/useIsOnline';
import {OFFLINE_MESSAGE} from '@/offline/useRequireOnline';
import {useRequireMember} from '@/session/useRequireMember';

import {Button, type ButtonProps} from '../Button';

type WriteReviewButtonProps = NamedTarget &
  Partial<Pick<ButtonProps, 'label' | 'size' | 'variant'>>;

/** Opens the editor, with the member's existing review if there is one. */
export function WriteReviewButton({
  targetType,
  targetId,
  targetName,
  ...buttonProps
}: WriteReviewButtonProps) {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const isOnline = useIsOnline();
  const openEditor = () => navigation.navigate('ReviewEditor', {targetType, targetId, targetName});

  return (
    <Button
      label="Write review"
      icon="pencil-outline"
      variant="secondary"
      isDisabled={!isOnline}
      hint={isOnline ? undefined : OFFLINE_MESSAGE}
      onPress={() => requireMember(openEditor)}
      {...buttonProps}
    />
  );
}
