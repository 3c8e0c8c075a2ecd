import {Controller, useFormContext} from 'react-hook-form';

import {ChipGroup} from '@/components/ChipGroup';
import {SectionBand} from '@/components/SectionBand';
import {Field} from '@/components/form/Field';
import {FormSection} from '@/components/form/FormSection';
import {TextField} from '@/components/form/TextField';
import {buildLengthRule} from '@/utils/buildLengthRule';
import {CATEGORY_OPTIONS} from '@/utils/categories';

import {PhotoSection} from './PhotoSection';
import {ScheduleSection} from './ScheduleSection';
import {VenueSection} from './VenueSection';
import type {EventFormValues} from './formValues';

const MAX_DESCRIPTION_LENGTH = 4000;
const MAX_NOTES_LENGTH = 1000;

const TITLE_RULES = buildLengthRule(3, 120, 'Enter a title of at least 3 characters.');
const DESCRIPTION_RULES = buildLengthRule(1, MAX_DESCRIPTION_LENGTH, 'Describe the event.');
const NOTES_RULES = buildLengthRule(1, MAX_NOTES_LENGTH, 'Say what you know about access.');

export function EventFields() {
  const {control} = useFormContext<EventFormValues>();
  return (
    <>
      <FormSection
        title="What is it?"
        hint="A moderator reads every event before others can see it.">
        <TextField control={control} name="title" rules={TITLE_RULES} label="Title" />
        <TextField
          control={control}
          name="description"
          rules={DESCRIPTION_RULES}
          label="Description"
          hint="What happens, who it is for and how to book."
          characterLimit={MAX_DESCRIPTION_LENGTH}
          multiline
        />
        <Field label="Category">
          <Controller
            control={control}
            name="category"
            render={({field}) => (
              <ChipGroup
                label="Category"
                options={CATEGORY_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
      </FormSection>
      <SectionBand />
      <VenueSection />
      <SectionBand />
      <ScheduleSection />
      <SectionBand />
      <FormSection title="How accessible is it?">
        <TextField
          control={control}
          name="accessibilityNotes"
          rules={NOTES_RULES}
          label="Accessibility notes"
          hint="Steps, toilets, seating, captions, signing, light and noise. Put any barrier first, and write only what you are sure of."
          characterLimit={MAX_NOTES_LENGTH}
          multiline
        />
      </FormSection>
      <SectionBand />
      <PhotoSection />
    </>
  );
}
