import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {EventSummary} from '@/api/generated';

import {Pressable} from '../Pressable';
import {FactRow} from './FactRow';
import {
  formatScheduleLines,
  formatTimeZone,
  formatVenueLocation,
  formatVenueName,
} from './eventText';

/** When and where an event is, with a link to its venue if that is a listed place. */
export function EventFacts({event}: {event: EventSummary}) {
  const navigation = useNavigation();
  const {placeId} = event;
  const [dateLine, timeLine] = formatScheduleLines(event);
  const venueName = formatVenueName(event);
  const venueDetails = [
    formatVenueLocation(event),
    placeId ? 'See this venue’s accessibility' : '',
    event.isPositionApproximate ? 'Approximate position: go by the address' : '',
  ].filter(Boolean);
  const venueRow = (
    <FactRow
      icon="map-marker-outline"
      title={venueName}
      details={venueDetails}
      isLink={placeId !== null}
    />
  );

  return (
    <View className="gap-4">
      <View accessible>
        <FactRow
          icon="calendar-clock-outline"
          title={dateLine}
          details={[`${timeLine}, ${formatTimeZone(event.timeZone)}`]}
        />
      </View>
      {placeId ? (
        <Pressable
          role="button"
          label={[venueName, ...venueDetails].join('. ')}
          onPress={() => navigation.navigate('PlaceDetail', {placeId})}>
          {venueRow}
        </Pressable>
      ) : (
        <View accessible>{venueRow}</View>
      )}
    </View>
  );
}
