import {createPlaceSummary} from '../../../dev/fakes/api/placeFixtures';
import {formatResultSetSummary} from './formatResultSetSummary';

test('the summary names the city of the nearest place', () => {
  const items = [
    createPlaceSummary({city: 'Bath', distanceMeters: 18_000}),
    createPlaceSummary({city: 'Bristol', distanceMeters: 200}),
  ];

  expect(formatResultSetSummary([{items}])).toBe('2 places around Bristol');
});

test('the summary of an empty search names no city', () => {
  expect(formatResultSetSummary([{items: []}])).toBe('0 places');
});
