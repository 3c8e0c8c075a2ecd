import type {EventDetail} from '@/api/generated';
import {Notice} from '@/components/Notice';
import {getProposalAction} from '@/components/events/getProposalAction';
import {useOpenProposalForm} from '@/components/events/useOpenProposalForm';
import {useSession} from '@/session/useSession';

export function EventStatusNotice({event}: {event: EventDetail}) {
  const openProposalForm = useOpenProposalForm();
  const {isModerator} = useSession();
  const proposalAction = getProposalAction(event);
  if (!proposalAction) {
    return null;
  }
  const action = {
    label: proposalAction.label,
    onPress: () => openProposalForm(proposalAction.params),
  };
  // An unapproved event is served to its proposer, and to moderators, who may not own it.
  const proposerAction = isModerator ? undefined : action;

  switch (event.status) {
    case 'pending':
      return (
        <Notice
          tone="warning"
          icon="clock-outline"
          message="Pending. Others will see this event once a moderator has approved it."
          action={proposerAction}
        />
      );
    case 'rejected':
      return (
        <Notice
          tone="negative"
          message={`Rejected. Reason: ${event.rejectReason}`}
          action={proposerAction}
        />
      );
    case 'approved':
      return (
        <Notice
          icon="autorenew"
          message="This event has ended, but it happens every year. Do you know the next dates?"
          action={action}
        />
      );
  }
}
