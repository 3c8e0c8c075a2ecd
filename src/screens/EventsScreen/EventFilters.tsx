import {ScrollView, View} from 'react-native';

import {Chip} from '@/components/Chip';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';
import type {SearchOrigin} from '@/hooks/useSearchOrigin';

import {RANGE_PRESETS, type RangeChoice, formatRange} from './dateRanges';

interface EventFiltersProps {
  origin: SearchOrigin;
  range: RangeChoice;
  onChangeRange: (range: RangeChoice) => void;
  onChooseCity: () => void;
  onChooseDates: () => void;
}

export function EventFilters({
  origin,
  range,
  onChangeRange,
  onChooseCity,
  onChooseDates,
}: EventFiltersProps) {
  const {isCramped, isWide} = useLayout();
  const locationName = origin.city?.name ?? 'Your location';
  // Stacked presets would fill the window, so with `isCramped` they are in the date sheet.
  const inlinePresets = isCramped ? [] : RANGE_PRESETS;
  const rangeText = isCramped || typeof range !== 'string' ? formatRange(range) : null;
  const chips = (
    <>
      <Chip
        label={rangeText ?? 'Dates'}
        accessibleLabel={rangeText ? `Choose dates, ${rangeText}` : 'Choose dates'}
        icon="calendar-range"
        isSelected={rangeText !== null}
        onPress={onChooseDates}
      />
      {inlinePresets.map(({value, label}) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={range === value}
          onPress={() => onChangeRange(value)}
        />
      ))}
    </>
  );

  return (
    <View className="gap-3 pb-2 pt-1">
      <Pressable
        role="button"
        label={`${locationName}, within 30 kilometres. Change location`}
        onPress={onChooseCity}
        className="mx-5 flex-row items-center gap-3 rounded-xl bg-muted px-3.5 py-2">
        {!isCramped && (
          <Icon name={origin.city ? 'map-marker-outline' : 'crosshairs-gps'} color="link" />
        )}
        <View className="flex-1">
          <Text variant="action">{locationName}</Text>
          <Text variant="small">Within 30 km</Text>
        </View>
        <Icon name="chevron-down" color="secondary" />
      </Pressable>
      {isCramped || isWide ? (
        <View className="flex-row flex-wrap gap-2 px-5">{chips}</View>
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="flex-row gap-2 px-5">{chips}</View>
        </ScrollView>
      )}
    </View>
  );
}
