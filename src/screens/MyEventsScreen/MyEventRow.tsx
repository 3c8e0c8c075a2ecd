import {View} from 'react-native';

import type {EventDetail} from '@/api/generated';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {EventCard} from '@/components/events/EventCard';
import {hasEventEnded} from '@/components/events/eventText';
import {useOpenProposalForm} from '@/components/events/useOpenProposalForm';
import {DecisionStatusBadge} from '@/components/moderation/DecisionStatusBadge';

function getAction(event: EventDetail) {
  if (event.status === 'pending') {
    return {label: 'Edit', icon: 'pencil-outline', params: {editEventId: event.id}} as const;
  }
  if (event.status === 'rejected' || (event.isYearly && hasEventEnded(event))) {
    return {label: 'Propose again', icon: 'autorenew', params: {repeatEventId: event.id}} as const;
  }
  return null;
}

export function MyEventRow({event}: {event: EventDetail}) {
  const openProposalForm = useOpenProposalForm();
  const action = getAction(event);

  return (
    <View className="pb-2 pt-4">
      <View className="px-5">
        <DecisionStatusBadge status={event.status} />
      </View>
      <EventCard event={event} isCompact />
      {event.rejectReason && (
        <Notice
          tone="neutral"
          icon="message-text-outline"
          message={`Reason: ${event.rejectReason}`}
          className="mx-5 mb-3"
        />
      )}
      {action && (
        <Button
          label={action.label}
          accessibleLabel={`${action.label}: ${event.title}`}
          icon={action.icon}
          variant="secondary"
          size="compact"
          onPress={() => openProposalForm(action.params)}
          className="mx-5 mb-2 self-start"
        />
      )}
    </View>
  );
}
