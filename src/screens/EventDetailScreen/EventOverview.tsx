import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {EventDetail} from '@/api/generated';
import {DescribedImage} from '@/components/DescribedImage';
import {ScreenTitle} from '@/components/ScreenTitle';
import {SectionBand} from '@/components/SectionBand';
import {Text} from '@/components/Text';
import {EventBadges} from '@/components/events/EventBadges';
import {EventFacts} from '@/components/events/EventFacts';

import {EventStatusNotice} from './EventStatusNotice';

interface EventOverviewProps {
  event: EventDetail;
  actions: ReactNode;
}

export function EventOverview({event, actions}: EventOverviewProps) {
  return (
    <>
      <View className="gap-4 px-5 pb-5">
        <View className="gap-1">
          <EventBadges event={event} hasCategory />
          <ScreenTitle variant="display">{event.title}</ScreenTitle>
        </View>
        <EventStatusNotice event={event} />
        {event.photoUrl && (
          <DescribedImage uri={event.photoUrl} description={event.photoDescription} />
        )}
        <EventFacts event={event} />
        {actions}
      </View>
      <SectionBand />
      <View className="gap-2 p-5">
        <Text variant="title">Accessibility</Text>
        <Text selectable>{event.accessibilityNotes}</Text>
        <Text variant="small">
          Described by the member who proposed this event. Check anything essential with the
          organiser.
        </Text>
      </View>
      <SectionBand />
      <View className="gap-2 p-5">
        <Text variant="title">About this event</Text>
        <Text selectable>{event.description}</Text>
      </View>
    </>
  );
}
