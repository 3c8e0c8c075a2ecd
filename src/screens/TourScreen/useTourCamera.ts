import {useCallback, useMemo, useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import {
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {Rotation} from '@/device';

import {
  type Direction,
  type Projection,
  type Size,
  createProjection,
  rotateDirection,
} from './panning';

const ANIMATION_DURATION_MS = 400;

export interface TourCamera {
  projection: Projection;
  /** Where the camera points now, including part-way through an animation. */
  direction: DerivedValue<Direction>;
  handleLayout: (event: LayoutChangeEvent) => void;
  /** A worklet. */
  rotate: (rotation: Rotation) => void;
  /** A worklet that returns the final direction. It jumps there under reduced motion. */
  animateRotation: (rotation: Rotation) => Direction;
}

export function useTourCamera(): TourCamera {
  const {width, height} = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>({width, height});
  const projection = useMemo(() => createProjection(viewport), [viewport]);

  // An animation only shrinks the lag behind the target, so tilting cannot cancel it half-way.
  const target = useSharedValue<Direction>({heading: 0, pitch: 0});
  const headingLag = useSharedValue(0);
  const pitchLag = useSharedValue(0);
  const direction = useDerivedValue(() => ({
    heading: target.get().heading - headingLag.get(),
    pitch: target.get().pitch - pitchLag.get(),
  }));

  const rotate = useCallback(
    (rotation: Rotation) => {
      'worklet';
      target.set(rotateDirection(target.get(), rotation, projection));
    },
    [projection, target],
  );

  function animateRotation(rotation: Rotation): Direction {
    'worklet';
    const previousTarget = target.get();
    const nextTarget = rotateDirection(previousTarget, rotation, projection);
    const timing = {duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic)};
    target.set(nextTarget);
    headingLag.set(headingLag.get() + rotation.rightDegrees);
    pitchLag.set(pitchLag.get() + nextTarget.pitch - previousTarget.pitch);
    headingLag.set(withTiming(0, timing));
    pitchLag.set(withTiming(0, timing));
    return nextTarget;
  }

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setViewport({width: layout.width, height: layout.height});
    }
  }

  return {projection, direction, handleLayout, rotate, animateRotation};
}
