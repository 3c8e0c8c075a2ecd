import {View} from 'react-native';

import {Illustration} from '@/components/Illustration';
import {shadows} from '@/theme/tokens';

import type {Pane} from './panes';

/** Fractions of the artwork's size. */
const SATELLITE_FRAMES = [
  {left: 0, top: 0.09, diameter: 0.24},
  {left: 0.74, top: 0.11, diameter: 0.26},
  {left: 0.76, top: 0.69, diameter: 0.21},
  {left: 0.02, top: 0.71, diameter: 0.21},
];

export function PaneArtwork({pane, size}: {pane: Pane; size: number}) {
  return (
    <View aria-hidden className="items-center justify-center" style={{width: size, height: size}}>
      <View className="size-[92%] items-center justify-center rounded-full bg-tile-blue">
        <Illustration name={pane.illustration} size={size * 0.46} />
      </View>
      {SATELLITE_FRAMES.map(({left, top, diameter}, index) => {
        const name = pane.satellites[index];
        return (
          <View
            key={name}
            className="absolute items-center justify-center rounded-full bg-raised"
            style={{
              left: left * size,
              top: top * size,
              width: diameter * size,
              height: diameter * size,
              boxShadow: shadows.soft,
            }}>
            {name && <Illustration name={name} size={diameter * size * 0.6} />}
          </View>
        );
      })}
    </View>
  );
}
