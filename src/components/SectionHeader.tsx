import {View} from 'react-native';

import {Pressable} from './Pressable';
import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  action?: {label: string; accessibleLabel?: string; onPress: () => void};
}

export function SectionHeader({title, action}: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text variant="title" className="shrink">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          label={action.accessibleLabel ?? action.label}
          onPress={action.onPress}
          className="items-end justify-center">
          <Text variant="label" color="link">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
