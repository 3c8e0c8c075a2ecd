import {FormProvider, useForm} from 'react-hook-form';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {useIsOnline} from '@/hooks/useIsOnline';
import {LeaveDraftGuard} from '@/modals/LeaveDraftGuard';

import {EventFields} from './EventFields';
import {SentForReview} from './SentForReview';
import type {EventFormValues} from './formValues';
import {useEventSubmission} from './useEventSubmission';

interface EventFormProps {
  title: string;
  initialValues: EventFormValues;
  editEventId?: string;
}

export function EventForm({title, initialValues, editEventId}: EventFormProps) {
  const isOnline = useIsOnline();
  const form = useForm({defaultValues: initialValues});
  const {isDirty} = form.formState;
  const {submitForm, isSending, isSent, errorMessage} = useEventSubmission(form, editEventId);

  if (isSent) {
    return <SentForReview />;
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <OfflineBanner />
          {errorMessage && isOnline && <Notice tone="negative" message={errorMessage} />}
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
