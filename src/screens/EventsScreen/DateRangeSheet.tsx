import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ChipGroup} from '@/components/ChipGroup';
import {Text} from '@/components/Text';
import {Calendar} from '@/components/calendar/Calendar';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLayout} from '@/hooks/useLayout';
import {BottomSheet} from '@/modals/BottomSheet';
import {formatShortDate, getToday} from '@/utils/wallTime';

import {RANGE_PRESETS, type RangeChoice, formatRange} from './dateRanges';

interface DateRangeSheetProps {
  isOpen: boolean;
  range: RangeChoice;
  onApply: (range: RangeChoice) => void;
  onClose: () => void;
}

function describeSelection(from: string | null, to: string | null): string {
  if (!from) {
    return 'Choose the first day.';
  }
  return to ? formatRange({from, to}) : `From ${formatShortDate(from)}. Choose the last day.`;
}

export function DateRangeSheet({isOpen, range, onApply, onClose}: DateRangeSheetProps) {
  const {isCramped} = useLayout();
  const [from, setFrom] = useState<string | null>(null);
  const [to, setTo] = useState<string | null>(null);
  const description = describeSelection(from, to);
  useAnnouncement(from && description);

  function selectDate(date: string) {
    if (from && !to && date >= from) {
      setTo(date);
    } else {
      setFrom(date);
      setTo(null);
    }
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title="Choose dates"
      onClose={onClose}
      footer={
        <Button
          label="Show events"
          isDisabled={!from}
          onPress={() => from && onApply({from, to: to ?? from})}
        />
      }>
      {isCramped && (
        <View className="mb-4">
          <ChipGroup
            label="Dates"
            options={RANGE_PRESETS}
            value={from ? null : range}
            onChange={onApply}
          />
        </View>
      )}
      <Text color="secondary" className="mb-2">
        {description}
      </Text>
      <Calendar minimumDate={getToday()} firstDate={from} lastDate={to} onSelect={selectDate} />
    </BottomSheet>
  );
}
