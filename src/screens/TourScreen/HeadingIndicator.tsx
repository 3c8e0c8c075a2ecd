import {useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedReaction, useAnimatedStyle} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';

import {roundHeading} from './panning';
import type {TourCamera} from './useTourCamera';

export function HeadingIndicator({camera: {direction}}: {camera: TourCamera}) {
  const [heading, setHeading] = useState(0);
  useAnimatedReaction(
    () => roundHeading(direction.get().heading),
    (current, previous) => {
      if (current !== (previous ?? 0)) {
        scheduleOnRN(setHeading, current);
      }
    },
  );
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${direction.get().heading}deg`}],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Heading ${heading} degrees`}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-outline bg-raised px-3">
      <Animated.View style={needleStyle}>
        <Icon name="navigation" size={20} color="link" />
      </Animated.View>
      <Text variant="smallLabel" className="min-w-9 text-center">{`${heading}°`}</Text>
    </View>
  );
}
