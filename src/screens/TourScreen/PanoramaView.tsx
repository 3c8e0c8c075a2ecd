import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useReducedMotion} from 'react-native-reanimated';

import {computeVideoOffset, convertDragToRotation} from './panning';
import type {TourCamera} from './useTourCamera';

/** A flick carries on for as far as its speed would take it in this time. */
const FLICK_SECONDS = 0.13;

interface PanoramaViewProps {
  camera: TourCamera;
  /** Fills a layer that is as large as the whole rendition. */
  children: ReactNode;
}

/** A draggable window onto the rendition. Dragging runs on the UI thread. */
export function PanoramaView({camera, children}: PanoramaViewProps) {
  const {projection, direction, handleLayout, rotate, animateRotation} = camera;
  const isMotionReduced = useReducedMotion();

  const dragGesture = usePanGesture({
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      rotate(convertDragToRotation(changeX, changeY, projection));
    },
    onDeactivate: ({velocityX, velocityY}) => {
      'worklet';
      if (!isMotionReduced) {
        animateRotation(
          convertDragToRotation(velocityX * FLICK_SECONDS, velocityY * FLICK_SECONDS, projection),
        );
      }
    },
  });
  const layerStyle = useAnimatedStyle(() => {
    const {x, y} = computeVideoOffset(direction.get(), projection);
    return {transform: [{translateX: x}, {translateY: y}]};
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        aria-hidden
        testID="panorama"
        onLayout={handleLayout}
        className="flex-1 overflow-hidden bg-black">
        <Animated.View
          style={[{position: 'absolute', pointerEvents: 'none', ...projection.video}, layerStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
