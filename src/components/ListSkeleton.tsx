import {View} from 'react-native';

import {Skeleton} from './Skeleton';

interface ListSkeletonProps {
  label?: string;
  rowCount?: number;
}

export function ListSkeleton({label, rowCount = 5}: ListSkeletonProps) {
  return (
    <Skeleton label={label}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="flex-row gap-4 p-5">
          <View className="flex-1 gap-2.5">
            <View className="h-5 w-2/5 rounded-md bg-neutral-tint" />
            <View className="h-5 w-4/5 rounded-md bg-neutral-tint" />
            <View className="h-4 w-3/5 rounded-md bg-neutral-tint" />
          </View>
          <View className="size-[72px] rounded-xl bg-neutral-tint" />
        </View>
      ))}
    </Skeleton>
  );
}
