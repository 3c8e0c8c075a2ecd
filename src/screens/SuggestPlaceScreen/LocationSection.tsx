import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {CityPicker} from '@/components/form/CityPicker';
import {FormSection} from '@/components/form/FormSection';
import {TextField} from '@/components/form/TextField';
import {type LocationResult, useDevice} from '@/device';
import {buildLengthRule} from '@/utils/buildLengthRule';

import type {PlaceFormValues} from './placeFormValues';

const MAX_ADDRESS_LENGTH = 200;
const FAILURE_MESSAGES: Record<LocationResult['status'], string> = {
  granted: 'Your phone gives only a rough position. Type the address instead.',
  denied: 'Waywell may not use your location. Type the address instead.',
  blocked: 'Waywell may not use your location. Type the address instead.',
  disabled: 'Location is switched off. Type the address instead.',
  unavailable: 'We couldn’t find your position. Try again, or type the address.',
};

export function LocationSection() {
  const {location} = useDevice();
  const {clearErrors} = useFormContext<PlaceFormValues>();
  const [isLocating, setIsLocating] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const {field: position} = useController<PlaceFormValues, 'position'>({name: 'position'});
  const city = useController<PlaceFormValues, 'city'>({
    name: 'city',
    rules: {validate: (value, values) => Boolean(value ?? values.position) || 'Choose the city.'},
  });
  const hasPosition = position.value !== null;

  async function takeDevicePosition() {
    setIsLocating(true);
    setFailureMessage(null);
    const result = await location.requestPosition();
    setIsLocating(false);
    if (result.status === 'granted' && !result.isApproximate) {
      position.onChange(result.coordinates);
      clearErrors(['address', 'city']);
    } else {
      setFailureMessage(FAILURE_MESSAGES[result.status]);
    }
  }

  return (
    <FormSection
      title="Where is it?"
      hint="Use your position if you are there now, or type the address.">
      {hasPosition ? (
        <Notice
          tone="positive"
          isAnnounced
          message="We will use where you are now as the place’s position."
          action={{label: 'Don’t use it', onPress: () => position.onChange(null)}}
        />
      ) : (
        <Button
          label="I am there now"
          hint="Uses your position"
          icon="crosshairs-gps"
          variant="outlined"
          isLoading={isLocating}
          onPress={takeDevicePosition}
        />
      )}
      {failureMessage && <Notice tone="warning" isAnnounced message={failureMessage} />}
      <TextField
        name="address"
        rules={buildLengthRule(hasPosition ? 0 : 1, MAX_ADDRESS_LENGTH, 'Type the address.')}
        label={hasPosition ? 'Address (optional)' : 'Address'}
        hint="Number and street"
        autoCapitalize="words"
      />
      {!hasPosition && (
        <CityPicker
          label="City"
          placeholder="Choose the city"
          value={city.field.value}
          error={city.fieldState.error?.message}
          onChange={city.field.onChange}
        />
      )}
    </FormSection>
  );
}
