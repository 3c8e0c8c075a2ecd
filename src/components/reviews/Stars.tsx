import {View} from 'react-native';

import {Icon, type IconName} from '../Icon';

export const RATINGS = [1, 2, 3, 4, 5];

function getStarIcon(rating: number, starNumber: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starNumber) {
    return 'star';
  }
  return roundedRating + 0.5 === starNumber ? 'star-half-full' : 'star-outline';
}

/** Decorative: its parent's label says the rating. */
export function Stars({rating}: {rating: number}) {
  return (
    <View className="flex-row">
      {RATINGS.map(number => (
        <Icon key={number} name={getStarIcon(rating, number)} size={18} color="star" />
      ))}
    </View>
  );
}
