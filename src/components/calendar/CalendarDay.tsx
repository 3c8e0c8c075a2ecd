import clsx from 'clsx';

import {useLayout} from '@/hooks/useLayout';
import {formatLongDate, getToday, parseWallTime} from '@/utils/wallTime';

import {Pressable} from '../Pressable';
import {Text} from '../Text';

/** Above this scale, two digits are wider than a seventh of a phone. */
const MAXIMUM_FONT_SCALE = 2;

interface CalendarDayProps {
  date: string;
  isEndpoint: boolean;
  isInRange: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({date, isEndpoint, isInRange, ...props}: CalendarDayProps) {
  const {isCramped} = useLayout();
  const isToday = date === getToday();
  const isSelected = isEndpoint || isInRange;
  const regularVariant = isSelected ? 'strong' : 'body';
  return (
    <Pressable
      role="button"
      label={[formatLongDate(date), isToday && 'today', isSelected && 'selected']
        .filter(Boolean)
        .join(', ')}
      className={clsx(
        'flex-1 items-center justify-center border',
        isToday ? 'border-link' : 'border-transparent',
        isEndpoint && 'bg-primary',
        isInRange ? 'bg-info-tint' : 'rounded-lg',
      )}
      {...props}>
      <Text
        variant={isCramped ? 'smallLabel' : regularVariant}
        color={isEndpoint ? 'onPrimary' : undefined}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {parseWallTime(date).date()}
      </Text>
    </Pressable>
  );
}
