import {useState} from 'react';
import {useController} from 'react-hook-form';

import {CitySearch} from '@/components/cities/CitySearch';
import {Field} from '@/components/form/Field';
import {BottomSheet} from '@/modals/BottomSheet';

import {PickerButton} from './PickerButton';
import type {EventFormValues} from './formValues';

interface CityFieldProps {
  label: string;
  placeholder: string;
}

export function CityField({label, placeholder}: CityFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {field, fieldState} = useController<EventFormValues, 'city'>({
    name: 'city',
    rules: {
      validate: (city, {venueKind}) => venueKind === 'place' || city !== null || 'Choose the city.',
    },
  });
  const error = fieldState.error?.message;

  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        value={field.value?.name}
        placeholder={placeholder}
        icon="city-variant-outline"
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title="Which city is it in?"
        onClose={() => setIsSheetOpen(false)}
        isTall>
        <CitySearch
          onSelect={city => {
            field.onChange(city);
            setIsSheetOpen(false);
          }}
        />
      </BottomSheet>
    </Field>
  );
}
