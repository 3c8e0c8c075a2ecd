import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useColors} from '@/theme/useColors';

export function HeroBackground() {
  const colors = useColors();
  return (
    <View aria-hidden className="absolute inset-0">
      {/* Fills the gap that iOS opens when the screen is pulled down. */}
      <View className="absolute inset-x-0 bottom-full h-[1000px] bg-hero-start" />
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="hero" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#hero)" />
      </Svg>
    </View>
  );
}
