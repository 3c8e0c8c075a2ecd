import {useQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createEventDetailQuery} from '@/api/eventQueries';
import {DetailPlaceholder} from '@/components/DetailPlaceholder';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';

import {EventForm} from './EventForm';
import {createEditValues, createRepeatValues} from './formValues';

interface PrefilledEventFormProps {
  eventId: string;
  mode: 'edit' | 'repeat';
}

export function PrefilledEventForm({eventId, mode}: PrefilledEventFormProps) {
  const query = useQuery({
    ...createEventDetailQuery(useApiClient(), eventId),
    // The form reads its values once, so they must not come from an outdated cache entry.
    queryKey: ['eventFormSource', eventId],
    gcTime: 0,
    staleTime: Infinity,
  });
  const title = mode === 'edit' ? 'Edit event' : 'Propose again';

  if (!query.data) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <DetailPlaceholder query={query} noun="event" />
        </ScrollContent>
      </Screen>
    );
  }
  return mode === 'edit' ? (
    <EventForm title={title} initialValues={createEditValues(query.data)} editEventId={eventId} />
  ) : (
    <EventForm title={title} initialValues={createRepeatValues(query.data)} />
  );
}
