import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';

const CARD_COUNT = 4;

export function NewsSkeleton({isWide}: {isWide: boolean}) {
  return (
    <Skeleton label="Loading news">
      <View className="flex-row flex-wrap">
        {Array.from({length: CARD_COUNT}, (_, index) => (
          <View key={index} className={`gap-2.5 px-5 pb-6 pt-2 ${isWide ? 'w-1/2' : 'w-full'}`}>
            <View className="aspect-video rounded-xl bg-neutral-tint" />
            <View className="h-5 w-4/5 rounded-md bg-neutral-tint" />
            <View className="h-4 w-3/5 rounded-md bg-neutral-tint" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
