import {View} from 'react-native';

import type {EventDetail} from '@/api/generated';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {EventBadges} from '@/components/events/EventBadges';
import {EventCard} from '@/components/events/EventCard';
import {getProposalAction} from '@/components/events/getProposalAction';
import {useOpenProposalForm} from '@/components/events/useOpenProposalForm';
import {DecisionStatusBadge} from '@/components/moderation/DecisionStatusBadge';
import {useIsOnline} from '@/hooks/useIsOnline';

export function MyEventRow({event}: {event: EventDetail}) {
  const openProposalForm = useOpenProposalForm();
  const isOnline = useIsOnline();
  const action = getProposalAction(event);

  return (
    <View className="pb-2 pt-4">
      <View className="flex-row flex-wrap items-center gap-x-1.5 px-5">
        <View>
          <DecisionStatusBadge status={event.status} />
        </View>
        <EventBadges event={event} />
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
          isDisabled={!isOnline}
          onPress={() => openProposalForm(action.params)}
          className="mx-5 mb-2 self-start"
        />
      )}
    </View>
  );
}
