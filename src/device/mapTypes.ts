import type {Ref} from 'react';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** A centre with the visible height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export type PinCategory = 'lodging' | 'food_drink' | 'outing' | 'transport' | 'shop' | 'service';

interface BasePin extends Coordinates {
  id: string;
  /** Read by screen readers, and displayed in the callout. */
  title: string;
}

export interface PlacePin extends BasePin {
  kind: 'place';
  category: PinCategory;
  isCertified: boolean;
  isSelected: boolean;
}

export interface ClusterPin extends BasePin {
  kind: 'cluster';
  /** The centre of its places. The pin may be drawn beside it, clear of other pins. */
  centroid: Coordinates;
  placeCount: number;
}

export type MapPin = PlacePin | ClusterPin;

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  pins: MapPin[];
  /** Displays the selected pin's title above it. */
  isCalloutVisible: boolean;
  /** Draws the "you are here" dot. */
  userPosition?: Coordinates | null;
  /** Height of the content that covers the map's bottom edge; keeps the map's legal notice visible. */
  bottomInset?: number;
  onPinPress(pin: MapPin): void;
  /** A press on the map that hit no pin. */
  onPress?(): void;
  /** Called when movement ends. `isGesture` is false for the initial layout and `animateToRegion`. */
  onRegionChange(region: MapRegion, details: {isGesture: boolean}): void;
}
