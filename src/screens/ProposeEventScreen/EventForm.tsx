import {StackActions, useNavigation} from '@react-navigation/native';
import {FormProvider, useForm} from 'react-hook-form';

import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SentForReview} from '@/components/SentForReview';
import {InvalidFieldsSummary} from '@/components/form/InvalidFieldsSummary';
import {SubmitError} from '@/components/form/SubmitError';
import {useIsOnline} from '@/hooks/useIsOnline';
import {LeaveDraftGuard} from '@/modals/LeaveDraftGuard';

import {EventFields} from './EventFields';
import type {EventFormValues} from './formValues';
import {useEventSubmission} from './useEventSubmission';

interface EventFormProps {
  title: string;
  initialValues: EventFormValues;
  editEventId?: string;
}

export function EventForm({title, initialValues, editEventId}: EventFormProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({defaultValues: initialValues});
  const {isDirty} = form.formState;
  const {submitForm, errorSummary, isSending, isSent, formError} = useEventSubmission(
    form,
    editEventId,
  );

  if (isSent) {
    return (
      <SentForReview
        message="We will e-mail you when a moderator has decided. You can edit it until then."
        action={{
          label: 'My proposed events',
          onPress: () => navigation.dispatch(StackActions.popTo('MyEvents')),
        }}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <SubmitError error={formError} />
          <InvalidFieldsSummary message={errorSummary} />
          <Button
            label="Send for review"
            isDisabled={!isOnline}
            isLoading={isSending}
            onPress={submitForm}
          />
        </>
      }>
      <ScrollContent>
        <FormProvider {...form}>
          <EventFields />
        </FormProvider>
      </ScrollContent>
      <LeaveDraftGuard hasDraft={isDirty} />
    </Screen>
  );
}
