import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {createCitySearchQuery} from '@/api/cityQueries';
import {getErrorMessage} from '@/api/errors';
import type {CitySummary} from '@/api/generated';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';
import {useIsOnline} from '@/hooks/useIsOnline';

import {Notice} from '../Notice';
import {OfflineNotice} from '../OfflineNotice';
import {SearchField} from '../SearchField';
import {Skeleton} from '../Skeleton';
import {CityRow} from './CityRow';

export const OFFLINE_CITY_MESSAGE = 'You are offline. Finding a city needs a connection.';

interface CitySearchProps {
  onSelect: (city: CitySummary) => void;
  /** Displayed while the field is empty. */
  children?: ReactNode;
}

export function CitySearch({onSelect, children}: CitySearchProps) {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const {
    data: cities,
    error,
    refetch,
    isPlaceholderData,
  } = useQuery({
    ...createCitySearchQuery(useApiClient(), {q: query}),
    placeholderData: query === '' ? undefined : keepPreviousData,
  });
  const isCurrent = query === text.trim() && !isPlaceholderData;
  const bestCity = isCurrent ? cities?.[0] : undefined;
  useAnnouncement(bestCity && `Cities found. The first is ${bestCity.name}, ${bestCity.country}.`);

  function renderMatches() {
    if (error && !isOnline) {
      return <OfflineNotice message={OFFLINE_CITY_MESSAGE} isAnnounced />;
    }
    if (error) {
      return (
        <Notice
          tone="negative"
          message={getErrorMessage(error)}
          action={{label: 'Try again', onPress: () => refetch()}}
        />
      );
    }
    if (!cities) {
      return (
        <Skeleton label="Looking for cities">
          {[0, 1, 2].map(index => (
            <View key={index} className="flex-row items-center gap-3 py-3">
              <View className="size-10 rounded-full bg-neutral-tint" />
              <View className="flex-1 gap-2">
                <View className="h-4 w-2/5 rounded-lg bg-neutral-tint" />
                <View className="h-3 w-3/5 rounded-lg bg-neutral-tint" />
              </View>
            </View>
          ))}
        </Skeleton>
      );
    }
    if (cities.length === 0) {
      return (
        <Notice
          tone="neutral"
          isAnnounced
          message="We don’t know that city. Check the spelling, or try a larger town nearby."
        />
      );
    }
    return cities.map(city => <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />);
  }

  return (
    <View className="gap-3 pt-1">
      <SearchField
        label="City"
        placeholder="Type a city or town"
        shortPlaceholder="City"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => bestCity && onSelect(bestCity)}
      />
      <View>{text.trim() === '' ? children : renderMatches()}</View>
    </View>
  );
}
