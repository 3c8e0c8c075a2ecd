import {View} from 'react-native';

import type {UnlistedEvent} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {Text} from '@/components/Text';
import {DateTile} from '@/components/events/DateTile';
import {formatCompactSchedule, formatScheduleLines} from '@/components/events/eventText';
import {useLayout} from '@/hooks/useLayout';

const WARNING = 'No longer listed';
const EXPLANATION = 'This event was taken down. It may not go ahead.';

/** Not pressable: an event that was taken down has no page. */
export function UnlistedEventCard({event}: {event: UnlistedEvent}) {
  const {isCramped} = useLayout();
  const sentences = [event.title, WARNING, formatScheduleLines(event).join(', '), EXPLANATION];

  return (
    <View
      accessible
      role="group"
      aria-label={sentences.join('. ')}
      className="flex-row gap-3 px-5 py-4">
      {!isCramped && <DateTile wallTime={event.localStart} />}
      <View className="flex-1 gap-1">
        <Badge label={WARNING} tone="negative" icon="alert-circle" />
        <Text variant="strong">{event.title}</Text>
        <Text variant="small">{formatCompactSchedule(event)}</Text>
        <Text variant="small">{EXPLANATION}</Text>
      </View>
    </View>
  );
}
