import {Platform} from 'react-native';
import {gravity, gyroscope, setUpdateIntervalForType} from 'react-native-sensors';

import {motionSensor} from './motionSensor';

jest.mock('react-native-sensors', () => {
  const createSensor = () => ({subscribe: jest.fn(() => ({unsubscribe: jest.fn()}))});
  return {gravity: createSensor(), gyroscope: createSensor(), setUpdateIntervalForType: jest.fn()};
});

/** 10° in 100 ms. */
const RATE = (100 * Math.PI) / 180;
const ZERO = {x: 0, y: 0, z: 0};

function getObserver(sensor) {
  return sensor.subscribe.mock.lastCall[0];
}

function recordRotations(platform, gravityReading, rate, durationMs = 100) {
  jest.replaceProperty(Platform, 'OS', platform);
  const rotations = [];
  motionSensor.subscribe(rotation => rotations.push(rotation), jest.fn());
  getObserver(gravity).next({...ZERO, ...gravityReading});
  getObserver(gyroscope).next({...ZERO, timestamp: 0});
  getObserver(gyroscope).next({...ZERO, ...rate, timestamp: durationMs});
  return rotations;
}

test.each([
  ['android', 'in portrait', {y: 9.81}, {y: -RATE}, 10, 0],
  ['android', 'in portrait', {y: 9.81}, {x: RATE}, 0, 10],
  ['android', 'with its top to the left', {x: 9.81}, {x: -RATE}, 10, 0],
  ['android', 'with its top to the left', {x: 9.81}, {y: -RATE}, 0, 10],
  ['ios', 'in portrait', {y: -1}, {y: -RATE}, 10, 0],
  ['ios', 'with its top to the right', {x: 1}, {y: RATE}, 0, 10],
])(
  'on %s %s, gravity %j and rate %j turn %d° right and %d° up',
  (platform, _grip, gravityReading, rate, rightDegrees, upDegrees) => {
    expect(recordRotations(platform, gravityReading, rate)).toEqual([
      {rightDegrees: expect.closeTo(rightDegrees), upDegrees: expect.closeTo(upDegrees)},
    ]);
  },
);

test('sensor bias does not turn the view', () => {
  expect(recordRotations('ios', {y: -1}, {y: 0.01})).toEqual([]);
});

test('the first reading after a pause does not turn the view', () => {
  expect(recordRotations('ios', {y: -1}, {y: RATE}, 60_000)).toEqual([]);
});

test('the update interval is never left at its default', () => {
  motionSensor.subscribe(jest.fn(), jest.fn());

  expect(setUpdateIntervalForType.mock.calls.slice(-2)).toEqual([
    ['gravity', 16],
    ['gyroscope', 16],
  ]);
});

test('a missing gyroscope is reported', () => {
  const onUnavailable = jest.fn();
  motionSensor.subscribe(jest.fn(), onUnavailable);

  getObserver(gyroscope).error('Sensor gyroscope is not available');

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('unsubscribing stops both sensors', () => {
  motionSensor.subscribe(jest.fn(), jest.fn())();

  for (const sensor of [gravity, gyroscope]) {
    expect(sensor.subscribe.mock.results.at(-1).value.unsubscribe).toHaveBeenCalledTimes(1);
  }
});
