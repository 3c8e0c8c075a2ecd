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
import {LeaveDraftGuard} from '@/modals/LeaveDraftGuard';

import {Button} from '../Button';
import {Screen} from '../Screen';
import {ScrollContent} from '../ScrollContent';
import {SentForReview} from '../SentForReview';
import {InvalidFieldsSummary} from '../form/InvalidFieldsSummary';
import {SubmitError} from '../form/SubmitError';

interface SuggestionFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSend: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

function summarizeErrors(errors: FieldErrors): string | null {
  const messages = Object.values(errors).map(error => error?.message);
  if (messages.length > 1) {
    return `Check the ${messages.length} marked answers.`;
  }
  return messages.length === 1 ? String(messages[0]) : null;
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
  const {errors, isDirty} = form.formState;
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
          <InvalidFieldsSummary message={summarizeErrors(errors)} />
          <Button
            label="Send for review"
            isDisabled={!isOnline}
            isLoading={submission.isPending}
            onPress={form.handleSubmit(values => submission.mutate(values))}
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
