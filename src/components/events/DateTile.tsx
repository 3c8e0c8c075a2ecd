import {View} from 'react-native';

import {parseWallTime} from '@/utils/wallTime';

import {Text} from '../Text';

export function DateTile({wallTime}: {wallTime: string}) {
  const date = parseWallTime(wallTime);
  return (
    <View className="min-h-[60px] min-w-14 items-center justify-center self-start rounded-xl bg-info-tint px-2 py-1.5">
      <Text variant="caption" color="info">
        {date.format('ddd').toUpperCase()}
      </Text>
      <Text variant="display" role="none" color="info" className="-my-0.5">
        {date.date()}
      </Text>
    </View>
  );
}
