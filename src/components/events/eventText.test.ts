import {formatCompactSchedule, formatScheduleLines, formatTimeZone} from './eventText';

test('a night that runs past midnight is summarised by its start', () => {
  const times = {localStart: '2100-07-10T22:00', localEnd: '2100-07-11T02:00'};

  expect(formatCompactSchedule(times)).toBe('10 Jul 2100, 22:00');
});

test('a festival is summarised by its first and last days', () => {
  const times = {localStart: '2100-07-10T10:00', localEnd: '2100-07-12T18:00'};

  expect(formatCompactSchedule(times)).toBe('10 Jul 2100 to 12 Jul 2100');
});

test('the full schedule of an event over several days names both dates', () => {
  expect(
    formatScheduleLines({localStart: '2027-07-10T22:00', localEnd: '2027-07-11T02:00'}),
  ).toEqual(['Saturday 10 July 2027, 22:00', 'to Sunday 11 July 2027, 02:00']);
});

test('a time zone is named after its city', () => {
  expect(formatTimeZone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
});
