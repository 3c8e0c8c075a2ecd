import {screen, userEvent} from '@testing-library/react-native';

import type {EventDetail, Profile} from '@/api/generated';

import {createEventDetail, createEventHandlers} from '../../../dev/fakes/api/eventHandlers';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

function renderEvent(overrides?: Partial<EventDetail>) {
  return renderApp({
    route: {name: 'EventDetail', params: {eventId: '1'}},
    handlers: createEventHandlers([createEventDetail(overrides)]),
  });
}

function renderEventForRole(role: Profile['role'], overrides: Partial<EventDetail>) {
  const handlers = createEventHandlers([createEventDetail(overrides)]);
  return renderApp({
    route: {name: 'EventDetail', params: {eventId: '1'}},
    ...createSignedInOptions({handlers, profile: {role}}),
  });
}

test("times are shown in the venue's time zone", async () => {
  renderEvent();

  expect(await screen.findByText('20:00 to 22:00, Paris time')).toBeOnTheScreen();
});

test('the venue opens its place', async () => {
  const {api} = renderEvent({placeId: '42'});

  await userEvent.press(await screen.findByRole('button', {name: /^Salle des Tilleuls/}));

  expect(api.requests.map(({pathname}) => pathname)).toContain('/places/42');
});

test("directions to a typed address use the address, not the city's centre", async () => {
  const {device} = renderEvent({placeId: null, placeName: null, isPositionApproximate: true});

  await userEvent.press(await screen.findByRole('button', {name: 'Directions'}));

  expect(device.calls.destinations).toMatchObject([{address: '1 rue de Rivoli, Paris'}]);
});

test('sharing sends the public page', async () => {
  const {device} = renderEvent();

  await userEvent.press(await screen.findByRole('button', {name: 'Share'}));

  expect(device.calls.sharedLinks).toEqual([
    {title: 'Relaxed concert', url: 'https://api.waywell.test/web/events/1'},
  ]);
});

test('a pending event cannot be shared, saved or reviewed', async () => {
  renderEvent({status: 'pending'});

  await screen.findByText(/^Pending\./);

  expect(screen.queryAllByRole('button', {name: /^(Share|Save event|Write review)$/})).toEqual([]);
});

test('a past yearly event offers to be proposed again', async () => {
  renderEvent({isYearly: true, endAt: '2020-07-10T20:00:00Z'});

  expect(await screen.findByRole('button', {name: 'Propose again'})).toBeOnTheScreen();
});

test('an event that was taken down is reported as unavailable', async () => {
  renderEvent({id: '2'});

  expect(
    await screen.findByRole('heading', {name: 'This event isn’t available'}),
  ).toBeOnTheScreen();
});

test.each([
  ['pending', 'Edit'],
  ['rejected', 'Propose again'],
] as const)('the proposer opens a %s event in the form with "%s"', async (status, label) => {
  renderEventForRole('member', {status});

  await pressButton(label);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Relaxed concert');
});

test('a moderator is not offered to edit a pending event', async () => {
  renderEventForRole('moderator', {status: 'pending'});

  await screen.findByText(/^Pending\./);

  expect(screen.queryByRole('button', {name: 'Edit'})).not.toBeOnTheScreen();
});
