import {canShowCallout, getOffset, getZoomLevel, separatePins} from './pinLayout';

const MAP_WIDTH = 360;
/** On the equator, where one point of the map is 0.0001 degrees in both directions. */
const REGION = {lat: 0, lon: 0, latDelta: 0.06, lonDelta: 0.036};
const ZOOM_LEVEL = getZoomLevel(REGION.lonDelta, MAP_WIDTH);

function createPin(x: number, y: number, overrides = {}) {
  return {kind: 'place', title: 'The Linden Café', lat: y / 10_000, lon: x / 10_000, ...overrides};
}

function getDistance(first, second): number {
  const {x, y} = getOffset(first, second, ZOOM_LEVEL);
  return Math.hypot(x, y);
}

const SELECTED_PIN = createPin(0, 0, {isSelected: true});

test.each(['cluster', 'place'])('a %s pin under the selected pin moves clear of it', kind => {
  const [movedPin] = separatePins([createPin(5, 0, {kind}), SELECTED_PIN], ZOOM_LEVEL);

  expect(getDistance(movedPin, SELECTED_PIN)).toBeGreaterThanOrEqual(54);
});

test('the selected pin stays at its place', () => {
  expect(separatePins([SELECTED_PIN, createPin(5, 0)], ZOOM_LEVEL)[0]).toEqual(SELECTED_PIN);
});

test('where a place pin and a cluster overlap, the place pin stays', () => {
  const pins = [createPin(0, 0), createPin(20, 0, {kind: 'cluster'})];

  expect(separatePins(pins, ZOOM_LEVEL)[0]).toEqual(pins[0]);
});

test('a pin does not move onto another pin', () => {
  const pins = [createPin(0, -20, {kind: 'cluster'}), createPin(0, -70), SELECTED_PIN];

  const [cluster, neighbour] = separatePins(pins, ZOOM_LEVEL);

  expect(getDistance(cluster, neighbour)).toBeGreaterThanOrEqual(44);
});

test('pins that do not overlap stay', () => {
  const pins = [createPin(70, 0), createPin(0, 70, {kind: 'cluster'}), SELECTED_PIN];

  expect(separatePins(pins, ZOOM_LEVEL)).toEqual(pins);
});

test.each([
  ['a pin below', true, [SELECTED_PIN, createPin(0, -60)]],
  ['a pin above', false, [SELECTED_PIN, createPin(40, 60)]],
  ['the edge of the map beside', false, [createPin(-150, 0, {isSelected: true})]],
  ['a title too long for', false, [{...SELECTED_PIN, title: 'The Linden Café and Reading Rooms'}]],
])('with %s the selected pin, canShowCallout is %s', (_, expectedResult, pins) => {
  expect(canShowCallout(pins, REGION, MAP_WIDTH)).toBe(expectedResult);
});
