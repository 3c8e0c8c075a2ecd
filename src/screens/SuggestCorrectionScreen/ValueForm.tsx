import {useController, useForm} from 'react-hook-form';

import {useApiClient} from '@/api/apiClient';
import {
  type CriterionSummary,
  type CriterionValue,
  type PlaceDetail,
  suggestValue,
} from '@/api/generated';
import {ChipGroup} from '@/components/ChipGroup';
import {SectionBand} from '@/components/SectionBand';
import {FactSummary} from '@/components/corrections/FactSummary';
import {NoteField} from '@/components/corrections/NoteField';
import {SuggestionForm} from '@/components/corrections/SuggestionForm';
import {Field} from '@/components/form/Field';
import {FormSection} from '@/components/form/FormSection';
import {VALUE_BADGES} from '@/components/needs/ValueBadge';

import {CriterionPicker} from './CriterionPicker';

const VALUE_OPTIONS = (['yes', 'no', 'unknown'] as const).map(value => ({
  value,
  label: VALUE_BADGES[value].label,
}));

interface ValueFormValues {
  criterionId: string | null;
  value: CriterionValue | null;
  note: string;
}

interface ValueFormProps {
  title: string;
  place: Pick<PlaceDetail, 'id' | 'name' | 'address' | 'criteria'>;
  criteria: CriterionSummary[];
  initialCriterionId: string | null;
}

export function ValueForm({title, place, criteria, initialCriterionId}: ValueFormProps) {
  const client = useApiClient();
  const form = useForm<ValueFormValues>({
    defaultValues: {criterionId: initialCriterionId, value: null, note: ''},
  });
  const {control} = form;
  const need = useController({control, name: 'criterionId', rules: {required: 'Choose a need.'}});
  const answer = useController({control, name: 'value', rules: {required: 'Choose an answer.'}});
  const criterion = criteria.find(({id}) => id === need.field.value);
  const fact = place.criteria.find(({criterionId}) => criterionId === need.field.value);

  function sendSuggestion({criterionId, value, note}: ValueFormValues) {
    if (criterionId === null || value === null) {
      throw new Error('criterionId and value are required fields');
    }
    return suggestValue({client, body: {placeId: place.id, criterionId, value, note}});
  }

  return (
    <SuggestionForm title={title} form={form} onSend={sendSuggestion}>
      <FormSection title={place.name} hint={place.address ?? undefined}>
        <CriterionPicker
          criteria={criteria}
          value={criterion}
          error={need.fieldState.error?.message}
          onChange={need.field.onChange}
        />
        {fact && <FactSummary label="Shown now" value={fact.value} note={fact.note} />}
      </FormSection>
      <SectionBand />
      <FormSection
        title="What did you find?"
        hint={criterion && `Yes means: ${criterion.description}`}>
        <Field
          label="Your answer"
          hint="If it is only partly true, choose Unknown and explain."
          error={answer.fieldState.error?.message}>
          <ChipGroup
            label="Your answer"
            options={VALUE_OPTIONS}
            value={answer.field.value}
            onChange={value => {
              answer.field.onChange(value);
              form.clearErrors('note');
            }}
            isStretched
          />
        </Field>
        <NoteField
          label="Note"
          hint="If approved, it appears on the place’s page, without your name."
          placeholder="For example: one step at the door"
          isRequired={answer.field.value === 'unknown'}
        />
      </FormSection>
    </SuggestionForm>
  );
}
