import {View} from 'react-native';

import {useCriterionLabel} from '@/hooks/useCriteria';
import {getCriterionIcon} from '@/utils/criteria';

import {Icon} from '../Icon';
import {Text} from '../Text';

export function NeedTags({criteriaIds}: {criteriaIds: string[]}) {
  const getLabel = useCriterionLabel();
  return (
    <View className="flex-row flex-wrap gap-2">
      {criteriaIds.map(criterionId => (
        <View
          key={criterionId}
          className="max-w-full flex-row items-center gap-2 rounded-lg bg-info-tint px-3 py-2">
          <Icon name={getCriterionIcon(criterionId)} size={20} color="info" />
          <Text variant="smallLabel" color="info" className="shrink">
            {getLabel(criterionId)}
          </Text>
        </View>
      ))}
    </View>
  );
}
