import clsx from 'clsx';

import {formatLongDate, getToday, parseWallTime} from '@/utils/wallTime';

import {Pressable} from '../Pressable';
import {Text} from '../Text';

interface CalendarDayProps {
  date: string;
  isEndpoint: boolean;
  isInRange: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({date, isEndpoint, isInRange, ...props}: CalendarDayProps) {
  const isToday = date === getToday();
  const isSelected = isEndpoint || isInRange;
  return (
    <Pressable
      role="button"
      label={[formatLongDate(date), isToday && 'today', isSelected && 'selected']
        .filter(Boolean)
        .join(', ')}
      className={clsx(
        'flex-1 items-center justify-center rounded-lg border',
        isToday ? 'border-link' : 'border-transparent',
        isEndpoint && 'bg-primary',
        isInRange && !isEndpoint && 'bg-info-tint',
      )}
      {...props}>
      <Text variant={isSelected ? 'strong' : 'body'} color={isEndpoint ? 'onPrimary' : undefined}>
        {parseWallTime(date).date()}
      </Text>
    </Pressable>
  );
}
