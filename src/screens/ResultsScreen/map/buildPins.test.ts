import {createPlaceSummary} from '../../../../dev/fakes/api/placeFixtures';
import {buildPins} from './buildPins';

/** About 11 m apart. */
const NEIGHBOURS = [0, 1, 2].map(index =>
  createPlaceSummary({id: String(index), lat: 51.45 + index / 10_000, certified: index === 0}),
);

test('places that would overlap share one counted pin', () => {
  expect(buildPins(NEIGHBOURS, null, 12)).toMatchObject([{kind: 'cluster', placeCount: 3}]);
});

test('the selected place always has its own pin', () => {
  expect(buildPins(NEIGHBOURS, '1', 12)).toMatchObject([
    {kind: 'cluster', placeCount: 2},
    {kind: 'place', id: '1', isSelected: true},
  ]);
});

test('places at one address separate at the closest zoom', () => {
  const places = [createPlaceSummary({id: '1'}), createPlaceSummary({id: '2'})];

  expect(buildPins(places, null, 19).map(pin => pin.kind)).toEqual(['place', 'place']);
});

test('only the pin of a certified place is marked as certified', () => {
  expect(buildPins(NEIGHBOURS, null, 19).filter(pin => pin.isCertified)).toMatchObject([{id: '0'}]);
});

test('a cluster that moves aside for the selected pin keeps its centroid', () => {
  const [cluster] = buildPins(NEIGHBOURS, '1', 12);

  expect(cluster.lat).not.toBeCloseTo(51.4501, 4);
  expect(cluster.centroid.lat).toBeCloseTo(51.4501, 4);
});
