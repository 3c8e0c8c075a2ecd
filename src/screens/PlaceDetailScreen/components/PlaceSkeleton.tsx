import clsx from 'clsx';
import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';
import {useLayout} from '@/hooks/useLayout';

const FACT_ROW_KEYS = [1, 2, 3, 4];

export function PlaceSkeleton() {
  const {isWide} = useLayout();
  return (
    <Skeleton label="Loading the place">
      <View className={clsx('gap-10 px-5', isWide && 'flex-row')}>
        <View className={clsx('gap-3', isWide && 'w-[44%]')}>
          <View className="h-8 w-3/4 rounded-md bg-neutral-tint" />
          <View className="h-4 w-1/2 rounded-md bg-neutral-tint" />
          <View className="my-1 h-40 rounded-xl bg-neutral-tint" />
          <View className="h-5 w-2/3 rounded-md bg-neutral-tint" />
          <View className="h-5 w-2/5 rounded-md bg-neutral-tint" />
        </View>
        <View className={clsx('gap-6', isWide && 'flex-1')}>
          {FACT_ROW_KEYS.map(key => (
            <View key={key} className="flex-row gap-3">
              <View className="size-6 rounded-full bg-neutral-tint" />
              <View className="h-10 flex-1 rounded-md bg-neutral-tint" />
              <View className="h-6 w-14 rounded-md bg-neutral-tint" />
            </View>
          ))}
        </View>
      </View>
    </Skeleton>
  );
}
