import {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {OfflineNotice} from '@/components/OfflineNotice';
import {SearchField} from '@/components/SearchField';
import {Text} from '@/components/Text';
import {Field} from '@/components/form/Field';
import {PickerButton} from '@/components/form/PickerButton';
import type {Coordinates} from '@/device';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';
import {useIsOnline} from '@/hooks/useIsOnline';
import {BottomSheet} from '@/modals/BottomSheet';

import {PlaceMatches} from './PlaceMatches';
import type {EventFormValues} from './formValues';

interface PlaceFieldProps {
  /** Null while there is neither a city nor a device position. */
  centre: Coordinates | null;
  onTypeAddress: () => void;
}

export function PlaceField({centre, onTypeAddress}: PlaceFieldProps) {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const {field, fieldState} = useController<EventFormValues, 'place'>({
    name: 'place',
    rules: {
      validate: (place, {venueKind}) =>
        venueKind === 'address' || place !== null || 'Choose a place or type an address.',
    },
  });
  const error = fieldState.error?.message;

  return (
    <Field label="Place" error={error}>
      <PickerButton
        label="Place"
        value={field.value?.name}
        placeholder="Search by name"
        icon="magnify"
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title="Find the place"
        onClose={() => setIsSheetOpen(false)}
        isTall>
        <View className="gap-3 pt-1">
          {centre ? (
            <SearchField
              label="Place name"
              placeholder="Theatre, museum, library…"
              shortPlaceholder="Place name"
              value={text}
              onChangeText={setText}
            />
          ) : (
            <Notice message="Choose a city under “Search near” first." />
          )}
          {!isOnline && (
            <OfflineNotice
              message="You are offline. Finding a place needs a connection."
              isAnnounced
            />
          )}
          {centre && isOnline && searchText === '' && (
            <Text color="secondary">
              Choose a listed place, and people can check its accessibility from your event.
            </Text>
          )}
          {centre && isOnline && searchText !== '' && (
            <PlaceMatches
              centre={centre}
              searchText={searchText}
              onSelect={({id, name}) => {
                field.onChange({id, name});
                setIsSheetOpen(false);
              }}
            />
          )}
          <Button
            label="Type an address instead"
            icon="map-marker-outline"
            variant="outlined"
            onPress={onTypeAddress}
          />
        </View>
      </BottomSheet>
    </Field>
  );
}
