import {useState} from 'react';

import type {CitySummary} from '@/api/generated';
import {useIsOnline} from '@/hooks/useIsOnline';
import {BottomSheet} from '@/modals/BottomSheet';

import {OfflineNotice} from '../OfflineNotice';
import {Text} from '../Text';
import {CitySearch, OFFLINE_CITY_MESSAGE} from '../cities/CitySearch';
import {Field} from './Field';
import {PickerButton} from './PickerButton';

interface CityPickerProps {
  label: string;
  placeholder: string;
  value: Pick<CitySummary, 'name'> | null;
  error?: string;
  onChange: (city: CitySummary) => void;
}

export function CityPicker({label, placeholder, value, error, onChange}: CityPickerProps) {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        value={value?.name}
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
            onChange(city);
            setIsSheetOpen(false);
          }}>
          {isOnline ? (
            <Text color="secondary">
              Type the first letters, then choose from the list. For a village, choose the nearest
              town.
            </Text>
          ) : (
            <OfflineNotice message={OFFLINE_CITY_MESSAGE} />
          )}
        </CitySearch>
      </BottomSheet>
    </Field>
  );
}
