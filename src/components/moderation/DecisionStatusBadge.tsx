import type {ComponentProps} from 'react';

import type {EventStatus} from '@/api/generated';

import {Badge} from '../Badge';

const BADGES: Record<EventStatus, ComponentProps<typeof Badge>> = {
  pending: {label: 'Pending', tone: 'warning', icon: 'clock-outline'},
  approved: {label: 'Approved', tone: 'positive', icon: 'check-circle'},
  rejected: {label: 'Rejected', tone: 'negative', icon: 'close-circle'},
};

export function DecisionStatusBadge({status}: {status: EventStatus}) {
  return <Badge {...BADGES[status]} />;
}
