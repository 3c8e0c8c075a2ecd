import {useForm} from 'react-hook-form';

import {useIsOnline} from '@/hooks/useIsOnline';
import {LeaveDraftGuard} from '@/modals/LeaveDraftGuard';
import {useProfile} from '@/session/useSession';
import {useUpdateProfile} from '@/session/useUpdateProfile';
import {buildLengthRule} from '@/utils/buildLengthRule';

import {Button} from '../Button';
import {SubmitError} from '../form/SubmitError';
import {TextField} from '../form/TextField';
import {AccountStep} from './AccountStep';

const NAME_RULE = buildLengthRule(2, 40, 'Use at least 2 characters.');

interface DisplayNameStepProps {
  submitLabel: string;
  /** The step is a screen of its own: it asks before discarding a change, and closes once saved. */
  isStandalone?: boolean;
  onSaved: () => void;
}

export function DisplayNameStep({submitLabel, isStandalone, onSaved}: DisplayNameStepProps) {
  const displayName = useProfile()?.displayName ?? '';
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  const {control, formState, handleSubmit} = useForm({defaultValues: {displayName}});
  const submitName = handleSubmit(values => update.mutate(values, {onSuccess: onSaved}));

  return (
    <AccountStep
      illustration="wavingHand"
      title="What should we call you?"
      message="Everyone can see this name beside your reviews. A first name or a nickname is fine."
      footer={
        <Button
          label={submitLabel}
          isDisabled={!isOnline}
          isLoading={update.isPending}
          onPress={submitName}
        />
      }>
      <TextField
        control={control}
        name="displayName"
        rules={NAME_RULE}
        label="Display name"
        characterLimit={40}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <SubmitError error={update.error} />
      {isStandalone && (
        <LeaveDraftGuard hasDraft={formState.isDirty} isFinished={update.isSuccess} />
      )}
    </AccountStep>
  );
}
