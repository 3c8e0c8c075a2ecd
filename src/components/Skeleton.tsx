import {type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  label?: string;
  /** `bg-neutral-tint` views shaped like the content. */
  children: ReactNode;
}

/** Pulses while content loads. Reanimated skips the animation under reduced motion. */
export function Skeleton({label = 'Loading', children}: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <View accessible role="progressbar" aria-label={label}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}
