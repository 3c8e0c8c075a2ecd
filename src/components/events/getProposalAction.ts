import type {EventDetail} from '@/api/generated';
import type {RootParams} from '@/navigation/routes';

import type {IconName} from '../Icon';
import {hasEventEnded} from './eventText';

interface ProposalAction {
  label: string;
  icon: IconName;
  params: RootParams['ProposeEvent'];
}

/** How `event` can be reopened in the proposal form, or null if it cannot. */
export function getProposalAction(event: EventDetail): ProposalAction | null {
  if (event.status === 'pending') {
    return {label: 'Edit', icon: 'pencil-outline', params: {editEventId: event.id}};
  }
  if (event.status === 'rejected' || (event.isYearly && hasEventEnded(event))) {
    return {label: 'Propose again', icon: 'autorenew', params: {repeatEventId: event.id}};
  }
  return null;
}
