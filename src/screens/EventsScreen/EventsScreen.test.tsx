import {screen, userEvent} from '@testing-library/react-native';

import type {EventDetail, ListEventsData} from '@/api/generated';

import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {createEventDetail, createEventHandlers} from '../../../dev/fakes/api/eventHandlers';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {freezeDate} from '../../../dev/testing/freezeDate';
import {pressButton} from '../../../dev/testing/interactions';
import {type RenderedApp, renderComponent} from '../../../dev/testing/render';
import {EventsScreen} from './EventsScreen';

freezeDate(new Date(2027, 0, 11, 12));

function renderEvents(events?: EventDetail[], device = createFakeDevice()) {
  return renderComponent(<EventsScreen />, {device, handlers: createEventHandlers(events)});
}

function getLastSearch({api}: RenderedApp) {
  return api.requests.findLast(({pathname}) => pathname === '/events')?.query;
}

test('a card reads its title, date, venue and access', async () => {
  renderEvents();

  expect(
    await screen.findByRole('button', {
      name: 'Relaxed concert. Saturday 10 July 2100, 20:00 to 22:00. Salle des Tilleuls. Access: Step-free entrance, quiet room',
    }),
  ).toBeOnTheScreen();
});

test('events are grouped by month, after those that have started', async () => {
  renderEvents([
    createEventDetail({id: '1', startAt: '2026-12-20T09:00:00Z', localStart: '2026-12-20T10:00'}),
    createEventDetail({id: '2', localStart: '2100-06-30T20:00'}),
    createEventDetail({id: '3'}),
    createEventDetail({id: '4'}),
  ]);

  await screen.findByRole('heading', {name: 'June 2100'});

  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Events',
    'Already started',
    'June 2100',
    'July 2100',
  ]);
});

test('a preset searches its dates', async () => {
  const app = renderEvents();

  await userEvent.press(await screen.findByRole('radio', {name: 'This weekend'}));

  expect(getLastSearch(app)).toMatchObject({from: '2027-01-16', to: '2027-01-17'});
});

test('the calendar searches a range over two months', async () => {
  const app = renderEvents();

  await pressButton('Choose dates');
  await pressButton('Saturday 30 January 2027');
  await pressButton('Next month');
  await pressButton('Tuesday 2 February 2027');
  await pressButton('Show events');

  expect(getLastSearch(app)).toMatchObject({from: '2027-01-30', to: '2027-02-02'});
});

test('the calendar disables past days', async () => {
  renderEvents();

  await pressButton('Choose dates');

  expect(screen.getByRole('button', {name: 'Sunday 10 January 2027'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Monday 11 January 2027, today'})).toBeEnabled();
});

test('without a location, a typed city centres the search', async () => {
  const app = renderEvents(undefined, createFakeDevice({location: {status: 'denied'}}));

  await pressButton('Choose a city');
  await userEvent.paste(screen.getByRole('searchbox', {name: 'City'}), 'hels');
  await pressButton(/^Helsinki/);

  await screen.findByRole('button', {name: /^Relaxed concert/});
  expect(getLastSearch(app)?.lat).toMatch(/^60\.1/);
});

test('an empty preset offers the next 12 months', async () => {
  renderEvents([]);

  await userEvent.press(await screen.findByRole('radio', {name: 'This month'}));
  await pressButton('Show the next 12 months');

  expect(await screen.findByRole('heading', {name: 'No events here yet'})).toBeOnTheScreen();
});

test('a failed list loads on a retry', async () => {
  const failingHandler = defineHandler<ListEventsData, never>('GET', '/events', () => {
    throw new FakeApiError(503, {code: 'unavailable', message: 'Try again in a moment.'});
  });
  const {api} = renderComponent(<EventsScreen />, {handlers: [failingHandler]});
  await screen.findByRole('heading', {name: 'Events didn’t load'});

  api.addHandlers(...createEventHandlers());
  await pressButton('Try again');

  expect(await screen.findByRole('button', {name: /^Relaxed concert/})).toBeOnTheScreen();
});

test('proposing offline says so', async () => {
  const {device} = renderEvents([], createFakeDevice({isOnline: false}));
  await screen.findByRole('heading', {name: 'You are offline'});

  await pressButton('Propose an event');

  expect(device.calls.announcements).toEqual(['You are offline', 'You are offline']);
});

test('with large text, a preset is chosen in the date sheet', async () => {
  const app = renderEvents(undefined, createFakeDevice({fontScale: 3}));

  await pressButton('Choose dates, Next 12 months');
  await userEvent.press(screen.getByRole('radio', {name: 'This weekend'}));

  expect(getLastSearch(app)).toMatchObject({from: '2027-01-16', to: '2027-01-17'});
});

test('an empty year offers another city', async () => {
  renderEvents([]);

  await pressButton('Choose another city');

  expect(screen.getByRole('searchbox', {name: 'City'})).toBeOnTheScreen();
});
