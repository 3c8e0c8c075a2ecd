import type {PlaceDetail} from '@/api/generated';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {WriteReviewButton} from '@/components/reviews/WriteReviewButton';
import {useLinks} from '@/hooks/useLinks';

export function PlaceActions({place}: {place: PlaceDetail}) {
  const {openDirections} = useLinks();
  return (
    <ButtonRow>
      <Button
        label="Directions"
        icon="directions"
        hint="Opens your map app"
        onPress={() => openDirections({name: place.name, lat: place.lat, lon: place.lon})}
      />
      <WriteReviewButton targetType="place" targetId={place.id} targetName={place.name} />
    </ButtonRow>
  );
}
