import type {EventDetail} from '@/api/generated';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {formatVenueName} from '@/components/events/eventText';
import {WriteReviewButton} from '@/components/reviews/WriteReviewButton';
import {useLinks} from '@/hooks/useLinks';

export function EventActions({event}: {event: EventDetail}) {
  const {openDirections} = useLinks();
  const destination = {
    name: formatVenueName(event),
    lat: event.lat,
    lon: event.lon,
    // An approximate position would lead to the city's centre, not to the venue.
    address: event.isPositionApproximate ? `${event.address}, ${event.city}` : undefined,
  };
  return (
    <ButtonRow>
      <Button
        label="Directions"
        icon="directions"
        hint="Opens your map app"
        onPress={() => openDirections(destination)}
      />
      <WriteReviewButton targetType="event" targetId={event.id} targetName={event.title} />
    </ButtonRow>
  );
}
