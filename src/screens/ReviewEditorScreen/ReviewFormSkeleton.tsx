import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';

const RATING_FIELD_KEYS = [1, 2];

export function ReviewFormSkeleton() {
  return (
    <Skeleton label="Loading your review">
      <View className="gap-7 px-5 pt-1">
        <View className="h-7 w-3/5 rounded-md bg-neutral-tint" />
        {RATING_FIELD_KEYS.map(key => (
          <View key={key} className="gap-3">
            <View className="h-5 w-2/5 rounded-md bg-neutral-tint" />
            <View className="h-12 w-56 rounded-lg bg-neutral-tint" />
          </View>
        ))}
        <View className="gap-3">
          <View className="h-5 w-2/5 rounded-md bg-neutral-tint" />
          <View className="h-36 rounded-lg bg-neutral-tint" />
        </View>
      </View>
    </Skeleton>
  );
}
