import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';

import type {VideoSurfaceProps} from '../videoTypes';

export function NativeVideoSurface({
  uri,
  isPaused,
  isMuted,
  onReady,
  onBufferingChange,
  onError,
}: VideoSurfaceProps) {
  const source = useMemo(() => ({uri}), [uri]);
  return (
    <Video
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="stretch"
      repeat
      paused={isPaused}
      muted={isMuted}
      // A muted tour leaves the user's own audio playing; unmuting overrides the silent switch.
      disableFocus={isMuted}
      mixWithOthers={isMuted ? 'mix' : 'duck'}
      ignoreSilentSwitch="ignore"
      onReadyForDisplay={onReady}
      onBuffer={({isBuffering}) => onBufferingChange(isBuffering)}
      onError={() => onError()}
    />
  );
}
