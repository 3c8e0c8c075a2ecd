import {useMemo, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {IconButton} from '@/components/IconButton';
import {type Coordinates, useDevice} from '@/device';
import {useBottomInset} from '@/hooks/useBottomInset';
import {shadows} from '@/theme/tokens';

import type {PlaceSearchState} from '../usePlaceSearch';
import {MapStatus} from './MapStatus';
import {PreviewCarousel} from './PreviewCarousel';
import {buildPins} from './buildPins';
import {getRegionArea} from './mapRegions';
import {canShowCallout, getZoomLevel} from './pinLayout';
import {useMapCamera} from './useMapCamera';

const NO_PLACES: PlaceSummary[] = [];

export interface ResultsMapProps {
  search: PlaceSearchState;
  center: Coordinates;
  selectedPlaceId: string | null;
  onSelectPlace: (placeId: string | null) => void;
  onOpenPlace: (place: PlaceSummary) => void;
  onLocate: () => Promise<void>;
}

export function ResultsMap({
  search,
  center,
  selectedPlaceId,
  onSelectPlace,
  onOpenPlace,
  onLocate,
}: ResultsMapProps) {
  const {MapView} = useDevice();
  const bottomInset = useBottomInset();
  const [size, setSize] = useState<{width: number; height: number}>(useWindowDimensions());
  const [carouselHeight, setCarouselHeight] = useState(0);
  const places = search.query.data?.pages[0]?.items ?? NO_PLACES;
  const camera = useMapCamera(search, center, places);
  const zoomLevel = getZoomLevel(camera.region.lonDelta, size.width);
  const pins = useMemo(
    () => buildPins(places, selectedPlaceId, zoomLevel),
    [places, selectedPlaceId, zoomLevel],
  );
  const selectedIndex = places.findIndex(place => place.id === selectedPlaceId);
  const coveredHeight = bottomInset + (selectedIndex >= 0 ? carouselHeight : 0);

  return (
    <View className="flex-1" onLayout={event => setSize(event.nativeEvent.layout)}>
      <MapView
        ref={camera.mapRef}
        initialRegion={camera.initialRegion}
        pins={pins}
        isCalloutVisible={canShowCallout(pins, camera.region, size.width)}
        userPosition={search.origin?.city === null ? search.origin : null}
        bottomInset={coveredHeight}
        onPinPress={pin =>
          pin.kind === 'cluster' ? camera.zoomIn(pin.centroid) : onSelectPlace(pin.id)
        }
        onPress={() => onSelectPlace(null)}
        onRegionChange={camera.handleRegionChange}
      />
      <MapStatus
        search={search}
        hasCard={selectedIndex >= 0}
        onSearchArea={
          camera.hasMoved ? () => search.setArea(getRegionArea(camera.region)) : undefined
        }
      />
      <IconButton
        icon="crosshairs-gps"
        label="Search near me"
        className="absolute right-4 border border-divider bg-raised"
        style={{bottom: coveredHeight + 28, boxShadow: shadows.floating}}
        onPress={() => {
          camera.showResults();
          void onLocate();
        }}
      />
      {selectedIndex >= 0 && (
        <View
          className="absolute inset-x-0"
          style={{bottom: bottomInset}}
          onLayout={event => setCarouselHeight(event.nativeEvent.layout.height)}>
          <PreviewCarousel
            // A scroll offset from another width would select a different card.
            key={size.width}
            places={places}
            selectedIndex={selectedIndex}
            hasDistances={search.area === null}
            mapSize={size}
            onOpenPlace={onOpenPlace}
            onSwipeToPlace={place => {
              onSelectPlace(place.id);
              camera.revealPoint(place);
            }}
          />
        </View>
      )}
    </View>
  );
}
