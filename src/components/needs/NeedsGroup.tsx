import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';

import type {CriterionSummary} from '@/api/generated';
import {useLayout} from '@/hooks/useLayout';
import {type GroupAppearance, getCriterionIcon} from '@/utils/criteria';

import {Badge} from '../Badge';
import {CheckboxRow} from '../CheckboxRow';
import {Icon} from '../Icon';
import {Pressable} from '../Pressable';
import {Text} from '../Text';

interface NeedsGroupProps {
  group: GroupAppearance;
  criteria: CriterionSummary[];
  selectedIds: string[];
  isInitiallyExpanded: boolean;
  hasDescriptions?: boolean;
  onToggle: (criterionId: string, isChecked: boolean) => void;
}

export function NeedsGroup({
  group: {label: title, icon, tileClassName},
  criteria,
  selectedIds,
  isInitiallyExpanded,
  hasDescriptions,
  onToggle,
}: NeedsGroupProps) {
  const {isCramped} = useLayout();
  const selectedCount = criteria.filter(criterion => selectedIds.includes(criterion.id)).length;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded || selectedCount > 0);
  const selectionLabel = selectedCount > 0 ? `${selectedCount} selected` : null;

  return (
    <View className="border-t border-divider">
      <Pressable
        role="button"
        label={selectionLabel ? `${title}, ${selectionLabel}` : title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-16 flex-row items-center gap-3 py-2 pr-1.5">
        {!isCramped && (
          <View className={clsx('size-10 items-center justify-center rounded-xl', tileClassName)}>
            <Icon name={icon} />
          </View>
        )}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          {selectionLabel && <Badge label={selectionLabel} tone="info" />}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {isExpanded && (
        <View className={clsx('pb-3', !isCramped && 'pl-2')}>
          {criteria.map(criterion => (
            <CheckboxRow
              key={criterion.id}
              label={criterion.label}
              description={hasDescriptions ? criterion.description : undefined}
              icon={getCriterionIcon(criterion.id)}
              isChecked={selectedIds.includes(criterion.id)}
              onChange={isChecked => onToggle(criterion.id, isChecked)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
