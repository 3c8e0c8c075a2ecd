import {type CSSProperties, useEffect, useRef} from 'react';

import type {VideoSurfaceProps} from '@/device';

const FILL_STYLE: CSSProperties = {
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  objectFit: 'fill',
  pointerEvents: 'none',
};

export function PreviewVideoSurface({
  uri,
  isPaused,
  isMuted,
  onReady,
  onBufferingChange,
  onError,
}: VideoSurfaceProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // play() rejects when a pause interrupts it. Media failures arrive as the error event.
      videoRef.current?.play().catch(() => undefined);
    }
  }, [isPaused, uri]);

  return (
    <video
      ref={videoRef}
      src={uri}
      muted={isMuted}
      loop
      playsInline
      preload="auto"
      style={FILL_STYLE}
      onLoadedData={onReady}
      onWaiting={() => onBufferingChange(true)}
      onCanPlay={() => onBufferingChange(false)}
      onError={onError}
    />
  );
}
