import type {SavedItemDetail, TargetType} from '@/api/generated';
import {hasEventEnded} from '@/components/events/eventText';

function compareEvents(firstItem: SavedItemDetail, secondItem: SavedItemDetail): number {
  const first = firstItem.event ?? firstItem.unlistedEvent;
  const second = secondItem.event ?? secondItem.unlistedEvent;
  if (!first || !second) {
    return 0;
  }
  return (
    Number(hasEventEnded(first)) - Number(hasEventEnded(second)) ||
    Date.parse(first.startAt) - Date.parse(second.startAt)
  );
}

/** Places stay newest first. Events run by date, with those that have ended last. */
export function selectSavedItems(items: SavedItemDetail[], targetType: TargetType) {
  return items.filter(item => item.targetType === targetType).sort(compareEvents);
}
