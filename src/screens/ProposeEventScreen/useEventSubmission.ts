import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import type {FieldErrors, UseFormReturn} from 'react-hook-form';

import {useApiClient} from '@/api/apiClient';
import {getErrorBody} from '@/api/errors';
import {EVENTS_KEY} from '@/api/eventQueries';
import {proposeEvent, updateEvent} from '@/api/generated';

import {type EventFormValues, FORM_FIELDS, convertToContent} from './formValues';

/** Unique among one member's submissions, which is all that the server needs. */
function createSubmissionKey(): string {
  return `${Date.now()}-${Math.random()}`;
}

function findInvalidFields(error: unknown) {
  const messagesByApiName = getErrorBody(error)?.fields ?? {};
  return FORM_FIELDS.flatMap(field => {
    const message = messagesByApiName[field.apiName];
    return message ? [{...field, message}] : [];
  });
}

function summarizeErrors(errors: FieldErrors): string | null {
  const [firstField, ...otherFields] = FORM_FIELDS.filter(({name}) => name in errors);
  const suffix = otherFields.length > 0 ? ` and ${otherFields.length} more` : '';
  return firstField ? `Check “${firstField.label}”${suffix}.` : null;
}

/** Validates and sends the form. Every attempt has the same key, so retries create one event. */
export function useEventSubmission(form: UseFormReturn<EventFormValues>, editEventId?: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [submissionKey] = useState(createSubmissionKey);

  const mutation = useMutation({
    mutationFn: (values: EventFormValues) => {
      const content = convertToContent(values);
      return editEventId
        ? updateEvent({client, path: {event_id: editEventId}, body: content})
        : proposeEvent({client, body: {...content, submissionKey}});
    },
    onSuccess: () => {
      void queryClient.invalidateQueries({queryKey: EVENTS_KEY});
    },
    onError: error => {
      findInvalidFields(error).forEach(({name, message}) =>
        form.setError(name, {message}, {shouldFocus: true}),
      );
    },
  });

  const {error} = mutation;
  return {
    submitForm: form.handleSubmit(values => mutation.mutate(values)),
    errorSummary: summarizeErrors(form.formState.errors),
    isSending: mutation.isPending,
    isSent: mutation.isSuccess,
    /** A failure that belongs to no field. */
    formError: findInvalidFields(error).length === 0 ? error : null,
  };
}
