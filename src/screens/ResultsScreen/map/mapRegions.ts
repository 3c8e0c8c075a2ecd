import {RADII_KM} from '@/atoms/filtersAtom';
import type {Coordinates, MapRegion} from '@/device';

import type {SearchArea} from '../usePlaceSearch';

const KM_PER_DEGREE = 111.2;
const MINIMUM_RADIUS_KM = 0.2;
/** Leaves room around the outer pins for the controls that float over the map. */
const MARGIN_FACTOR = 1.5;

/** Wraps a longitude, or a difference between two, into [-180, 180). */
export function wrapLongitude(degrees: number): number {
  return ((((degrees + 180) % 360) + 360) % 360) - 180;
}

function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function getCircleRegion({lat, lon}: Coordinates, radiusKm: number): MapRegion {
  return {
    lat,
    lon,
    latDelta: (2 * radiusKm) / KM_PER_DEGREE,
    lonDelta: Math.min(360, (2 * radiusKm) / getKmPerLongitudeDegree(lat)),
  };
}

/** The region that shows `center` and every one of `points`, across the antimeridian too. */
export function getBoundingRegion(center: Coordinates, points: Coordinates[]): MapRegion {
  const lats = [center, ...points].map(point => point.lat);
  const lonOffsets = [center, ...points].map(point => wrapLongitude(point.lon - center.lon));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lonOffsets), Math.max(...lonOffsets)];
  const smallestRegion = getCircleRegion(center, MINIMUM_RADIUS_KM);
  return {
    lat: (south + north) / 2,
    lon: wrapLongitude(center.lon + (west + east) / 2),
    latDelta: Math.max(smallestRegion.latDelta, (north - south) * MARGIN_FACTOR),
    lonDelta: Math.max(smallestRegion.lonDelta, (east - west) * MARGIN_FACTOR),
  };
}

/** The circle that spans the longer side of `region`, within the API's largest radius. */
export function getRegionArea(region: MapRegion): Required<SearchArea> {
  const heightKm = region.latDelta * KM_PER_DEGREE;
  const widthKm = region.lonDelta * getKmPerLongitudeDegree(region.lat);
  const radiusKm = Math.max(MINIMUM_RADIUS_KM, heightKm / 2, widthKm / 2);
  return {
    lat: region.lat,
    lon: Number(wrapLongitude(region.lon).toFixed(6)),
    radiusKm: Math.min(Math.max(...RADII_KM), Number(radiusKm.toFixed(1))),
  };
}

/** True when `point` is in the central part of `region`, clear of the floating controls. */
export function isWellInside(region: MapRegion, point: Coordinates): boolean {
  return (
    Math.abs(point.lat - region.lat) <= region.latDelta / 2 / MARGIN_FACTOR &&
    Math.abs(wrapLongitude(point.lon - region.lon)) <= region.lonDelta / 2 / MARGIN_FACTOR
  );
}
