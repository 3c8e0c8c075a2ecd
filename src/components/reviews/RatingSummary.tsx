import {View} from 'react-native';

import type {ReviewSummary} from '@/api/generated';
import {useLayout} from '@/hooks/useLayout';
import {formatCount} from '@/utils/format';

import {Icon} from '../Icon';
import {Text} from '../Text';
import {RATINGS, Stars} from './Stars';

export function RatingSummary({summary}: {summary: ReviewSummary}) {
  const {isCramped} = useLayout();
  const {ratingCount, ratingAvg, accessibilityRatingAvg, ratingDistribution} = summary;
  if (ratingAvg === null || accessibilityRatingAvg === null) {
    return null;
  }
  const countLabel = formatCount(ratingCount, 'review');
  const bars = RATINGS.map(rating => ({
    rating,
    count: ratingDistribution[rating - 1] ?? 0,
  })).reverse();
  const label = [
    `Rated ${ratingAvg.toFixed(1)} out of 5 from ${countLabel}`,
    `Accessibility ${accessibilityRatingAvg.toFixed(1)} out of 5`,
    ...bars.filter(bar => bar.count > 0).map(bar => `${bar.count} gave ${bar.rating}`),
  ].join('. ');

  return (
    <View accessible role="img" aria-label={label} className="gap-3 rounded-xl bg-muted p-4">
      <View className={isCramped ? 'gap-3' : 'flex-row items-center gap-6'}>
        <View className="items-center gap-0.5">
          <Text variant="strong" style={{fontSize: 40, lineHeight: 46}}>
            {ratingAvg.toFixed(1)}
          </Text>
          <Stars rating={ratingAvg} />
          <Text variant="small">{countLabel}</Text>
        </View>
        <View className="grow gap-0.5">
          {bars.map(({rating, count}) => (
            <View key={rating} className="flex-row items-center gap-2">
              <Text variant="caption" style={{fontVariant: ['tabular-nums']}}>
                {rating}
              </Text>
              <View className="h-2 flex-1 overflow-hidden rounded-full bg-divider">
                <View
                  className="h-2 rounded-full bg-star"
                  style={{width: `${(100 * count) / ratingCount}%`}}
                />
              </View>
            </View>
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 border-t border-divider pt-3">
        {!isCramped && <Icon name="human" size={20} color="info" />}
        <Text variant="label" className="grow">
          Accessibility
        </Text>
        <Text variant="strong">{accessibilityRatingAvg.toFixed(1)} out of 5</Text>
      </View>
    </View>
  );
}
