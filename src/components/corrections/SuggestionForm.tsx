import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {
  type FieldErrors,
  type FieldValues,
  FormProvider,
  type UseFormReturn,
} from 'react-hook-form';

import {MY_CORRECTIONS_KEY} from '@/api/correctionQueries';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';
import {LeaveDraftGuard} from '@/modals/LeaveDraftGuard';

import {Button} from '../Button';
import {Screen} from '../Screen';
import {ScrollContent} from '../ScrollContent';
import {SentForReview} from '../SentForReview';
import {SubmitError} from '../form/SubmitError';

interface SuggestionFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSend: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** For a toast, since an invalid field can be off screen. */
function summarizeErrors(errors: FieldErrors): string {
  const messages = Object.values(errors).map(error => error?.message);
  return messages.length === 1
    ? String(messages[0])
    : `Check the ${messages.length} marked answers.`;
}

/** The screen around any suggestion's fields: sending, failure, offline and the thank-you. */
export function SuggestionForm<Values extends FieldValues>({
  title,
  form,
  onSend,
  children,
}: SuggestionFormProps<Values>) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const {isDirty} = form.formState;
  const submission = useMutation({
    mutationFn: onSend,
    onSuccess: () => {
      void queryClient.invalidateQueries({queryKey: MY_CORRECTIONS_KEY});
    },
  });

  if (submission.isSuccess) {
    return (
      <SentForReview
        message="Thank you. A moderator will check it, and you will see their answer in My suggestions."
        action={{
          label: 'My suggestions',
          onPress: () => navigation.dispatch(StackActions.popTo('MyCorrections')),
        }}
      />
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <SubmitError error={submission.error} />
          <Button
            label="Send for review"
            isDisabled={!isOnline}
            isLoading={submission.isPending}
            onPress={form.handleSubmit(
              values => submission.mutate(values),
              errors => showToast(`Not sent. ${summarizeErrors(errors)}`),
            )}
          />
        </>
      }>
      <ScrollContent>
        <FormProvider {...form}>{children}</FormProvider>
      </ScrollContent>
      <LeaveDraftGuard hasDraft={isDirty} />
    </Screen>
  );
}
