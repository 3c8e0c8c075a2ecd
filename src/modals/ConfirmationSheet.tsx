import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';

import {BottomSheet} from './BottomSheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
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
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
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
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }>
      <Text>{message}</Text>
      {errorMessage && <Notice tone="negative" message={errorMessage} className="mt-4" />}
    </BottomSheet>
  );
}
