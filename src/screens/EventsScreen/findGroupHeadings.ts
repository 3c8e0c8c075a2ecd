import type {EventSummary} from '@/api/generated';
import {hasEventStarted} from '@/components/events/eventText';
import {parseWallTime} from '@/utils/wallTime';

/** Maps the id of each group's first event to the group's heading. `events` are in date order. */
export function findGroupHeadings(events: EventSummary[]): Map<string, string> {
  const headingsByEventId = new Map<string, string>();
  let previousHeading = '';
  for (const event of events) {
    const heading = hasEventStarted(event)
      ? 'Already started'
      : parseWallTime(event.localStart).format('MMMM YYYY');
    if (heading !== previousHeading) {
      headingsByEventId.set(event.id, heading);
    }
    previousHeading = heading;
  }
  return headingsByEventId;
}
