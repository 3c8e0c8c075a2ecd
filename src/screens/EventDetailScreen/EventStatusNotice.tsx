import type {EventDetail} from '@/api/generated';
import {Notice} from '@/components/Notice';
import {hasEventEnded} from '@/components/events/eventText';
import {useOpenProposalForm} from '@/components/events/useOpenProposalForm';

export function EventStatusNotice({event}: {event: EventDetail}) {
  const openProposalForm = useOpenProposalForm();
  if (event.status === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        message="Pending. Others will see this event once a moderator has approved it."
      />
    );
  }
  if (event.status === 'rejected') {
    return <Notice tone="negative" message={`Rejected. Reason: ${event.rejectReason}`} />;
  }
  if (event.isYearly && hasEventEnded(event)) {
    return (
      <Notice
        icon="autorenew"
        message="This event has ended, but it happens every year. Do you know the next dates?"
        action={{
          label: 'Propose it again',
          onPress: () => openProposalForm({repeatEventId: event.id}),
        }}
      />
    );
  }
  return null;
}
