import {useForm} from 'react-hook-form';

import {useApiClient} from '@/api/apiClient';
import {reportClosure} from '@/api/generated';
import {Notice} from '@/components/Notice';
import {NoteField} from '@/components/corrections/NoteField';
import {SuggestionForm} from '@/components/corrections/SuggestionForm';
import {FormSection} from '@/components/form/FormSection';
import type {RootScreenProps} from '@/navigation/routes';

export function ReportClosureScreen({route}: RootScreenProps<'ReportClosure'>) {
  const client = useApiClient();
  const form = useForm({defaultValues: {note: ''}});
  const {placeId, placeName} = route.params;

  return (
    <SuggestionForm
      title="Report closure"
      form={form}
      onSend={({note}) => reportClosure({client, body: {placeId, note}})}>
      <FormSection title={`Has ${placeName} closed for good?`}>
        <Notice
          tone="neutral"
          message="If a moderator confirms it, the place leaves search. Don’t report a place that is only shut for today or for a holiday."
        />
        <NoteField
          label="How do you know?"
          hint="Only moderators read this."
          placeholder="For example: the shop is empty"
        />
      </FormSection>
    </SuggestionForm>
  );
}
