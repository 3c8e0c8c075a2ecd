import {View} from 'react-native';

import type {CriterionValue} from '@/api/generated';

import {Text} from '../Text';
import {ValueBadge} from '../needs/ValueBadge';

interface FactSummaryProps {
  label: string;
  value: CriterionValue;
  note: string | null;
}

/** A labelled value and its note, read by a screen reader as one item. */
export function FactSummary({label, value, note}: FactSummaryProps) {
  return (
    <View accessible className="gap-1 rounded-xl border border-divider p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="smallLabel" className="shrink">
          {label}
        </Text>
        <ValueBadge value={value} />
      </View>
      {note && <Text color="secondary">{note}</Text>}
    </View>
  );
}
