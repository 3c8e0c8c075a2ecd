import {screen} from '@testing-library/react-native';

import type {EventDetail} from '@/api/generated';

import {createEventDetail, createEventHandlers} from '../../../dev/fakes/api/eventHandlers';
import {renderComponent} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';
import {MyEventsScreen} from './MyEventsScreen';

function renderMyEvents(...events: Partial<EventDetail>[]) {
  const handlers = createEventHandlers(events.map(event => createEventDetail(event)));
  renderComponent(<MyEventsScreen />, createSignedInOptions({handlers}));
}

test('acceptance check 10: a rejected event shows its status and reason', async () => {
  renderMyEvents({status: 'rejected', rejectReason: 'Duplicate'});

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('Reason: Duplicate')).toBeOnTheScreen();
});

test('only a pending event can be edited', async () => {
  renderMyEvents(
    {id: '1', title: 'Signed tour', status: 'pending'},
    {id: '2', status: 'approved'},
    {id: '3', status: 'rejected', rejectReason: 'Duplicate'},
  );

  expect(await screen.findByRole('button', {name: /^Edit/})).toHaveAccessibleName(
    'Edit: Signed tour',
  );
});

test('a past yearly event can be proposed again', async () => {
  renderMyEvents({isYearly: true, endAt: '2020-07-10T20:00:00Z'});

  expect(
    await screen.findByRole('button', {name: 'Propose again: Relaxed concert'}),
  ).toBeOnTheScreen();
});

test('a visitor is asked to sign in', async () => {
  renderComponent(<MyEventsScreen />);

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('a past event is marked as ended', async () => {
  renderMyEvents({endAt: '2020-07-10T20:00:00Z'});

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});
