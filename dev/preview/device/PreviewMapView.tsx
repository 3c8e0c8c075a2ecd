import {
  type PointerEvent,
  type WheelEvent,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type {Coordinates, MapRegion, MapViewProps} from '@/device';

import {MapBackground} from './MapBackground';
import {MapMarker} from './MapMarker';

import './map.css';

import {
  type Camera,
  type Size,
  fitCamera,
  getVisibleRegion,
  projectCoordinates,
  toScreenPoint,
} from './mapProjection';

const SETTLE_DELAY_MS = 150;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const MIN_WORLD_SIZE = 2 ** 11;
const MAX_WORLD_SIZE = 2 ** 28;

/** Drag to pan; scroll to zoom. */
export function PreviewMapView({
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
  const containerRef = useRef<HTMLDivElement>(null);
  const hasDraggedRef = useRef(false);
  const reportedCameraRef = useRef<Camera | null>(null);
  const [containerSize, setContainerSize] = useState<Size>({width: 1, height: 1});
  const [region, setRegion] = useState<MapRegion>(initialRegion);
  const [gestureCamera, setGestureCamera] = useState<Camera | null>(null);
  const size = {
    width: containerSize.width,
    height: Math.max(containerSize.height - bottomInset, 1),
  };
  const camera = gestureCamera ?? fitCamera(region, size);

  useImperativeHandle(ref, () => ({
    animateToRegion: nextRegion => {
      setRegion(nextRegion);
      setGestureCamera(null);
    },
  }));

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      // A hidden screen measures zero.
      if (entry && entry.contentRect.width * entry.contentRect.height > 0) {
        setContainerSize(entry.contentRect);
      }
    });
    observer.observe(containerRef.current!);
    return () => observer.disconnect();
  }, []);

  const reportRegion = useEffectEvent(() => {
    // A resize reports the region again, and is not a gesture.
    const isGesture = gestureCamera !== null && gestureCamera !== reportedCameraRef.current;
    reportedCameraRef.current = gestureCamera;
    onRegionChange(getVisibleRegion(camera, size), {isGesture});
  });
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [region, gestureCamera, containerSize]);

  function panCamera({buttons, movementX, movementY}: PointerEvent): void {
    if (buttons === 1 && (movementX !== 0 || movementY !== 0)) {
      hasDraggedRef.current = true;
      setGestureCamera(previousCamera => {
        const {x, y, worldSize} = previousCamera ?? camera;
        return {
          x: x - movementX / worldSize,
          y: y - movementY / worldSize,
          worldSize,
        };
      });
    }
  }

  function zoomCamera({deltaY}: WheelEvent): void {
    const worldSize = camera.worldSize * 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
    setGestureCamera({
      ...camera,
      worldSize: Math.min(Math.max(worldSize, MIN_WORLD_SIZE), MAX_WORLD_SIZE),
    });
  }

  function getScreenPoint(coordinates: Coordinates) {
    return toScreenPoint(projectCoordinates(coordinates), camera, size);
  }
  const userPoint = userPosition && getScreenPoint(userPosition);

  return (
    <div
      ref={containerRef}
      className="preview-map"
      data-testid="map"
      onPointerDown={() => {
        hasDraggedRef.current = false;
      }}
      onPointerMove={panCamera}
      onWheel={zoomCamera}
      onClick={({target, currentTarget}) => {
        if (target === currentTarget && !hasDraggedRef.current) {
          onPress?.();
        }
      }}>
      <MapBackground camera={camera} size={size} />
      {userPoint && (
        <div className="preview-map-user" style={{left: userPoint.x, top: userPoint.y}} />
      )}
      {pins.map(pin => (
        <MapMarker
          key={pin.id}
          pin={pin}
          point={getScreenPoint(pin)}
          isCalloutVisible={isCalloutVisible}
          onPress={onPinPress}
        />
      ))}
    </div>
  );
}
