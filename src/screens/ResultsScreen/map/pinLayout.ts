import type {Coordinates, MapPin, MapRegion} from '@/device';

import {wrapLongitude} from './mapRegions';

export const TILE_SIZE = 256;
/** The distance in points between two pins' centres at which each is a full-size target. */
const PIN_SPACING = 44;
/** The selected pin is larger. */
const SELECTED_PIN_SPACING = 54;

/** The platform draws the callout, so these are upper estimates in points. */
const CALLOUT = {characterWidth: 8, padding: 24, maximumWidth: 240, bottom: 30, top: 66};

/** In points; `y` increases northwards. */
interface Offset {
  x: number;
  y: number;
}

/** Twelve directions at each of seven distances, nearest first. */
const DISPLACEMENTS: Offset[] = [12, 24, 36, 48, 60, 72, 84].flatMap(distance =>
  Array.from({length: 12}, (_, index) => ({
    x: distance * Math.sin((index * Math.PI) / 6),
    y: -distance * Math.cos((index * Math.PI) / 6),
  })),
);

/** The Web Mercator zoom level at which `lonDelta` degrees span `mapWidth` points. */
export function getZoomLevel(lonDelta: number, mapWidth: number): number {
  // Steps of 1/8 keep the pins still during a pan. Rounding up would let them overlap.
  return Math.floor(8 * Math.log2((360 * mapWidth) / (TILE_SIZE * lonDelta))) / 8;
}

function getPointsPerDegree(lat: number, zoomLevel: number): Offset {
  const x = (TILE_SIZE * 2 ** zoomLevel) / 360;
  return {x, y: x / Math.cos((lat * Math.PI) / 180)};
}

export function getOffset(origin: Coordinates, target: Coordinates, zoomLevel: number): Offset {
  const scale = getPointsPerDegree(origin.lat, zoomLevel);
  return {
    x: wrapLongitude(target.lon - origin.lon) * scale.x,
    y: (target.lat - origin.lat) * scale.y,
  };
}

function isSelected(pin: MapPin): boolean {
  return pin.kind === 'place' && pin.isSelected;
}

function displacePin(pin: MapPin, otherPins: MapPin[], zoomLevel: number): MapPin {
  const obstacles = otherPins.map(other => ({
    ...getOffset(pin, other, zoomLevel),
    spacing: isSelected(other) ? SELECTED_PIN_SPACING : PIN_SPACING,
  }));
  const isFree = ({x, y}: Offset) =>
    obstacles.every(obstacle => Math.hypot(obstacle.x - x, obstacle.y - y) >= obstacle.spacing);
  const offset = isFree({x: 0, y: 0}) ? undefined : DISPLACEMENTS.find(isFree);
  if (!offset) {
    return pin;
  }
  const scale = getPointsPerDegree(pin.lat, zoomLevel);
  return {...pin, lat: pin.lat + offset.y / scale.y, lon: pin.lon + offset.x / scale.x};
}

/**
 * Moves each overlapping pin to the nearest free position, if there is one within 84 points.
 * Clusters move first, since their position is approximate. The selected pin never moves.
 */
export function separatePins(pins: MapPin[], zoomLevel: number): MapPin[] {
  const separatedPins = [...pins];
  for (const kind of ['cluster', 'place']) {
    for (const [index, pin] of pins.entries()) {
      if (pin.kind === kind && !isSelected(pin)) {
        const otherPins = separatedPins.filter(other => other !== pin);
        separatedPins[index] = displacePin(pin, otherPins, zoomLevel);
      }
    }
  }
  return separatedPins;
}

/** True when the selected pin's callout shows its whole title on the map and covers no pin. */
export function canShowCallout(pins: MapPin[], region: MapRegion, mapWidth: number): boolean {
  const selectedPin = pins.find(isSelected);
  if (!selectedPin) {
    return false;
  }
  const zoomLevel = getZoomLevel(region.lonDelta, mapWidth);
  const width = selectedPin.title.length * CALLOUT.characterWidth + CALLOUT.padding;
  const centerX = (wrapLongitude(selectedPin.lon - region.lon) / region.lonDelta) * mapWidth;
  const pinRadius = PIN_SPACING / 2;
  const isCovered = ({x, y}: Offset) =>
    Math.abs(x) < width / 2 + pinRadius &&
    y > CALLOUT.bottom - pinRadius &&
    y < CALLOUT.top + pinRadius;
  return (
    width <= CALLOUT.maximumWidth &&
    Math.abs(centerX) + width / 2 <= mapWidth / 2 &&
    !pins.some(pin => isCovered(getOffset(selectedPin, pin, zoomLevel)))
  );
}
