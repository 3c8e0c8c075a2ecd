import {View} from 'react-native';

import type {CriterionValue} from '@/api/generated';

import {Badge} from '../Badge';

export const VALUE_BADGES = {
  yes: {label: 'Yes', tone: 'positive', icon: 'check'},
  no: {label: 'No', tone: 'negative', icon: 'close'},
  unknown: {label: 'Unknown', tone: 'neutral', icon: 'help'},
} as const;

export function ValueBadge({value}: {value: CriterionValue}) {
  return (
    <View>
      <Badge {...VALUE_BADGES[value]} />
    </View>
  );
}
