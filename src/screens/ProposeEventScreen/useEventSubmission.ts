import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import {useApiClient} from '@/api/apiClient';
import {getErrorBody} from '@/api/errors';
import {EVENTS_KEY} from '@/api/eventQueries';
import {proposeEvent, updateEvent} from '@/api/generated';
import {useToast} from '@/hooks/useToast';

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

/** Validates and sends the form. Every attempt has the same key, so retries create one event. */
export function useEventSubmission(form: UseFormReturn<EventFormValues>, editEventId?: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [submissionKey] = useState(createSubmissionKey);

  // The first invalid field can be off screen.
  function reportInvalidFields(fields: {label: string}[]) {
    const [firstLabel, ...otherLabels] = fields.map(({label}) => label);
    const suffix = otherLabels.length > 0 ? ` and ${otherLabels.length} more` : '';
    showToast(`Not sent. Check “${firstLabel}”${suffix}.`);
  }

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
      const fields = findInvalidFields(error);
      fields.forEach(({name, message}) => form.setError(name, {message}, {shouldFocus: true}));
      if (fields.length > 0) {
        reportInvalidFields(fields);
      }
    },
  });

  const {error} = mutation;
  return {
    submitForm: form.handleSubmit(
      values => mutation.mutate(values),
      errors => reportInvalidFields(FORM_FIELDS.filter(({name}) => name in errors)),
    ),
    isSending: mutation.isPending,
    isSent: mutation.isSuccess,
    /** A failure that belongs to no field. */
    formError: findInvalidFields(error).length === 0 ? error : null,
  };
}
