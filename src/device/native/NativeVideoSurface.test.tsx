import {render, screen} from '@testing-library/react-native';

import {NativeVideoSurface} from './NativeVideoSurface';

jest.mock('react-native-video', () => 'Video');

test('the rendition is stretched to its layer and loops', () => {
  render(<NativeVideoSurface uri="https://waywell.example/tour.mp4" isPaused isMuted />);

  expect(screen.root.props).toMatchObject({
    source: {uri: 'https://waywell.example/tour.mp4'},
    resizeMode: 'stretch',
    repeat: true,
    paused: true,
    muted: true,
  });
});

test.each([
  ['onReadyForDisplay', undefined, 'onReady', []],
  ['onBuffer', {isBuffering: true}, 'onBufferingChange', [true]],
  ['onError', {error: {errorCode: '22004'}}, 'onError', []],
])('%s(%j) calls %s', (eventName, event, callbackName, expectedArguments) => {
  const callback = jest.fn();
  render(<NativeVideoSurface uri="tour.mp4" {...{[callbackName]: callback}} />);

  screen.root.props[eventName](...(event ? [event] : []));

  expect(callback).toHaveBeenCalledWith(...expectedArguments);
});
