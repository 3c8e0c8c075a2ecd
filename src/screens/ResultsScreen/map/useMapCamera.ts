import {type RefObject, useEffect, useEffectEvent, useRef, useState} from 'react';

import type {PlaceSummary} from '@/api/generated';
import type {Coordinates, MapRegion, MapViewHandle} from '@/device';

import type {PlaceSearchState} from '../usePlaceSearch';
import {getBoundingRegion, getCircleRegion, isWellInside} from './mapRegions';

const CLUSTER_ZOOM_FACTOR = 3;

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialRegion: MapRegion;
  region: MapRegion;
  /** The user has moved the map since the current results arrived. */
  hasMoved: boolean;
  handleRegionChange: (region: MapRegion, details: {isGesture: boolean}) => void;
  showResults: () => void;
  revealPoint: (point: Coordinates) => void;
  zoomIn: (point: Coordinates) => void;
}

export function useMapCamera(
  search: PlaceSearchState,
  center: Coordinates,
  places: PlaceSummary[],
): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const getResultsRegion = () =>
    places.length > 0
      ? getBoundingRegion(center, places)
      : getCircleRegion(center, search.radiusKm);
  const [initialRegion] = useState(getResultsRegion);
  const [region, setRegion] = useState(initialRegion);
  const [hasMoved, setHasMoved] = useState(false);

  function showResults() {
    setHasMoved(false);
    mapRef.current?.animateToRegion(getResultsRegion());
  }

  // After "Search this area" the map stays where the user put it.
  const handleNewResults = useEffectEvent(() =>
    search.area?.radiusKm ? setHasMoved(false) : showResults(),
  );
  const hasResults = search.query.data !== undefined && !search.query.isPlaceholderData;
  useEffect(() => {
    if (hasResults) {
      handleNewResults();
    }
  }, [hasResults, search.request]);

  return {
    mapRef,
    initialRegion,
    region,
    hasMoved,
    showResults,
    handleRegionChange: (newRegion, {isGesture}) => {
      setRegion(newRegion);
      if (isGesture) {
        setHasMoved(true);
      }
    },
    revealPoint: ({lat, lon}) => {
      if (!isWellInside(region, {lat, lon})) {
        mapRef.current?.animateToRegion({...region, lat, lon});
      }
    },
    zoomIn: ({lat, lon}) => {
      setHasMoved(true);
      mapRef.current?.animateToRegion({
        lat,
        lon,
        latDelta: region.latDelta / CLUSTER_ZOOM_FACTOR,
        lonDelta: region.lonDelta / CLUSTER_ZOOM_FACTOR,
      });
    },
  };
}
