import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {memo} from 'react';
import {Image, View} from 'react-native';

import type {EventSummary} from '@/api/generated';
import {useLayout} from '@/hooks/useLayout';

import {IconText} from '../IconText';
import {Pressable} from '../Pressable';
import {Text} from '../Text';
import {DateTile} from './DateTile';
import {EventBadges} from './EventBadges';
import {
  formatCompactSchedule,
  formatScheduleLines,
  formatVenueName,
  hasEventEnded,
} from './eventText';
import {summarizeNotes} from './summarizeNotes';

interface EventCardProps {
  event: EventSummary;
  /** Leaves out the photo and the vertical padding of a full list row. */
  isCompact?: boolean;
}

function EventCardView({event, isCompact = false}: EventCardProps) {
  const navigation = useNavigation();
  const {isCramped, isNarrow} = useLayout();
  const accessSummary = summarizeNotes(event.accessibilityNotes);
  const sentences = [
    event.title,
    formatScheduleLines(event).join(', '),
    formatVenueName(event),
    hasEventEnded(event) && 'Ended',
    event.isYearly && 'Happens every year',
    `Access: ${accessSummary}`,
  ];

  return (
    <Pressable
      role="button"
      label={sentences.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
      className={clsx('flex-row gap-3 px-5', isCompact ? 'py-2.5' : 'py-4')}>
      {!isCramped && <DateTile wallTime={event.localStart} />}
      <View className="flex-1 gap-1">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-1">
            <Text variant="strong">{event.title}</Text>
            <Text variant="small">
              {formatCompactSchedule(event)} · {formatVenueName(event)}
            </Text>
          </View>
          {event.thumbnailUrl && !isCompact && !isNarrow && (
            <Image
              key={event.thumbnailUrl}
              source={{uri: event.thumbnailUrl}}
              className="size-12 rounded-lg bg-muted"
            />
          )}
        </View>
        <IconText icon="human" color="info">
          {accessSummary}
        </IconText>
        {!isCompact && <EventBadges event={event} />}
      </View>
    </Pressable>
  );
}

export const EventCard = memo(EventCardView);
