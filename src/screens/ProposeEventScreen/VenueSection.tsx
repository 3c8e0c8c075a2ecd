import {useController, useFormContext, useWatch} from 'react-hook-form';

import {ChipGroup} from '@/components/ChipGroup';
import {CityPicker} from '@/components/form/CityPicker';
import {FormSection} from '@/components/form/FormSection';
import {TextField} from '@/components/form/TextField';
import {useSearchOrigin} from '@/hooks/useSearchOrigin';
import {buildLengthRule} from '@/utils/buildLengthRule';

import {PlaceField} from './PlaceField';
import type {EventFormValues} from './formValues';

const VENUE_KINDS = [
  {value: 'place', label: 'Find a place'},
  {value: 'address', label: 'Type an address'},
] as const;
const ADDRESS_RULES = buildLengthRule(1, 200, 'Enter the address.');

export function VenueSection() {
  const {control, setValue, clearErrors} = useFormContext<EventFormValues>();
  const venueKind = useWatch({control, name: 'venueKind'});
  const {field: cityField, fieldState: cityState} = useController({
    control,
    name: 'city',
    rules: {
      validate: (city, values) =>
        values.venueKind === 'place' || city !== null || 'Choose the city.',
    },
  });
  const {origin} = useSearchOrigin();
  const isPlace = venueKind === 'place';
  const originName = origin && (origin.city?.name ?? 'Your location');

  function changeVenueKind(newKind: EventFormValues['venueKind']) {
    setValue('venueKind', newKind, {shouldDirty: true});
    clearErrors(['place', 'address', 'city']);
  }

  return (
    <FormSection title="Where is it?">
      <ChipGroup label="Venue" options={VENUE_KINDS} value={venueKind} onChange={changeVenueKind} />
      <CityPicker
        label={isPlace ? 'Search near' : 'City'}
        placeholder={isPlace && originName ? originName : 'Choose a city'}
        value={cityField.value}
        error={cityState.error?.message}
        onChange={cityField.onChange}
      />
      {isPlace ? (
        <PlaceField
          centre={cityField.value ?? origin}
          onTypeAddress={() => changeVenueKind('address')}
        />
      ) : (
        <TextField
          control={control}
          name="address"
          rules={ADDRESS_RULES}
          label="Address"
          hint="The venue’s name, street and postcode."
          autoCapitalize="words"
        />
      )}
    </FormSection>
  );
}
