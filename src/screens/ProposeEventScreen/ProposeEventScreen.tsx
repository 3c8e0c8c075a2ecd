import {useSearchOrigin} from '@/hooks/useSearchOrigin';
import type {RootScreenProps} from '@/navigation/routes';

import {EventForm} from './EventForm';
import {PrefilledEventForm} from './PrefilledEventForm';
import {createEmptyValues} from './formValues';

export function ProposeEventScreen({route}: RootScreenProps<'ProposeEvent'>) {
  const {editEventId, repeatEventId} = route.params ?? {};
  const {origin} = useSearchOrigin();
  if (editEventId) {
    return <PrefilledEventForm eventId={editEventId} mode="edit" />;
  }
  if (repeatEventId) {
    return <PrefilledEventForm eventId={repeatEventId} mode="repeat" />;
  }
  return (
    <EventForm title="Propose an event" initialValues={createEmptyValues(origin?.city ?? null)} />
  );
}
