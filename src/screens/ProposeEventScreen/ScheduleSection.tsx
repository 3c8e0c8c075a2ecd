import {Controller, useFormContext, useWatch} from 'react-hook-form';

import {SwitchRow} from '@/components/SwitchRow';
import {FormSection} from '@/components/form/FormSection';

import {DateTimeField} from './DateTimeField';
import type {EventFormValues} from './formValues';
import {validateDateTime, validateEnd} from './schedule';

export function ScheduleSection() {
  const {control, getValues, setValue, formState} = useFormContext<EventFormValues>();
  const {isSubmitted} = formState;
  const minimumEndDate = useWatch({control, name: 'start'}).date;

  function prefillEndDate(startDate: string) {
    const end = getValues('end');
    if (!end.date || end.date < startDate) {
      setValue('end', {...end, date: startDate}, {shouldDirty: true, shouldValidate: isSubmitted});
    }
  }

  return (
    <FormSection title="When is it?" hint="Local time at the venue, such as 19:30.">
      <DateTimeField
        control={control}
        name="start"
        label="Start"
        rules={{validate: validateDateTime, deps: ['end']}}
        onSelectDate={prefillEndDate}
      />
      <DateTimeField
        control={control}
        name="end"
        label="End"
        minimumDate={minimumEndDate}
        rules={{validate: (end, {start}) => validateEnd(end, start)}}
      />
      <Controller
        control={control}
        name="isYearly"
        render={({field}) => (
          <SwitchRow label="Happens every year" isChecked={field.value} onChange={field.onChange} />
        )}
      />
    </FormSection>
  );
}
