import {parseTimeText, validateEnd} from './schedule';

test.each([
  ['19:30', '19:30'],
  ['1930', '19:30'],
  ['930', '09:30'],
  ['9', '09:00'],
  ['19.30', '19:30'],
  ['7:30 pm', '19:30'],
  ['12am', '00:00'],
  [' 00:05 ', '00:05'],
])('"%s" is read as %s', (timeText, expectedTime) => {
  expect(parseTimeText(timeText)).toBe(expectedTime);
});

test.each(['', '24:00', '19:60', '13pm', '19:3', 'noon'])('"%s" is not a time', timeText => {
  expect(parseTimeText(timeText)).toBeNull();
});

test('an event may end when it starts', () => {
  const start = {date: '2027-07-10', timeText: '9'};

  expect(validateEnd({date: '2027-07-10', timeText: '09:00'}, start)).toBe(true);
});
