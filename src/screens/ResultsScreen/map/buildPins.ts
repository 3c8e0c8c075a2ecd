import Supercluster from 'supercluster';

import type {PlaceSummary} from '@/api/generated';
import type {MapPin, PlacePin} from '@/device';

const TILE_SIZE = 256;
/** Pins closer than this many points merge, so that each stays a full-size target. */
const CLUSTER_RADIUS = 44;
const MAXIMUM_CLUSTER_ZOOM = 18;

/** The Web Mercator zoom level at which `lonDelta` degrees span `mapWidth` points. */
export function getZoomLevel(lonDelta: number, mapWidth: number): number {
  // Rounding up would cluster for a larger scale than the map has, and let pins overlap.
  return Math.floor(Math.log2((360 * mapWidth) / (TILE_SIZE * lonDelta)));
}

function createPlacePin(place: PlaceSummary, isSelected: boolean): PlacePin {
  const {id, lat, lon, category} = place;
  return {
    kind: 'place',
    id,
    lat,
    lon,
    category,
    title: place.name,
    isCertified: place.certified,
    isSelected,
  };
}

/** Every place is in exactly one pin, and the selected place is never merged into a cluster. */
export function buildPins(
  places: PlaceSummary[],
  selectedPlaceId: string | null,
  zoomLevel: number,
): MapPin[] {
  const index = new Supercluster<{place: PlaceSummary}>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAXIMUM_CLUSTER_ZOOM,
  }).load(
    places
      .filter(place => place.id !== selectedPlaceId)
      .map(place => ({
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [place.lon, place.lat]},
        properties: {place},
      })),
  );

  const pins = index
    .getClusters([-180, -90, 180, 90], zoomLevel)
    .map(({geometry, properties}): MapPin => {
      if (!('cluster' in properties)) {
        return createPlacePin(properties.place, false);
      }
      const [lon = 0, lat = 0] = geometry.coordinates;
      const placeCount = properties.point_count;
      return {
        kind: 'cluster',
        id: `cluster-${properties.cluster_id}`,
        lat,
        lon,
        placeCount,
        title: `${placeCount} places. Zoom in`,
      };
    });

  const selectedPlace = places.find(place => place.id === selectedPlaceId);
  return selectedPlace ? [...pins, createPlacePin(selectedPlace, true)] : pins;
}
