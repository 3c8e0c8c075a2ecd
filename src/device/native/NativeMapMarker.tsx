import {useEffect, useRef} from 'react';
import {type MapMarker, Marker} from 'react-native-maps';

import type {MapPin} from '../mapTypes';
import {getPinImageName} from '../pinImageNames';
import {PIN_IMAGES} from './pinImages';

const CENTRE_ANCHOR = {x: 0.5, y: 0.5};

interface NativeMapMarkerProps {
  pin: MapPin;
  /** Applies while `pin` is selected. */
  isCalloutVisible: boolean;
  onPress: (pin: MapPin) => void;
}

export function NativeMapMarker({pin, isCalloutVisible, onPress}: NativeMapMarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  const isSelected = pin.kind === 'place' && pin.isSelected;

  // A press always opens the platform's callout, and a selection from a card never does.
  useEffect(() => {
    const marker = markerRef.current;
    if (!isSelected) {
      return;
    }
    if (isCalloutVisible) {
      marker?.showCallout();
      return () => marker?.hideCallout();
    }
    marker?.hideCallout();
  }, [isCalloutVisible, isSelected]);

  return (
    <Marker
      ref={markerRef}
      identifier={pin.id}
      coordinate={{latitude: pin.lat, longitude: pin.lon}}
      title={pin.title}
      accessibilityLabel={pin.title}
      image={PIN_IMAGES[getPinImageName(pin)]}
      anchor={CENTRE_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress(pin)}
    />
  );
}
