import {View} from 'react-native';

import type {VideoSurfaceProps} from '@/device';

/** Tests raise its events by name: `fireEvent(screen.getByTestId('video'), 'error')`. */
export function FakeVideoSurface({isPaused}: VideoSurfaceProps) {
  return <View testID="video" aria-label={isPaused ? 'Paused' : 'Playing'} />;
}
