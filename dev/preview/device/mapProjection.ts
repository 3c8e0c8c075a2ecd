import type {Coordinates, MapRegion} from '@/device';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator view: its centre in world units (0 to 1), and the world's width in pixels. */
export interface Camera extends Point {
  worldSize: number;
}

export function projectCoordinates({lat, lon}: Coordinates): Point {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

/** The closest view that contains all of `region`. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const northY = projectCoordinates({
    ...region,
    lat: region.lat + region.latDelta / 2,
  }).y;
  const centre = projectCoordinates(region);
  return {
    ...centre,
    worldSize: Math.min(
      size.width / (region.lonDelta / 360),
      size.height / ((centre.y - northY) * 2),
    ),
  };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  const halfHeight = size.height / 2 / camera.worldSize;
  return {
    lat: unprojectLatitude(camera.y),
    lon: (camera.x - Math.floor(camera.x) - 0.5) * 360,
    latDelta: unprojectLatitude(camera.y - halfHeight) - unprojectLatitude(camera.y + halfHeight),
    lonDelta: (size.width / camera.worldSize) * 360,
  };
}

export function toScreenPoint(point: Point, camera: Camera, size: Size): Point {
  return {
    x: size.width / 2 + (point.x - camera.x) * camera.worldSize,
    y: size.height / 2 + (point.y - camera.y) * camera.worldSize,
  };
}
