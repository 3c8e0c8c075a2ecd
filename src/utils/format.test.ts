import {formatDistance, formatSpokenDistance} from './format';

test.each([
  [3, '10\u00a0m'],
  [347, '350\u00a0m'],
  [994, '990\u00a0m'],
  [996, '1\u00a0km'],
  [1240, '1.2\u00a0km'],
  [12_600, '13\u00a0km'],
])('%i metres is displayed as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  [350, '350 metres'],
  [1000, '1 kilometre'],
  [1240, '1.2 kilometres'],
])('%i metres is spoken as %s', (meters, expected) => {
  expect(formatSpokenDistance(meters)).toBe(expected);
});
