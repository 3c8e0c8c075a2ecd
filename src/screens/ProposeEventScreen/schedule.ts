/** A date and a time of day at the venue, as entered. */
export interface DateTimeValue {
  /** `YYYY-MM-DD`. */
  date: string | null;
  timeText: string;
}

const TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]?(\d{2}))? ?(am|pm)?$/i;

/** Reads "19:30", "1930", "19" or "7.30pm" as `HH:mm`. A number pad may have no colon. */
export function parseTimeText(timeText: string): string | null {
  const match = TIME_PATTERN.exec(timeText.trim());
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || Number(minuteText) > 59) {
    return null;
  }
  if (meridiem) {
    hour = (hour % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0);
  }
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** `YYYY-MM-DDTHH:mm`, or null while either part is missing or invalid. */
export function convertToWallTime({date, timeText}: DateTimeValue): string | null {
  const time = parseTimeText(timeText);
  return date && time ? `${date}T${time}` : null;
}

export function validateDateTime(value: DateTimeValue): string | true {
  if (!value.date) {
    return value.timeText === '' ? 'Choose a date and enter a time.' : 'Choose a date.';
  }
  return parseTimeText(value.timeText) !== null || 'Enter a 24-hour time, such as 19:30.';
}

/** Whether the start is past depends on the venue's time zone, so the server checks that. */
export function validateEnd(end: DateTimeValue, start: DateTimeValue): string | true {
  const [startWallTime, endWallTime] = [convertToWallTime(start), convertToWallTime(end)];
  if (startWallTime && endWallTime && endWallTime < startWallTime) {
    return 'The end cannot be before the start.';
  }
  return validateDateTime(end);
}
