import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {formatCount} from '@/utils/format';

/** A shortcut to the reviews, which are the last section of a long page. */
export function RatingsButton({place}: {place: PlaceDetail}) {
  const navigation = useNavigation();
  const {id, name, ratingAvg, ratingCount, accessibilityRatingAvg} = place;
  if (ratingAvg === null || accessibilityRatingAvg === null) {
    return null;
  }
  const overallText = ratingAvg.toFixed(1);
  const accessText = accessibilityRatingAvg.toFixed(1);

  return (
    <Pressable
      role="button"
      label={`Rated ${overallText} out of 5 from ${formatCount(ratingCount, 'review')}, Access rated ${accessText} out of 5`}
      accessibilityHint="Opens the reviews"
      onPress={() =>
        navigation.navigate('Reviews', {targetType: 'place', targetId: id, targetName: name})
      }
      // The negative margin keeps the 44 pt target from making its line of text taller.
      className="-my-3 max-w-full flex-row flex-wrap items-center gap-x-2 py-3">
      <View className="flex-row items-center gap-0.5">
        <Icon name="star" size={16} color="star" />
        <Text variant="smallLabel" color="link">{`${overallText} (${ratingCount})`}</Text>
      </View>
      <View className="flex-row items-center">
        <Text variant="smallLabel" color="link">{`Access ${accessText}`}</Text>
        <Icon name="chevron-right" size={18} color="link" />
      </View>
    </Pressable>
  );
}
