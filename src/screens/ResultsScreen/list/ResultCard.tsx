import {memo} from 'react';

import type {PlaceSummary} from '@/api/generated';
import {SaveButton} from '@/components/SaveButton';
import {PlaceCard} from '@/components/places/PlaceCard';

interface ResultCardProps {
  place: PlaceSummary;
  onOpen: (place: PlaceSummary) => void;
}

function ResultCardView({place, onOpen}: ResultCardProps) {
  return (
    <PlaceCard
      place={place}
      onPress={() => onOpen(place)}
      action={<SaveButton targetType="place" targetId={place.id} targetName={place.name} />}
    />
  );
}

export const ResultCard = memo(ResultCardView);
