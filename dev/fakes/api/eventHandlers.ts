import type {
  EventDetail,
  GetEventData,
  GetEventResponse,
  ListEventsData,
  ListEventsResponse,
  ListMyEventsData,
  ListMyEventsResponse,
  ProposeEventData,
  ProposeEventResponse,
  UpdateEventData,
  UpdateEventResponse,
} from '@/api/generated';

import {FakeApiError, type FakeHandler, defineHandler} from './createFakeApi';

export function createEventDetail(overrides: Partial<EventDetail> = {}): EventDetail {
  return {
    id: '1',
    title: 'Relaxed concert',
    description: 'An hour of chamber music with the lights up.',
    category: 'outing',
    accessibilityNotes: 'Step-free entrance, quiet room',
    isYearly: false,
    startAt: '2100-07-10T18:00:00Z',
    endAt: '2100-07-10T20:00:00Z',
    localStart: '2100-07-10T20:00',
    localEnd: '2100-07-10T22:00',
    timeZone: 'Europe/Paris',
    placeId: '1',
    placeName: 'Salle des Tilleuls',
    address: '1 rue de Rivoli',
    cityId: null,
    city: 'Paris',
    lat: 48.8566,
    lon: 2.3522,
    isPositionApproximate: false,
    photoId: null,
    photoUrl: null,
    photoDescription: null,
    thumbnailUrl: null,
    status: 'approved',
    rejectReason: null,
    version: 1,
    webUrl: 'https://api.waywell.test/web/events/1',
    ...overrides,
  };
}

/** Serves `events`. The signed-in member has proposed all of them. */
export function createEventHandlers(events = [createEventDetail()]): FakeHandler[] {
  function getEvent(eventId: string): EventDetail {
    const event = events.find(({id}) => id === eventId);
    if (!event) {
      throw new FakeApiError(404, {code: 'not_found', message: 'We could not find that event.'});
    }
    return event;
  }

  return [
    defineHandler<ListEventsData, ListEventsResponse>('GET', '/events', () => ({
      items: events.filter(({status}) => status === 'approved'),
      nextCursor: null,
    })),
    defineHandler<GetEventData, GetEventResponse>('GET', '/events/{event_id}', ({path}) =>
      getEvent(path.event_id),
    ),
    defineHandler<ListMyEventsData, ListMyEventsResponse>('GET', '/events/mine', () => ({
      items: events,
      nextCursor: null,
    })),
    defineHandler<ProposeEventData, ProposeEventResponse>('POST', '/events', ({body}) =>
      createEventDetail({title: body.title, status: 'pending'}),
    ),
    defineHandler<UpdateEventData, UpdateEventResponse>(
      'PUT',
      '/events/{event_id}',
      ({path, body}) => ({...getEvent(path.event_id), title: body.title}),
    ),
  ];
}
