import {View} from 'react-native';

import type {CitySummary} from '@/api/generated';
import {useLayout} from '@/hooks/useLayout';

import {Icon, type IconName} from '../Icon';
import {Pressable} from '../Pressable';
import {Text} from '../Text';

interface CityRowProps {
  city: CitySummary;
  onPress: () => void;
  title?: string;
  icon?: IconName;
  /** Marks a row outside a list as a link. */
  hasChevron?: boolean;
}

export function CityRow({
  city,
  onPress,
  title = city.name,
  icon = 'map-marker-outline',
  hasChevron,
}: CityRowProps) {
  const {isCramped} = useLayout();
  const area = [city.region, city.country].filter(Boolean).join(', ');
  return (
    <Pressable
      role="button"
      label={`${title}, ${area}`}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2.5">
      {!isCramped && (
        <View className="size-10 items-center justify-center rounded-full bg-info-tint">
          <Icon name={icon} size={22} color="info" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="small">{area}</Text>
      </View>
      {hasChevron && <Icon name="chevron-right" size={22} color="secondary" />}
    </Pressable>
  );
}
