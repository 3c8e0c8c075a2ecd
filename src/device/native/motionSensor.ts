import {Platform} from 'react-native';
import {type SensorData, gravity, gyroscope, setUpdateIntervalForType} from 'react-native-sensors';

import type {MotionSensor, Rotation} from '../DeviceServices';

const UPDATE_INTERVAL_MS = 16;
/** A longer gap means that the app was in the background. */
const MAXIMUM_GAP_MS = 200;
/** Slower readings are sensor bias, which would make the view drift while the device is still. */
const MINIMUM_RADIANS_PER_SECOND = 0.02;
/** Fades pitch out as the device lies flat, where the screen has no horizontal axis. */
const MINIMUM_AXIS_LENGTH = 0.2;

type Vector = Pick<SensorData, 'x' | 'y' | 'z'>;

function toUpVector({x, y, z}: Vector): Vector {
  // iOS reports gravity pointing down, and Android pointing up.
  const scale = (Platform.OS === 'ios' ? -1 : 1) / Math.hypot(x, y, z);
  return {x: x * scale, y: y * scale, z: z * scale};
}

/** The gyroscope's axes are fixed to the device; projecting onto `up` makes any grip work. */
function computeRotation(rate: Vector, up: Vector, durationMs: number): Rotation {
  const degreesPerRate = (durationMs / 1000) * (180 / Math.PI);
  const aroundVertical = rate.x * up.x + rate.y * up.y + rate.z * up.z;
  const aroundHorizontal =
    (rate.x * up.y - rate.y * up.x) / Math.max(Math.hypot(up.x, up.y), MINIMUM_AXIS_LENGTH);
  return {
    rightDegrees: -aroundVertical * degreesPerRate,
    upDegrees: aroundHorizontal * degreesPerRate,
  };
}

export const motionSensor: MotionSensor = {
  subscribe(onRotation, onUnavailable) {
    // The default interval of 0 raises a SecurityException on Android 12 and later.
    setUpdateIntervalForType('gravity', UPDATE_INTERVAL_MS);
    setUpdateIntervalForType('gyroscope', UPDATE_INTERVAL_MS);

    let up: Vector | undefined;
    let previousTimestamp = -Infinity;

    function handleGravity(reading: SensorData): void {
      if (Math.hypot(reading.x, reading.y, reading.z) > 0) {
        up = toUpVector(reading);
      }
    }

    function handleRate(rate: SensorData): void {
      const durationMs = rate.timestamp - previousTimestamp;
      previousTimestamp = rate.timestamp;
      const isTurning = Math.hypot(rate.x, rate.y, rate.z) >= MINIMUM_RADIANS_PER_SECOND;
      if (up && isTurning && durationMs <= MAXIMUM_GAP_MS) {
        onRotation(computeRotation(rate, up, durationMs));
      }
    }

    const subscriptions = [
      gravity.subscribe({next: handleGravity, error: onUnavailable}),
      gyroscope.subscribe({next: handleRate, error: onUnavailable}),
    ];
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  },
};
