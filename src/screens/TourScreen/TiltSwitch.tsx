import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

import {SwitchRow} from '@/components/SwitchRow';
import {useDevice} from '@/device';

import type {TourCamera} from './useTourCamera';

/** Turns the camera with the device while it is on. Absent on a device without a gyroscope. */
export function TiltSwitch({camera: {rotate}}: {camera: TourCamera}) {
  const {motionSensor} = useDevice();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isEnabled, setIsEnabled] = useState(!isMotionReduced);
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    if (isEnabled && isFocused) {
      return motionSensor.subscribe(
        rotation => scheduleOnUI(rotate, rotation),
        () => setIsAvailable(false),
      );
    }
  }, [isEnabled, isFocused, motionSensor, rotate]);

  return (
    isAvailable && (
      <SwitchRow label="Tilt to look around" isChecked={isEnabled} onChange={setIsEnabled} />
    )
  );
}
