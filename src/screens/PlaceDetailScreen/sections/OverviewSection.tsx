import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {getLocality} from '@/components/places/placeCardContent';
import {useLayout} from '@/hooks/useLayout';

import {InfoRow} from '../components/InfoRow';
import {OpeningHours} from '../components/OpeningHours';
import {PlaceActions} from '../components/PlaceActions';
import {PlaceHeading} from '../components/PlaceHeading';
import {PlaceMedia} from '../components/PlaceMedia';

const STATUS_MESSAGES = {
  unlisted: 'This place is no longer listed. What you see here may be out of date.',
  closed: 'This place has closed for good. What you see here may be out of date.',
};

/** A nearby city gets its own line: it is not part of the address. */
function formatAddress(place: PlaceDetail): string {
  const address = [place.address, place.city, place.postalCode].filter(Boolean).join(', ');
  return place.city ? address : [address, getLocality(place)].filter(Boolean).join('\n');
}

interface OverviewSectionProps {
  place: PlaceDetail;
  distanceMeters?: number;
  /** Shows the actions here, for layouts without a bottom bar. */
  hasActions: boolean;
  onPhotoPress: (index: number) => void;
}

export function OverviewSection({
  place,
  distanceMeters,
  hasActions,
  onPhotoPress,
}: OverviewSectionProps) {
  const {isWide} = useLayout();
  const address = formatAddress(place);
  return (
    <View className="gap-4">
      <PlaceHeading place={place} distanceMeters={distanceMeters} />
      {place.status !== 'listed' && (
        <Notice tone="negative" message={STATUS_MESSAGES[place.status]} isAnnounced={false} />
      )}
      <PlaceMedia place={place} onPhotoPress={onPhotoPress} />
      {hasActions && <PlaceActions place={place} />}
      <View>
        {address !== '' && (
          <InfoRow icon="map-marker-outline">
            <Text selectable>{address}</Text>
          </InfoRow>
        )}
        {place.status === 'listed' && <OpeningHours place={place} isInitiallyExpanded={isWide} />}
      </View>
    </View>
  );
}
