import clsx from 'clsx';
import type {Dayjs} from 'dayjs';
import {useState} from 'react';
import {View} from 'react-native';

import {useDevice} from '@/device';
import {useLayout} from '@/hooks/useLayout';
import {DATE_FORMAT, parseWallTime} from '@/utils/wallTime';

import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {CalendarDay} from './CalendarDay';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONTH_FORMAT = 'MMMM YYYY';
/** Enough for any month. A constant height keeps the month buttons under the user's thumb. */
const WEEK_COUNT = 6;

interface CalendarProps {
  /** Every date is `YYYY-MM-DD`. */
  minimumDate: string;
  firstDate: string | null;
  /** With `firstDate`, marks a range. */
  lastDate?: string | null;
  onSelect: (date: string) => void;
}

/** Weeks from Monday, with null outside `month`. */
function listWeeks(month: Dayjs): (string | null)[][] {
  const firstMonday = month.subtract((month.day() + 6) % 7, 'day');
  return Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    WEEKDAY_INITIALS.map((_initial, dayIndex) => {
      const date = firstMonday.add(weekIndex * 7 + dayIndex, 'day');
      return date.isSame(month, 'month') ? date.format(DATE_FORMAT) : null;
    }),
  );
}

/** Not a library's calendar: here each day speaks its full date and state, and its text scales. */
export function Calendar({minimumDate, firstDate, lastDate, onSelect}: CalendarProps) {
  const {accessibility} = useDevice();
  const {isCramped, isNarrow} = useLayout();
  const [month, setMonth] = useState(() =>
    parseWallTime(firstDate ?? minimumDate).startOf('month'),
  );

  function changeMonth(monthOffset: number) {
    const newMonth = month.add(monthOffset, 'month');
    setMonth(newMonth);
    accessibility.announce(newMonth.format(MONTH_FORMAT));
  }

  return (
    // Seven 44 pt targets need part of the gutter on a 320 pt screen.
    <View className={clsx('gap-0.5', isNarrow && '-mx-3.5')}>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={month.format(DATE_FORMAT) <= minimumDate}
          onPress={() => changeMonth(-1)}
        />
        <Text variant="heading" className="flex-1 text-center">
          {month.format(isCramped ? 'MMM YYYY' : MONTH_FORMAT)}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => changeMonth(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="min-h-11 flex-row">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} className="flex-1 flex-row">
              {date && (
                <CalendarDay
                  date={date}
                  isEndpoint={date === firstDate || date === lastDate}
                  isInRange={Boolean(firstDate && lastDate && date > firstDate && date < lastDate)}
                  isDisabled={date < minimumDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
