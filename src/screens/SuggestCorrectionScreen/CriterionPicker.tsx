import {useState} from 'react';
import {View} from 'react-native';

import type {CriterionSummary} from '@/api/generated';
import {RadioRow} from '@/components/RadioRow';
import {Text} from '@/components/Text';
import {Field} from '@/components/form/Field';
import {PickerButton} from '@/components/form/PickerButton';
import {BottomSheet} from '@/modals/BottomSheet';
import {CRITERION_GROUPS, getCriterionIcon} from '@/utils/criteria';

const LABEL = 'Need';

interface CriterionPickerProps {
  criteria: CriterionSummary[];
  value: CriterionSummary | undefined;
  error?: string;
  onChange: (criterionId: string) => void;
}

export function CriterionPicker({criteria, value, error, onChange}: CriterionPickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderOption({id, label}: CriterionSummary) {
    return (
      <RadioRow
        key={id}
        label={label}
        icon={getCriterionIcon(id)}
        isChecked={id === value?.id}
        onPress={() => {
          onChange(id);
          setIsSheetOpen(false);
        }}
      />
    );
  }

  return (
    <Field label={LABEL} error={error}>
      <PickerButton
        label={LABEL}
        value={value?.label}
        placeholder="Choose a need"
        icon={value ? getCriterionIcon(value.id) : 'format-list-bulleted'}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title="Which need?"
        onClose={() => setIsSheetOpen(false)}
        isTall>
        {CRITERION_GROUPS.map(group => (
          <View key={group.id} className="gap-1 pt-4">
            <Text variant="heading">{group.label}</Text>
            <View role="radiogroup" aria-label={group.label}>
              {criteria.filter(criterion => criterion.group === group.id).map(renderOption)}
            </View>
          </View>
        ))}
      </BottomSheet>
    </Field>
  );
}
