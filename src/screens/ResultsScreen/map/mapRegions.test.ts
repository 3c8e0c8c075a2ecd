import {getBoundingRegion, getRegionArea} from './mapRegions';

test('results on both sides of the antimeridian fit a narrow region', () => {
  const region = getBoundingRegion({lat: -16.8, lon: 179.9}, [{lat: -16.8, lon: -179.7}]);

  expect(region.lon).toBeCloseTo(-179.9);
  expect(region.lonDelta).toBeCloseTo(0.6);
});

test('an area wider than the API allows is searched at 50 km', () => {
  expect(getRegionArea({lat: 48, lon: 2, latDelta: 20, lonDelta: 20}).radiusKm).toBe(50);
});

test('a map panned past the antimeridian gives a valid longitude', () => {
  expect(getRegionArea({lat: 0, lon: 181, latDelta: 0.1, lonDelta: 0.1}).lon).toBe(-179);
});
