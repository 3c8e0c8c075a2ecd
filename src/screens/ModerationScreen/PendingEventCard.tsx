import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {type PendingEvent, approveEvent, rejectEvent} from '@/api/generated';
import {DescribedImage} from '@/components/DescribedImage';
import {Text} from '@/components/Text';
import {EventBadges} from '@/components/events/EventBadges';
import {EventFacts} from '@/components/events/EventFacts';
import {DecisionButtons} from '@/components/moderation/DecisionButtons';
import {formatSubmissionTime} from '@/components/moderation/formatSubmissionTime';

const COMMON_REASONS = ['Duplicate', 'Access details are unclear', 'Not a public event'];

/** Shows everything that approval would publish, the photo uncropped. */
export function PendingEventCard({event}: {event: PendingEvent}) {
  const client = useApiClient();
  const {version} = event;
  const path = {event_id: event.id};
  return (
    <View className="gap-4 p-5">
      <View className="gap-1">
        <EventBadges event={event} hasCategory />
        <Text variant="heading">{event.title}</Text>
        <Text variant="small">
          Proposed by {event.proposerName ?? 'a member'} · {formatSubmissionTime(event.createdAt)}
        </Text>
      </View>
      {event.photoUrl && (
        <View className="gap-1">
          <DescribedImage uri={event.photoUrl} description="The proposed photo" isUncropped />
          {event.photoDescription && (
            <Text variant="small">Photo description: {event.photoDescription}</Text>
          )}
        </View>
      )}
      <EventFacts event={event} />
      <Text>{event.description}</Text>
      <View className="gap-1 rounded-xl bg-muted p-3">
        <Text variant="action">Accessibility</Text>
        <Text>{event.accessibilityNotes}</Text>
      </View>
      <DecisionButtons
        key={event.id}
        subject={event.title}
        version={version}
        commonReasons={COMMON_REASONS}
        onApprove={() => approveEvent({client, path, body: {version}})}
        onReject={reason => rejectEvent({client, path, body: {reason, version}})}
      />
    </View>
  );
}
