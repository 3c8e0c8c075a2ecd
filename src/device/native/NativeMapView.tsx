import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View, useColorScheme} from 'react-native';
import MapView, {type Details, type Region} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';

import type {MapRegion, MapViewProps} from '../mapTypes';
import {NativeMapMarker} from './NativeMapMarker';

const ANIMATION_DURATION_MS = 350;

function toNativeRegion({lat, lon, latDelta, lonDelta}: MapRegion): Region {
  return {latitude: lat, longitude: lon, latitudeDelta: latDelta, longitudeDelta: lonDelta};
}

function toMapRegion({latitude, longitude, latitudeDelta, longitudeDelta}: Region): MapRegion {
  // Google Maps reports a negative width for a view across the antimeridian.
  const lonDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {lat: latitude, lon: longitude, latDelta: latitudeDelta, lonDelta};
}

export function NativeMapView({
  ref,
  initialRegion,
  pins,
  isCalloutVisible,
  userPosition,
  bottomInset = 0,
  onPinPress,
  onPress,
  onRegionChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  // Apple Maps does not report `isGesture`, so a touch since the last movement stands in for it.
  const wasTouchedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const colorScheme = useColorScheme();

  useImperativeHandle(ref, () => ({
    animateToRegion: region => {
      wasTouchedRef.current = false;
      // Google Maps rejects a duration of 0.
      const durationMs = isMotionReduced ? 1 : ANIMATION_DURATION_MS;
      mapRef.current?.animateToRegion(toNativeRegion(region), durationMs);
    },
  }));

  function handleRegionChange(region: Region, details?: Details): void {
    const isGesture = Boolean(details?.isGesture) || wasTouchedRef.current;
    wasTouchedRef.current = false;
    onRegionChange(toMapRegion(region), {isGesture});
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={() => {
        wasTouchedRef.current = true;
      }}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion(initialRegion)}
        // Android has no map to pad until it is ready.
        mapPadding={isReady ? {top: 0, right: 0, bottom: bottomInset, left: 0} : undefined}
        userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
        showsUserLocation={Boolean(userPosition)}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleRegionChange}
        onPress={({nativeEvent}) => {
          if (nativeEvent.action !== 'marker-press') {
            onPress?.();
          }
        }}>
        {pins.map(pin => (
          <NativeMapMarker
            key={pin.id}
            pin={pin}
            isCalloutVisible={isCalloutVisible}
            onPress={onPinPress}
          />
        ))}
      </MapView>
    </View>
  );
}
