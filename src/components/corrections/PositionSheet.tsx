import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import type {PendingCorrection, PlacePosition} from '@/api/generated';
import {useDevice} from '@/device';
import {useIsOnline} from '@/hooks/useIsOnline';
import {BottomSheet} from '@/modals/BottomSheet';

import {Button} from '../Button';
import {Text} from '../Text';
import {SubmitError} from '../form/SubmitError';
import {TextField} from '../form/TextField';
import {formatCorrectionAddress} from './correctionText';
import {formatPosition, parsePosition} from './positionText';

interface PositionSheetProps {
  isOpen: boolean;
  correction: PendingCorrection;
  suggestedPosition: PlacePosition;
  isLoading: boolean;
  error: unknown;
  onConfirm: (position: PlacePosition) => void;
  onCancel: () => void;
}

export function PositionSheet({
  isOpen,
  correction,
  suggestedPosition,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: PositionSheetProps) {
  const isOnline = useIsOnline();
  const {links} = useDevice();
  const {placeName, isPositionApproximate} = correction;
  const address = formatCorrectionAddress(correction);
  const {control, getValues, handleSubmit, setError} = useForm({
    defaultValues: {position: isPositionApproximate ? '' : formatPosition(suggestedPosition)},
  });

  const confirmPosition = handleSubmit(values => {
    const position = parsePosition(values.position);
    if (position) {
      onConfirm(position);
    } else {
      setError('position', {message: 'Type two numbers, such as 51.4545, -2.5879.'});
    }
  });

  /** Until a position is typed, the map app looks up the address. */
  function openMapApp() {
    const position = parsePosition(getValues('position'));
    links
      .openDirections({name: placeName, ...(position ?? {...suggestedPosition, address})})
      .catch(() => setError('position', {message: 'Install a map app to look this up.'}));
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={isPositionApproximate ? 'Set the position' : 'Check the position'}
      onClose={onCancel}
      footer={
        <>
          <SubmitError error={error} />
          <Button
            label="Approve"
            isDisabled={!isOnline}
            isLoading={isLoading}
            onPress={confirmPosition}
          />
        </>
      }>
      <View className="gap-4">
        <Text selectable color="secondary">
          {[placeName, address].filter(Boolean).join(', ')}
        </Text>
        <TextField
          control={control}
          name="position"
          label="Latitude, longitude"
          hint="In a map app, press and hold on the entrance, then copy its two numbers."
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <Button
          label="Open map app"
          icon="map-outline"
          variant="outlined"
          size="compact"
          onPress={openMapApp}
        />
      </View>
    </BottomSheet>
  );
}
