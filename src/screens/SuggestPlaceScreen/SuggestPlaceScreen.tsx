import {useController, useForm} from 'react-hook-form';

import {useApiClient} from '@/api/apiClient';
import {suggestPlace} from '@/api/generated';
import {ChipGroup} from '@/components/ChipGroup';
import {SectionBand} from '@/components/SectionBand';
import {NoteField} from '@/components/corrections/NoteField';
import {SuggestionForm} from '@/components/corrections/SuggestionForm';
import {Field} from '@/components/form/Field';
import {FormSection} from '@/components/form/FormSection';
import {TextField} from '@/components/form/TextField';
import {useSearchOrigin} from '@/hooks/useSearchOrigin';
import type {RootScreenProps} from '@/navigation/routes';
import {buildLengthRule} from '@/utils/buildLengthRule';
import {CATEGORY_OPTIONS} from '@/utils/categories';

import {LocationSection} from './LocationSection';
import {type PlaceFormValues, convertToSuggestion} from './placeFormValues';

const NAME_RULES = buildLengthRule(2, 120, 'Type the place’s name.');

export function SuggestPlaceScreen({route}: RootScreenProps<'SuggestPlace'>) {
  const client = useApiClient();
  const {origin} = useSearchOrigin();
  const form = useForm<PlaceFormValues>({
    defaultValues: {
      name: route.params?.name ?? '',
      category: null,
      position: null,
      address: '',
      city: origin?.city ?? null,
      note: '',
    },
  });
  const category = useController({
    control: form.control,
    name: 'category',
    rules: {required: 'Choose a category.'},
  });

  return (
    <SuggestionForm
      title="Suggest a place"
      form={form}
      onSend={values => suggestPlace({client, body: convertToSuggestion(values)})}>
      <FormSection title="What is it?">
        <TextField name="name" rules={NAME_RULES} label="Name" autoCapitalize="words" />
        <Field label="Category" error={category.fieldState.error?.message}>
          <ChipGroup
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category.field.value}
            onChange={category.field.onChange}
          />
        </Field>
      </FormSection>
      <SectionBand />
      <LocationSection />
      <SectionBand />
      <FormSection title="Anything else?">
        <NoteField
          label="Note"
          hint="Only moderators read this. Once the place is listed, you can tell us about each need."
          placeholder="For example: inside the market hall"
        />
      </FormSection>
    </SuggestionForm>
  );
}
