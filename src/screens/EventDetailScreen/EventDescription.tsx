import {View} from 'react-native';

import type {EventDetail} from '@/api/generated';
import {SectionBand} from '@/components/SectionBand';
import {Text} from '@/components/Text';

export function EventDescription({event}: {event: EventDetail}) {
  return (
    <>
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
