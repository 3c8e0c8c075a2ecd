import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ListSkeleton} from '@/components/ListSkeleton';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {ProposeEventButton} from '@/components/events/ProposeEventButton';
import {useCityPrompt} from '@/hooks/useCityPrompt';
import {useLayout} from '@/hooks/useLayout';
import {useSearchOrigin} from '@/hooks/useSearchOrigin';
import {CityPromptSheet} from '@/modals/CityPromptSheet';

import {DateRangeSheet} from './DateRangeSheet';
import {EventFilters} from './EventFilters';
import {EventList} from './EventList';
import type {RangeChoice} from './dateRanges';

export function EventsScreen() {
  const {isWide} = useLayout();
  const {origin, isLocating} = useSearchOrigin();
  const cityPrompt = useCityPrompt();
  const [range, setRange] = useState<RangeChoice>('year');
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const filters = origin && (
    <EventFilters
      origin={origin}
      range={range}
      onChangeRange={setRange}
      onChooseCity={cityPrompt.openPrompt}
      onChooseDates={() => setIsDateSheetOpen(true)}
    />
  );

  return (
    <Screen title="Events" width="page" actions={<ProposeEventButton />}>
      {origin && (
        <View className="w-full max-w-page flex-1 flex-row self-center">
          {isWide && <ScrollView className="w-80 grow-0">{filters}</ScrollView>}
          <View className="flex-1">
            <EventList
              origin={origin}
              range={range}
              onChangeRange={setRange}
              onChooseCity={cityPrompt.openPrompt}
              header={!isWide && filters}
            />
          </View>
        </View>
      )}
      {isLocating && <ListSkeleton label="Finding where you are" />}
      {!origin && !isLocating && (
        <ScrollContent>
          <EmptyState
            illustration="city"
            title="What’s on, and where?"
            message="Find events near home, or at the place you are travelling to."
            action={{label: 'Choose a city', onPress: cityPrompt.openPrompt}}>
            <Button
              label="Use my location"
              variant="secondary"
              isLoading={cityPrompt.isLocating}
              onPress={() => cityPrompt.locateOrPrompt()}
            />
          </EmptyState>
        </ScrollContent>
      )}
      <CityPromptSheet {...cityPrompt.sheetProps} />
      <DateRangeSheet
        isOpen={isDateSheetOpen}
        range={range}
        onClose={() => setIsDateSheetOpen(false)}
        onApply={newRange => {
          setRange(newRange);
          setIsDateSheetOpen(false);
        }}
      />
    </Screen>
  );
}
