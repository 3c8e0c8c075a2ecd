import {useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

import type {MapViewProps} from '@/device';

/**
 * Renders each pin as a button named by its title. To simulate panning:
 * `fireEvent(screen.getByTestId('map'), 'regionChange', region, {isGesture: true})`.
 */
export function FakeMapView({ref, pins, onPinPress, onRegionChange}: MapViewProps) {
  useImperativeHandle(ref, () => ({
    animateToRegion: region => onRegionChange(region, {isGesture: false}),
  }));

  return (
    <View testID="map">
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.title}
          aria-selected={pin.kind === 'place' && pin.isSelected}
          onPress={() => onPinPress(pin)}
        />
      ))}
    </View>
  );
}
