import {View} from 'react-native';

import type {OpeningDay} from '@/api/generated';
import {Text} from '@/components/Text';
import {getToday, parseWallTime} from '@/utils/wallTime';

/** Each day has its date, since holidays change the hours and the page may come from the cache. */
export function OpeningWeek({week}: {week: OpeningDay[]}) {
  return (
    <View className="gap-2 rounded-xl bg-muted p-4">
      {week.map(({date, hours}) => {
        const day = parseWallTime(date);
        const variant = date === getToday() ? 'smallLabel' : 'small';
        return (
          <View
            key={date}
            accessible
            role="group"
            aria-label={`${day.format('dddd D MMMM')}: ${hours.join(', ').replaceAll('–', ' to ')}`}
            className="flex-row flex-wrap justify-between gap-x-4">
            <Text variant={variant}>{day.format('dddd D MMM')}</Text>
            <Text variant={variant} className="shrink">
              {hours.join('\n')}
            </Text>
          </View>
        );
      })}
      <Text variant="small" className="border-t border-divider pt-2">
        Times are local to the place.
      </Text>
    </View>
  );
}
