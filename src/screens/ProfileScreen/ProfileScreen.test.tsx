import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {DeleteAccountData} from '@/api/generated';
import {DEFAULT_FILTERS, filtersAtom} from '@/atoms/filtersAtom';
import {storeResultSet} from '@/offline/resultSets';

import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {createSavedPlace} from '../../../dev/fakes/api/savedFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {type RenderedApp, renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

const PROFILE_ROUTE = {name: 'Tabs', params: {screen: 'Profile'}} as const;
const PRIVATE_VALUES = ['ada@example.org', '"criteriaIds":["quiet_room"]', 'Linden', 'pharmacy'];

function findPrivateValues({device: {storage}, queryClient}: RenderedApp) {
  const cachedData = queryClient.getQueriesData({}).map(([, data]) => JSON.stringify(data));
  const dump = [...storage.getAllKeys().map(storage.getString), ...cachedData].join();
  return PRIVATE_VALUES.filter(value => dump.includes(value));
}

async function renderMemberProfile() {
  const app = renderApp({
    route: PROFILE_ROUTE,
    ...createSignedInOptions({
      profile: {criteriaIds: ['quiet_room']},
      savedItems: [createSavedPlace()],
    }),
  });
  const search = {lat: 51, lon: -2, q: 'pharmacy'};
  storeResultSet(app.device.storage, {search, pages: [], fetchedAt: 1});
  await waitFor(() => expect(findPrivateValues(app)).toEqual(PRIVATE_VALUES));
  return app;
}

/** The row and the sheet's button share their name; the open sheet hides the row. */
async function confirmAction(name: string) {
  await pressButton(name);
  await screen.findByRole('button', {name: 'Cancel'});
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1)!);
}

test('a visitor is offered sign-in and no account actions', async () => {
  renderApp({route: PROFILE_ROUTE});

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Delete account'})).toBeNull();
});

test('acceptance check 3: saved needs fill the filters after a restart', async () => {
  const {device} = renderApp({route: PROFILE_ROUTE, ...createSignedInOptions()});
  await pressButton('Set my needs');
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Wheelchair access'}));
  fireEvent.press(screen.getByRole('radio', {name: '20 km'}));
  await pressButton('Save profile');
  await screen.findByText('Profile saved');
  screen.unmount();
  device.controls.setOnline(false);

  const {atomStore} = renderApp({route: PROFILE_ROUTE, device});

  await screen.findByText('Wheelchair access');
  expect(atomStore.get(filtersAtom)).toEqual({
    criteriaIds: ['wheelchair_access'],
    radiusKm: 20,
    certifiedOnly: false,
    matchAll: false,
  });
});

test('signing out revokes the token', async () => {
  const {api} = await renderMemberProfile();

  await confirmAction('Sign out');

  await screen.findByText('You are signed out');
  expect(api.requests.find(({pathname}) => pathname === '/auth/sign-out')?.token).toBe(
    'fake-token',
  );
});

test('signing out leaves nothing of the member on the device, also offline', async () => {
  const app = await renderMemberProfile();
  act(() => app.device.controls.setOnline(false));

  await confirmAction('Sign out');

  await screen.findByText('You are signed out');
  expect(findPrivateValues(app)).toEqual([]);
  expect(await app.device.tokenStorage.getToken()).toBeNull();
  expect(app.atomStore.get(filtersAtom)).toEqual(DEFAULT_FILTERS);
});

test('deleting the account clears the device', async () => {
  const app = await renderMemberProfile();

  await confirmAction('Delete account');

  await screen.findByText('Your account has been deleted');
  expect(findPrivateValues(app)).toEqual([]);
});

test('a failed deletion is shown and keeps the session', async () => {
  const {api, device} = await renderMemberProfile();
  api.addHandlers(
    defineHandler<DeleteAccountData, never>('DELETE', '/account', () => {
      throw new FakeApiError(503, {code: 'unavailable', message: 'Try again in a moment.'});
    }),
  );

  await confirmAction('Delete account');

  expect(await screen.findByText('Try again in a moment.')).toBeOnTheScreen();
  expect(await device.tokenStorage.getToken()).toBe('fake-token');
});

test('an expired token leaves a public screen open', async () => {
  renderApp({route: {name: 'Results'}, ...createSignedInOptions({token: 'expired-token'})});

  await screen.findByText(/You have been signed out/);

  expect(await screen.findByRole('button', {name: /^Marlow Bakery/})).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail address')).toBeNull();
});
