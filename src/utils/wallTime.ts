import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const DATE_FORMAT = 'YYYY-MM-DD';

/**
 * Parses a date or a venue's wall time, neither of which has an offset. UTC has no daylight-saving
 * gaps, so the result keeps its fields whatever the device's time zone.
 */
export function parseWallTime(text: string): Dayjs {
  return dayjs.utc(text);
}

/** Today's date on the device, as `YYYY-MM-DD`. */
export function getToday(): string {
  return dayjs().format(DATE_FORMAT);
}

export function formatLongDate(date: string): string {
  return parseWallTime(date).format('dddd D MMMM YYYY');
}

/** Its no-break spaces keep the date on one line. */
export function formatShortDate(date: string): string {
  return parseWallTime(date).format('D\u00a0MMM\u00a0YYYY');
}
