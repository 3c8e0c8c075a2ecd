import {DATE_FORMAT, formatShortDate, parseWallTime} from '@/utils/wallTime';

export const RANGE_PRESETS = [
  {value: 'year', label: 'Next 12 months'},
  {value: 'weekend', label: 'This weekend'},
  {value: 'month', label: 'This month'},
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number]['value'];

/** Inclusive dates, as `YYYY-MM-DD`. */
export interface DateRange {
  from: string;
  to: string;
}

export type RangeChoice = RangePreset | DateRange;

/** A range that starts now has no `from`: the venue's date can be a day behind the device's. */
export function resolveRange(choice: RangeChoice, today: string): Partial<DateRange> {
  const date = parseWallTime(today);
  switch (choice) {
    case 'year':
      return {to: date.add(1, 'year').format(DATE_FORMAT)};
    case 'month':
      return {to: date.endOf('month').format(DATE_FORMAT)};
    case 'weekend': {
      const sunday = date.add((7 - date.day()) % 7, 'day');
      return {from: sunday.subtract(1, 'day').format(DATE_FORMAT), to: sunday.format(DATE_FORMAT)};
    }
    default:
      return choice;
  }
}

export function formatRange(choice: RangeChoice): string {
  if (typeof choice === 'string') {
    return RANGE_PRESETS.find(({value}) => value === choice)!.label;
  }
  const {from, to} = choice;
  if (from === to) {
    return formatShortDate(from);
  }
  const firstDate = parseWallTime(from);
  const isSameYear = firstDate.isSame(parseWallTime(to), 'year');
  const fromText = isSameYear ? firstDate.format('D\u00a0MMM') : formatShortDate(from);
  return `${fromText} to ${formatShortDate(to)}`;
}
