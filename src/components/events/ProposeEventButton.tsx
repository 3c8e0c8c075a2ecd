import {useIsOnline} from '@/hooks/useIsOnline';
import {useLayout} from '@/hooks/useLayout';
import {OFFLINE_MESSAGE} from '@/offline/useRequireOnline';

import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {useOpenProposalForm} from './useOpenProposalForm';

const LABEL = 'Propose an event';

/** A header action. Offline it stays pressable, so that it can say why it does nothing. */
export function ProposeEventButton({isIconOnly = false}: {isIconOnly?: boolean}) {
  const openProposalForm = useOpenProposalForm();
  const isOnline = useIsOnline();
  const {isCramped} = useLayout();
  const hint = isOnline ? undefined : OFFLINE_MESSAGE;
  const sharedProps = {
    icon: 'plus',
    className: isOnline ? undefined : 'opacity-40',
    onPress: () => openProposalForm(),
  } as const;
  return isIconOnly || isCramped ? (
    <IconButton label={LABEL} accessibilityHint={hint} color="link" {...sharedProps} />
  ) : (
    <Button label={LABEL} hint={hint} variant="text" size="compact" {...sharedProps} />
  );
}
