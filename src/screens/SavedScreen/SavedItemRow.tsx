import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';

import type {CriterionValue, PlaceDetail, SavedItemDetail} from '@/api/generated';
import {SaveButton} from '@/components/SaveButton';
import {EventCard} from '@/components/events/EventCard';
import {PlaceCard} from '@/components/places/PlaceCard';
import {matchNeeds} from '@/components/places/matchNeeds';
import type {CardPlace} from '@/components/places/placeCardContent';
import {useProfile} from '@/session/useSession';

import {UnlistedEventCard} from './UnlistedEventCard';

const STATUS_WARNINGS = {
  listed: undefined,
  unlisted: 'No longer listed',
  closed: 'Closed for good',
};
const HIGHLIGHT_COUNT = 3;

/** Groups the place's stored values by the member's needs, as a search result would. */
function buildCardPlace(place: PlaceDetail, neededIds: string[]): CardPlace {
  const listIds = (value: CriterionValue) =>
    place.criteria
      .filter(fact => fact.value === value)
      .map(fact => fact.criterionId)
      .slice(0, HIGHLIGHT_COUNT);
  return {
    ...place,
    ...matchNeeds(place.criteria, neededIds),
    highlightCriteriaIds: listIds('yes'),
    barrierCriteriaIds: listIds('no'),
  };
}

function SavedItemRowView({item}: {item: SavedItemDetail}) {
  const navigation = useNavigation();
  const neededIds = useProfile()?.criteriaIds ?? [];
  const {place, event, unlistedEvent, targetType, targetId} = item;
  const saveButton = (
    <SaveButton
      targetType={targetType}
      targetId={targetId}
      targetName={place?.name ?? event?.title ?? unlistedEvent?.title}
    />
  );

  if (place) {
    return (
      <PlaceCard
        place={buildCardPlace(place, neededIds)}
        warning={STATUS_WARNINGS[place.status]}
        action={saveButton}
        onPress={() => navigation.navigate('PlaceDetail', {placeId: place.id})}
      />
    );
  }
  return (
    <View className="flex-row items-start pr-2">
      <View className="-mr-4 flex-1">
        {event && <EventCard event={event} />}
        {unlistedEvent && <UnlistedEventCard event={unlistedEvent} />}
      </View>
      <View className="pt-2">{saveButton}</View>
    </View>
  );
}

export const SavedItemRow = memo(SavedItemRowView);
