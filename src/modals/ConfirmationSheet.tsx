import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Text} from '@/components/Text';
import {useIsOnline} from '@/hooks/useIsOnline';

import {BottomSheet} from './BottomSheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Offline, the sheet says so and cannot be confirmed. */
  requiresConnection?: boolean;
  /** Why the confirmed action failed. */
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  requiresConnection = false,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  const isOnline = useIsOnline();
  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={requiresConnection && !isOnline}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }>
      {requiresConnection && <OfflineBanner className="mb-4" />}
      <Text>{message}</Text>
      {errorMessage && <Notice tone="negative" message={errorMessage} className="mt-4" />}
    </BottomSheet>
  );
}
