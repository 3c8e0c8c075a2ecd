import type {EventDetail, PlaceDetail, SavedItemDetail} from '@/api/generated';

import {createEventDetail} from './eventHandlers';
import {createPlaceDetail} from './placeDetailHandlers';

export function createSavedPlace(overrides: Partial<PlaceDetail> = {}): SavedItemDetail {
  const place = createPlaceDetail(overrides);
  return {
    id: place.id,
    targetType: 'place',
    targetId: place.id,
    savedAt: '2020-01-04T10:00:00Z',
    place,
    event: null,
  };
}

export function createSavedEvent(overrides: Partial<EventDetail> = {}): SavedItemDetail {
  const event = createEventDetail(overrides);
  return {...createSavedPlace({id: event.id}), targetType: 'event', place: null, event};
}

/** A saved event that a moderator has taken down. */
export function createUnlistedEvent(overrides: Partial<EventDetail> = {}): SavedItemDetail {
  const {title, startAt, endAt, localStart, localEnd} = createEventDetail(overrides);
  const unlistedEvent = {title, startAt, endAt, localStart, localEnd};
  return {...createSavedEvent(overrides), event: null, unlistedEvent};
}
