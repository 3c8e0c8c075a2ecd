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
  /** `bg-muted` views shaped like the content. */
  children: ReactNode;
}

/** Pulses while content loads. Reanimated skips the animation under reduced motion. */
export function Skeleton({label = 'Loading', children}: SkeletonProps) {
  const opacity = useSharedValue(0.5);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <View accessible role="progressbar" aria-label={label}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}
