import {useFormContext, useWatch} from 'react-hook-form';

import {ChipGroup} from '@/components/ChipGroup';
import {TextField} from '@/components/form/TextField';
import {useSearchOrigin} from '@/hooks/useSearchOrigin';
import {buildLengthRule} from '@/utils/buildLengthRule';

import {CityField} from './CityField';
import {FormSection} from './FormSection';
import {PlaceField} from './PlaceField';
import type {EventFormValues} from './formValues';

const VENUE_KINDS = [
  {value: 'place', label: 'Find a place'},
  {value: 'address', label: 'Type an address'},
] as const;
const ADDRESS_RULES = buildLengthRule(1, 200, 'Enter the address.');

export function VenueSection() {
  const {control, setValue, clearErrors} = useFormContext<EventFormValues>();
  const [venueKind, city] = useWatch({control, name: ['venueKind', 'city']});
  const {origin} = useSearchOrigin();

  function changeVenueKind(newKind: EventFormValues['venueKind']) {
    setValue('venueKind', newKind, {shouldDirty: true});
    clearErrors(['place', 'address', 'city']);
  }

  return (
    <FormSection title="Where">
      <ChipGroup label="Venue" options={VENUE_KINDS} value={venueKind} onChange={changeVenueKind} />
      {venueKind === 'place' ? (
        <>
          <CityField
            label="Search near"
            placeholder={origin ? (origin.city?.name ?? 'Your location') : 'Choose a city'}
          />
          <PlaceField centre={city ?? origin} onTypeAddress={() => changeVenueKind('address')} />
        </>
      ) : (
        <>
          <CityField label="City" placeholder="Choose a city" />
          <TextField
            control={control}
            name="address"
            rules={ADDRESS_RULES}
            label="Address"
            hint="The venue’s name, street and postcode."
            autoCapitalize="words"
          />
        </>
      )}
    </FormSection>
  );
}
