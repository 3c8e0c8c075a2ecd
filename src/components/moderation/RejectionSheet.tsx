import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {useIsOnline} from '@/hooks/useIsOnline';
import {BottomSheet} from '@/modals/BottomSheet';
import {buildLengthRule} from '@/utils/buildLengthRule';

import {Button} from '../Button';
import {Chip} from '../Chip';
import {Text} from '../Text';
import {SubmitError} from '../form/SubmitError';
import {TextField} from '../form/TextField';

const MAX_REASON_LENGTH = 500;
const REASON_RULES = buildLengthRule(1, MAX_REASON_LENGTH, 'Give a reason.');

interface RejectionSheetProps {
  isOpen: boolean;
  subject: string;
  commonReasons: readonly string[];
  isLoading: boolean;
  error: unknown;
  onReject: (reason: string) => void;
  onClose: () => void;
}

export function RejectionSheet({
  isOpen,
  subject,
  commonReasons,
  isLoading,
  error,
  onReject,
  onClose,
}: RejectionSheetProps) {
  const isOnline = useIsOnline();
  const {control, handleSubmit, setValue} = useForm({defaultValues: {reason: ''}});
  return (
    <BottomSheet
      isOpen={isOpen}
      title="Reject"
      onClose={onClose}
      footer={
        <>
          <SubmitError error={error} />
          <Button
            label="Reject"
            accessibleLabel="Reject with this reason"
            variant="danger"
            isDisabled={!isOnline}
            isLoading={isLoading}
            onPress={handleSubmit(({reason}) => onReject(reason.trim()))}
          />
        </>
      }>
      <View className="gap-4">
        <Text color="secondary">{subject}</Text>
        <TextField
          control={control}
          name="reason"
          rules={REASON_RULES}
          label="Reason"
          hint="The member who wrote it will see this."
          multiline
          style={{minHeight: 88}}
        />
        <View className="flex-row flex-wrap gap-2">
          {commonReasons.map(reason => (
            <Chip
              key={reason}
              label={reason}
              accessibleLabel={`Use the reason: ${reason}`}
              onPress={() => setValue('reason', reason, {shouldValidate: true})}
            />
          ))}
        </View>
      </View>
    </BottomSheet>
  );
}
