import type {Category, CitySummary, EventContent, EventDetail} from '@/api/generated';
import {formatClockTime, hasEventEnded} from '@/components/events/eventText';
import {DATE_FORMAT, parseWallTime} from '@/utils/wallTime';

import {type DateTimeValue, convertToWallTime} from './schedule';

export type VenueCity = Pick<CitySummary, 'id' | 'name' | 'lat' | 'lon'>;

export interface EventFormValues {
  title: string;
  description: string;
  category: Category;
  venueKind: 'place' | 'address';
  place: {id: string; name: string} | null;
  address: string;
  /** The address's city, or the centre of the place search. */
  city: VenueCity | null;
  start: DateTimeValue;
  end: DateTimeValue;
  isYearly: boolean;
  accessibilityNotes: string;
  /** `id` is null until the upload has finished. */
  photo: {id: string | null; uri: string} | null;
  photoDescription: string;
}

/** The fields that can have an error, with their labels and their names in the API. */
export const FORM_FIELDS = [
  {name: 'title', label: 'Title', apiName: 'title'},
  {name: 'description', label: 'Description', apiName: 'description'},
  {name: 'place', label: 'Place', apiName: 'placeId'},
  {name: 'address', label: 'Address', apiName: 'address'},
  {name: 'city', label: 'City', apiName: 'cityId'},
  {name: 'start', label: 'Start', apiName: 'startAt'},
  {name: 'end', label: 'End', apiName: 'endAt'},
  {name: 'accessibilityNotes', label: 'Accessibility notes', apiName: 'accessibilityNotes'},
  {name: 'photo', label: 'Photo', apiName: 'photoId'},
  {name: 'photoDescription', label: 'Photo description', apiName: 'photoDescription'},
] as const satisfies {name: keyof EventFormValues; label: string; apiName: keyof EventContent}[];

export function createEmptyValues(city: VenueCity | null): EventFormValues {
  return {
    title: '',
    description: '',
    category: 'outing',
    venueKind: 'place',
    place: null,
    address: '',
    city,
    start: {date: null, timeText: ''},
    end: {date: null, timeText: ''},
    isYearly: false,
    accessibilityNotes: '',
    photo: null,
    photoDescription: '',
  };
}

function splitWallTime(wallTime: string): DateTimeValue {
  return {date: parseWallTime(wallTime).format(DATE_FORMAT), timeText: formatClockTime(wallTime)};
}

export function createEditValues(event: EventDetail): EventFormValues {
  const {placeId, placeName, cityId, photoId, photoUrl} = event;
  return {
    title: event.title,
    description: event.description,
    category: event.category,
    venueKind: placeId ? 'place' : 'address',
    place: placeId && placeName ? {id: placeId, name: placeName} : null,
    address: event.address ?? '',
    city: cityId ? {id: cityId, name: event.city, lat: event.lat, lon: event.lon} : null,
    start: splitWallTime(event.localStart),
    end: splitWallTime(event.localEnd),
    isYearly: event.isYearly,
    accessibilityNotes: event.accessibilityNotes,
    photo: photoId && photoUrl ? {id: photoId, uri: photoUrl} : null,
    photoDescription: event.photoDescription ?? '',
  };
}

/** A past event loses its dates, which are never guessed, and its photo, which may be another's. */
export function createRepeatValues(event: EventDetail): EventFormValues {
  if (!hasEventEnded(event)) {
    return createEditValues(event);
  }
  const {start, end, photo, photoDescription} = createEmptyValues(null);
  return {...createEditValues(event), start, end, photo, photoDescription};
}

/** `values` must have passed the form's validation. */
export function convertToContent(values: EventFormValues): EventContent {
  const venue =
    values.venueKind === 'place'
      ? {placeId: values.place?.id}
      : {address: values.address, cityId: values.city?.id};
  return {
    title: values.title,
    description: values.description,
    category: values.category,
    accessibilityNotes: values.accessibilityNotes,
    isYearly: values.isYearly,
    startAt: convertToWallTime(values.start) ?? '',
    endAt: convertToWallTime(values.end) ?? '',
    ...venue,
    ...(values.photo && {photoId: values.photo.id, photoDescription: values.photoDescription}),
  };
}
