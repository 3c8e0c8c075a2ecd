import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {EventDetail} from '@/api/generated';
import {DescribedImage} from '@/components/DescribedImage';
import {ScreenTitle} from '@/components/ScreenTitle';
import {EventBadges} from '@/components/events/EventBadges';
import {EventFacts} from '@/components/events/EventFacts';

import {EventStatusNotice} from './EventStatusNotice';

interface EventOverviewProps {
  event: EventDetail;
  actions: ReactNode;
}

export function EventOverview({event, actions}: EventOverviewProps) {
  return (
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
  );
}
