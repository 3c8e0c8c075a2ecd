import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {ScreenTitle} from '@/components/ScreenTitle';
import {Text} from '@/components/Text';
import {PlaceThumbnail} from '@/components/places/PlaceThumbnail';
import {getKind} from '@/components/places/placeCardContent';
import {useLayout} from '@/hooks/useLayout';
import {formatCount, formatDistance, formatSpokenDistance} from '@/utils/format';
import {formatShortDate} from '@/utils/wallTime';

interface PlaceHeadingProps {
  place: PlaceDetail;
  distanceMeters?: number;
}

function formatCertification({certifiedAt}: PlaceDetail, separator: string): string {
  return ['Certified Establishment', certifiedAt && formatShortDate(certifiedAt)]
    .filter(Boolean)
    .join(separator);
}

/** Includes certification, because screen readers arrive at the name, below the badge. */
function describeSummary({place, distanceMeters}: PlaceHeadingProps): string {
  return [
    getKind(place),
    distanceMeters !== undefined && `${formatSpokenDistance(distanceMeters)} away`,
    place.certified ? 'Certified' : 'Not certified',
    place.ratingAvg &&
      `Rated ${place.ratingAvg.toFixed(1)} out of 5 from ${formatCount(place.ratingCount, 'review')}`,
    place.accessibilityRatingAvg &&
      `Access rated ${place.accessibilityRatingAvg.toFixed(1)} out of 5`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function PlaceHeading({place, distanceMeters}: PlaceHeadingProps) {
  const {isWide, isCramped} = useLayout();
  const kindAndDistance = [
    getKind(place),
    distanceMeters !== undefined && formatDistance(distanceMeters),
  ];

  return (
    <View className="gap-2">
      {place.certified && (
        <Badge
          label={formatCertification(place, isCramped ? '\n' : ' · ')}
          tone="info"
          icon="check-decagram"
        />
      )}
      <View className="flex-row items-center gap-4">
        <View className="flex-1 gap-1">
          <ScreenTitle variant={isCramped ? 'title' : 'display'}>{place.name}</ScreenTitle>
          <View
            accessible
            role="group"
            aria-label={describeSummary({place, distanceMeters})}
            className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="small" className="shrink">
              {kindAndDistance.filter(Boolean).join(' · ')}
            </Text>
            {place.ratingAvg !== null && (
              <View className="flex-row items-center gap-0.5">
                <Icon name="star" size={16} color="star" />
                <Text variant="small">{`${place.ratingAvg.toFixed(1)} (${place.ratingCount})`}</Text>
              </View>
            )}
            {place.accessibilityRatingAvg !== null && (
              <Text variant="small">{`Access ${place.accessibilityRatingAvg.toFixed(1)}`}</Text>
            )}
          </View>
        </View>
        {place.photos.length === 0 && !isWide && !isCramped && (
          <PlaceThumbnail place={place} size={80} />
        )}
      </View>
    </View>
  );
}
