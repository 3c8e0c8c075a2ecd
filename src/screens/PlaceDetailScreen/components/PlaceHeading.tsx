import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {ScreenTitle} from '@/components/ScreenTitle';
import {Text} from '@/components/Text';
import {PlaceThumbnail} from '@/components/places/PlaceThumbnail';
import {getKind} from '@/components/places/placeCardContent';
import {useLayout} from '@/hooks/useLayout';
import {formatDistance, formatSpokenDistance} from '@/utils/format';
import {formatShortDate} from '@/utils/wallTime';

import {RatingsButton} from './RatingsButton';

interface PlaceHeadingProps {
  place: PlaceDetail;
  distanceMeters?: number;
}

/** With large text, the full label would take three lines above the name. */
function formatCertification({certifiedAt}: PlaceDetail, isCramped: boolean): string {
  return [
    isCramped ? 'Certified' : 'Certified Establishment',
    certifiedAt && formatShortDate(certifiedAt),
  ]
    .filter(Boolean)
    .join(isCramped ? '\n' : ' · ');
}

/** Includes certification, because screen readers arrive at the name, below the badge. */
function describeSummary({place, distanceMeters}: PlaceHeadingProps): string {
  return [
    getKind(place),
    distanceMeters !== undefined && `${formatSpokenDistance(distanceMeters)} away`,
    place.certified ? 'Certified' : 'Not certified',
  ]
    .filter(Boolean)
    .join(', ');
}

export function PlaceHeading({place, distanceMeters}: PlaceHeadingProps) {
  const {isWide, isNarrow, isCramped} = useLayout();
  const kindAndDistance = [
    getKind(place),
    distanceMeters !== undefined && formatDistance(distanceMeters),
  ];

  return (
    <View className="gap-2">
      {place.certified && (
        <Badge label={formatCertification(place, isCramped)} tone="info" icon="check-decagram" />
      )}
      <View className="flex-row items-center gap-4">
        <View className="flex-1 gap-1">
          <ScreenTitle variant="display">{place.name}</ScreenTitle>
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
            <View
              accessible
              role="group"
              aria-label={describeSummary({place, distanceMeters})}
              className="shrink">
              <Text variant="small">{kindAndDistance.filter(Boolean).join(' · ')}</Text>
            </View>
            <RatingsButton place={place} />
          </View>
        </View>
        {place.photos.length === 0 && !isWide && !isCramped && (
          <View className="self-start">
            <PlaceThumbnail place={place} size={isNarrow ? 56 : 80} />
          </View>
        )}
      </View>
    </View>
  );
}
