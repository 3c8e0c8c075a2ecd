import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {NativeMapView} from './NativeMapView';

jest.mock('react-native-maps', () => ({__esModule: true, default: 'MapView', Marker: 'Marker'}));

const region = {lat: 51.45, lon: -2.59, latDelta: 0.1, lonDelta: 0.2};
const nativeRegion = {latitude: 51.45, longitude: -2.59, latitudeDelta: 0.1, longitudeDelta: 0.2};
const pin = {
  kind: 'place',
  id: '1',
  title: 'The Linden Café',
  lat: 51.45,
  lon: -2.59,
  category: 'food_drink',
  isCertified: true,
  isSelected: false,
};

function renderMap(overrides = {}) {
  const commands = {animateToRegion: jest.fn(), showCallout: jest.fn(), hideCallout: jest.fn()};
  const props = {
    ref: createRef(),
    onPinPress: jest.fn(),
    onPress: jest.fn(),
    onRegionChange: jest.fn(),
  };
  render(<NativeMapView initialRegion={region} pins={[pin]} {...props} {...overrides} />, {
    createNodeMock: () => commands,
  });
  return {...props, commands, map: screen.UNSAFE_getByType('MapView')};
}

test('a marker is an image with a title and no child view', () => {
  renderMap();

  const marker = screen.getByLabelText('The Linden Café');

  expect(marker.props).toMatchObject({
    title: 'The Linden Café',
    image: {testUri: expect.stringContaining('pins/certified.png')},
  });
  expect(marker).toBeEmptyElement();
});

test('pressing a marker reports its pin', () => {
  const {onPinPress} = renderMap();

  fireEvent.press(screen.getByLabelText('The Linden Café'));

  expect(onPinPress).toHaveBeenCalledWith(pin);
});

test('a marker press that reaches the map is not a press on the map', () => {
  const {map, onPress} = renderMap();

  fireEvent.press(map, {nativeEvent: {action: 'marker-press'}});

  expect(onPress).not.toHaveBeenCalled();
});

test('the selected marker shows its callout', () => {
  const {commands} = renderMap({pins: [{...pin, isSelected: true}], isCalloutVisible: true});

  expect(commands.showCallout).toHaveBeenCalledTimes(1);
});

test('with isCalloutVisible=false the selected marker closes the callout that a press opened', () => {
  const {commands} = renderMap({pins: [{...pin, isSelected: true}], isCalloutVisible: false});

  expect(commands.hideCallout).toHaveBeenCalledTimes(1);
  expect(commands.showCallout).not.toHaveBeenCalled();
});

test('a movement after a touch is a gesture, although Apple Maps does not say so', () => {
  const {map, onRegionChange} = renderMap();

  fireEvent(map, 'touchStart');
  fireEvent(map, 'regionChangeComplete', nativeRegion, {});

  expect(onRegionChange).toHaveBeenCalledWith(region, {isGesture: true});
});

test('an animation after a touch is not a gesture', () => {
  const {map, ref, onRegionChange} = renderMap();
  fireEvent(map, 'touchStart');

  ref.current.animateToRegion(region);
  fireEvent(map, 'regionChangeComplete', nativeRegion, {isGesture: false});

  expect(onRegionChange).toHaveBeenCalledWith(region, {isGesture: false});
});

test('a view across the antimeridian has a positive width', () => {
  const {map, onRegionChange} = renderMap();

  fireEvent(map, 'regionChangeComplete', {...nativeRegion, longitudeDelta: -358}, {});

  expect(onRegionChange.mock.lastCall[0].lonDelta).toBe(2);
});

test('padding waits until the map is ready', () => {
  const {map} = renderMap({bottomInset: 120});
  expect(map.props.mapPadding).toBeUndefined();

  fireEvent(map, 'mapReady');

  expect(map.props.mapPadding).toEqual({top: 0, right: 0, bottom: 120, left: 0});
});
