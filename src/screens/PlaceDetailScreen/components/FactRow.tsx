import clsx from 'clsx';
import {View} from 'react-native';

import type {PlaceFact} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {VALUE_BADGES, ValueBadge} from '@/components/needs/ValueBadge';
import {useCriterionLabel} from '@/hooks/useCriteria';
import {useLayout} from '@/hooks/useLayout';
import {getCriterionIcon} from '@/utils/criteria';

import {formatExperience, formatSource} from '../placeFacts';

interface FactRowProps {
  fact: PlaceFact;
  reviewerCount: number | undefined;
}

export function FactRow({fact, reviewerCount}: FactRowProps) {
  const {isCramped} = useLayout();
  const label = useCriterionLabel()(fact.criterionId);
  const valueLabel = VALUE_BADGES[fact.value].label;
  const evidence = [formatSource(fact), formatExperience(reviewerCount)].filter(Boolean);

  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${valueLabel}`, fact.note, ...evidence].filter(Boolean).join(', ')}
      className={clsx('flex-row gap-3', isCramped ? 'py-4' : 'py-2.5')}>
      {!isCramped && <Icon name={getCriterionIcon(fact.criterionId)} color="body" />}
      <View className="flex-1 gap-0.5">
        <View className={clsx('gap-x-3 gap-y-1', !isCramped && 'flex-row justify-between')}>
          <Text variant="label" className="shrink">
            {label}
          </Text>
          <ValueBadge value={fact.value} />
        </View>
        {fact.note && (
          <Text variant="small" color="heading">
            {fact.note}
          </Text>
        )}
        {evidence.map(line => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}
