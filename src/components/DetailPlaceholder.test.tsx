import {screen} from '@testing-library/react-native';

import {navigationRef} from '@/navigation/navigationRef';

import {FakeApiError, defineHandler} from '../../dev/fakes/api/createFakeApi';
import {pressButton} from '../../dev/testing/interactions';
import {renderApp} from '../../dev/testing/render';

test('a missing event leads to the Events tab', async () => {
  const handler = defineHandler('GET', '/events/{event_id}', () => {
    throw new FakeApiError(404, {code: 'not_found', message: 'It has been removed.'});
  });
  renderApp({route: {name: 'EventDetail', params: {eventId: '1'}}, handlers: [handler]});

  await pressButton('See other events');

  await screen.findByRole('heading', {name: 'Events'});
  expect(navigationRef.getCurrentRoute()?.name).toBe('Events');
});
