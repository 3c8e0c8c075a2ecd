import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {AccountStep} from '@/components/account/AccountStep';
import {SubmitError} from '@/components/form/SubmitError';
import {NeedTags} from '@/components/needs/NeedTags';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useUpdateProfile} from '@/session/useUpdateProfile';

interface SaveNeedsStepProps {
  savedIds: string[];
  /** The needs that were chosen before signing in, and that the profile lacks. */
  newIds: string[];
  onFinished: () => void;
}

export function SaveNeedsStep({savedIds, newIds, onFinished}: SaveNeedsStepProps) {
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  const criteriaIds = [...savedIds, ...newIds];

  return (
    <AccountStep
      illustration="sunflower"
      title="Save these needs to your profile?"
      message="Waywell will use them in every search. Only you can see them."
      footer={
        <ButtonRow>
          <Button label="Not now" variant="secondary" onPress={onFinished} />
          <Button
            label="Save my needs"
            isDisabled={!isOnline}
            isLoading={update.isPending}
            onPress={() => update.mutate({criteriaIds}, {onSuccess: onFinished})}
          />
        </ButtonRow>
      }>
      <NeedTags criteriaIds={newIds} />
      <SubmitError error={update.error} />
    </AccountStep>
  );
}
