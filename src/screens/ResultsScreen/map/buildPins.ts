import Supercluster from 'supercluster';

import type {PlaceSummary} from '@/api/generated';
import type {MapPin, PlacePin} from '@/device';

import {TILE_SIZE, separatePins} from './pinLayout';

/** Places closer than this many points merge, which leaves room for `separatePins`. */
const CLUSTER_RADIUS = 60;
const MAXIMUM_CLUSTER_ZOOM = 18;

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
    // Supercluster has whole zoom levels only.
    radius: CLUSTER_RADIUS / 2 ** (zoomLevel % 1),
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
    .getClusters([-180, -90, 180, 90], Math.floor(zoomLevel))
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
        centroid: {lat, lon},
        placeCount,
        title: `${placeCount} places. Zoom in`,
      };
    });

  const selectedPlace = places.find(place => place.id === selectedPlaceId);
  const selectedPins = selectedPlace ? [createPlacePin(selectedPlace, true)] : [];
  return separatePins([...pins, ...selectedPins], zoomLevel);
}
