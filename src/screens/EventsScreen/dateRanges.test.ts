import {formatRange, resolveRange} from './dateRanges';

test.each([
  ['Monday', '2027-01-11'],
  ['Saturday', '2027-01-16'],
  ['Sunday', '2027-01-17'],
])('on %s, this weekend is the Saturday and Sunday of the same week', (_weekday, today) => {
  expect(resolveRange('weekend', today)).toEqual({from: '2027-01-16', to: '2027-01-17'});
});

test('this month ends on its last day', () => {
  expect(resolveRange('month', '2028-02-10')).toEqual({to: '2028-02-29'});
});

test('the next 12 months end a year from today', () => {
  expect(resolveRange('year', '2027-01-10')).toEqual({to: '2028-01-10'});
});

test.each([
  ['2027-02-09', '2027-02-09', '9 Feb 2027'],
  ['2027-02-09', '2027-03-20', '9 Feb to 20 Mar 2027'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 to 2 Jan 2028'],
])('the range from %s to %s is formatted as "%s"', (from, to, expectedText) => {
  expect(formatRange({from, to}).replaceAll('\u00a0', ' ')).toBe(expectedText);
});
