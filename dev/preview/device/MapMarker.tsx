import type {MapPin} from '@/device';
import {getPinImageName} from '@/device/pinImageNames';

import type {Point} from './mapProjection';

interface MapMarkerProps {
  pin: MapPin;
  point: Point;
  isCalloutVisible: boolean;
  onPress(pin: MapPin): void;
}

/** The phone's own pin image, with a callout like the one that a phone's map adds. */
export function MapMarker({pin, point, isCalloutVisible, onPress}: MapMarkerProps) {
  const isSelected = pin.kind === 'place' && pin.isSelected;
  const imageUrl = new URL(
    `../../../src/device/native/pins/${getPinImageName(pin)}@3x.png`,
    import.meta.url,
  );

  return (
    <button
      type="button"
      className="preview-map-marker"
      style={{left: point.x, top: point.y}}
      aria-label={pin.title}
      aria-current={isSelected}
      onClick={() => onPress(pin)}>
      {isSelected && isCalloutVisible && <span>{pin.title}</span>}
      <img srcSet={`${imageUrl} 3x`} alt="" draggable={false} />
    </button>
  );
}
