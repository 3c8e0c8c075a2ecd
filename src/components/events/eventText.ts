import type {EventSummary} from '@/api/generated';
import {formatLongDate, getToday, parseWallTime} from '@/utils/wallTime';

type EventTimes = Pick<EventSummary, 'localStart' | 'localEnd'>;
type EventVenue = Pick<EventSummary, 'placeName' | 'address' | 'city'>;

export function hasEventEnded({endAt}: Pick<EventSummary, 'endAt'>): boolean {
  return Date.parse(endAt) < Date.now();
}

export function hasEventStarted({startAt}: Pick<EventSummary, 'startAt'>): boolean {
  return Date.parse(startAt) <= Date.now();
}

function isSingleDay({localStart, localEnd}: EventTimes): boolean {
  return parseWallTime(localStart).isSame(parseWallTime(localEnd), 'day');
}

export function formatClockTime(wallTime: string): string {
  return parseWallTime(wallTime).format('HH:mm');
}

function formatCompactDate(wallTime: string): string {
  const date = parseWallTime(wallTime);
  return date.format(date.isSame(parseWallTime(getToday()), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "16 Jan, 09:00", or "16 Jan to 18 Jan" for an event that lasts a day or more. */
export function formatCompactSchedule({localStart, localEnd}: EventTimes): string {
  return parseWallTime(localEnd).diff(parseWallTime(localStart), 'day') === 0
    ? `${formatCompactDate(localStart)}, ${formatClockTime(localStart)}`
    : `${formatCompactDate(localStart)} to ${formatCompactDate(localEnd)}`;
}

/** Two lines that hold the full dates and times. */
export function formatScheduleLines(event: EventTimes): [string, string] {
  const [startTime, endTime] = [formatClockTime(event.localStart), formatClockTime(event.localEnd)];
  if (isSingleDay(event)) {
    const times = startTime === endTime ? startTime : `${startTime} to ${endTime}`;
    return [formatLongDate(event.localStart), times];
  }
  return [
    `${formatLongDate(event.localStart)}, ${startTime}`,
    `to ${formatLongDate(event.localEnd)}, ${endTime}`,
  ];
}

/** "America/New_York" becomes "New York time". */
export function formatTimeZone(timeZone: string): string {
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}

export function formatVenueName({placeName, address, city}: EventVenue): string {
  return placeName ?? address ?? city;
}

/** What `formatVenueName` leaves out. A dot separates the city, which may be only a nearby one. */
export function formatVenueLocation({placeName, address, city}: EventVenue): string {
  return [placeName && address, city].filter(Boolean).join(' · ');
}
