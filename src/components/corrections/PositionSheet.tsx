import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import type {PendingCorrection, PlacePosition} from '@/api/generated';
import {useDevice} from '@/device';
import {BottomSheet} from '@/modals/BottomSheet';

import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Notice} from '../Notice';
import {Text} from '../Text';
import {TextField} from '../form/TextField';
import {formatCorrectionAddress} from './correctionText';
import {formatPosition, parsePosition} from './positionText';

interface PositionSheetProps {
  isOpen: boolean;
  correction: PendingCorrection;
  isLoading: boolean;
  errorMessage: string | null;
  onConfirm: (position: PlacePosition) => void;
  onCancel: () => void;
}

export function PositionSheet({
  isOpen,
  correction,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
}: PositionSheetProps) {
  const {links} = useDevice();
  const {placeName, position} = correction;
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {position: position ? formatPosition(position) : ''},
  });

  function showError(message: string) {
    setError('position', {message});
  }

  function createPositionHandler(onValid: (position: PlacePosition) => void) {
    return handleSubmit(values => {
      const typedPosition = parsePosition(values.position);
      if (typedPosition) {
        onValid(typedPosition);
      } else {
        showError('Type two numbers, such as 51.4545, -2.5879.');
      }
    });
  }

  function openMapApp(typedPosition: PlacePosition) {
    links
      .openDirections({...typedPosition, name: placeName})
      .catch(() => showError('No map app could be opened.'));
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={position ? 'Check the position' : 'Set the position'}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Approve" isLoading={isLoading} onPress={createPositionHandler(onConfirm)} />
        </ButtonRow>
      }>
      <View className="gap-4">
        <Text selectable color="secondary">
          {[placeName, formatCorrectionAddress(correction)].filter(Boolean).join(', ')}
        </Text>
        <TextField
          control={control}
          name="position"
          label="Latitude, longitude"
          hint="In a map app, press and hold on the entrance, then copy its two numbers."
          placeholder="51.4545, -2.5879"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <Button
          label="Check in map app"
          icon="map-outline"
          variant="outlined"
          size="compact"
          onPress={createPositionHandler(openMapApp)}
        />
        {errorMessage && <Notice tone="negative" message={errorMessage} />}
      </View>
    </BottomSheet>
  );
}
