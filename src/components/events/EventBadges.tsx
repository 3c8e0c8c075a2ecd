import {View} from 'react-native';

import type {EventSummary} from '@/api/generated';
import {CATEGORIES} from '@/utils/categories';

import {Badge} from '../Badge';
import {hasEventEnded} from './eventText';

interface EventBadgesProps {
  event: EventSummary;
  hasCategory?: boolean;
}

export function EventBadges({event, hasCategory = false}: EventBadgesProps) {
  const hasEnded = hasEventEnded(event);
  if (!hasCategory && !hasEnded && !event.isYearly) {
    return null;
  }
  return (
    <View className="shrink flex-row flex-wrap gap-1.5 py-1">
      {hasEnded && <Badge label="Ended" tone="warning" icon="calendar-remove" />}
      {hasCategory && <Badge label={CATEGORIES[event.category].label} tone="info" />}
      {event.isYearly && <Badge label="Happens every year" tone="neutral" icon="autorenew" />}
    </View>
  );
}
