import {act, screen, waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';

import type {AppServices} from '@/AppProviders';
import type {SearchPlacesData} from '@/api/generated';
import {DEFAULT_FILTERS, filtersAtom} from '@/atoms/filtersAtom';

import {defineHandler} from '../../dev/fakes/api/createFakeApi';
import {pressButton} from '../../dev/testing/interactions';
import {renderApp} from '../../dev/testing/render';
import {createSignedInOptions} from '../../dev/testing/signedIn';
import {listResultSets} from './resultSets';

const RESULTS_ROUTE = {name: 'Results'} as const;
const findBakery = () => screen.findByRole('button', {name: /^Marlow Bakery/});

/** Searches once, closes the app and returns its device. */
async function searchAndQuit(options = {}) {
  const {device} = renderApp({route: RESULTS_ROUTE, ...options});
  await findBakery();
  await waitFor(() => expect(device.storage.getString('criteria.v1')).toBeDefined());
  screen.unmount();
  return device;
}

test('after an offline restart, a repeated search shows its results and their time', async () => {
  const device = await searchAndQuit();
  device.controls.setOnline(false);

  renderApp({route: RESULTS_ROUTE, device});

  expect(await findBakery()).toBeOnTheScreen();
  expect(screen.getByText(/Showing saved data from \d\d:\d\d/)).toBeOnTheScreen();
});

test('a timeout shows the search error above the stored results', async () => {
  const device = await searchAndQuit();
  const timeoutHandler = defineHandler<SearchPlacesData, never>('GET', '/places', () => {
    throw new AxiosError('timeout of 10000ms exceeded', AxiosError.ECONNABORTED);
  });

  renderApp({route: RESULTS_ROUTE, device, handlers: [timeoutHandler]});

  expect(await findBakery()).toBeOnTheScreen();
  expect(screen.getByText('Search unavailable, try again')).toBeOnTheScreen();
});

test('reconnecting refreshes the results and removes the banner', async () => {
  const device = await searchAndQuit();
  device.controls.setOnline(false);
  const {api} = renderApp({route: RESULTS_ROUTE, device});
  await findBakery();

  act(() => device.controls.setOnline(true));

  await waitFor(() => expect(api.requests.map(request => request.pathname)).toContain('/places'));
  await waitFor(() => expect(screen.queryByText(/Showing saved data/)).toBeNull());
});

test('the list of needs opens after an offline restart', async () => {
  const device = await searchAndQuit();
  device.controls.setOnline(false);

  renderApp({route: {name: 'EditNeeds'}, device});

  expect(await screen.findByRole('checkbox', {name: 'Wheelchair access'})).toBeOnTheScreen();
});

test('Recent searches opens stored results without a position', async () => {
  const device = await searchAndQuit();
  device.controls.setOnline(false);
  device.controls.setLocation({status: 'unavailable'});
  renderApp({route: {name: 'RecentSearches'}, device});

  await pressButton(/^All places, Within 5 km/);

  expect(await findBakery()).toBeOnTheScreen();
});

test('a recent search does not claim to meet a need that was added after it', async () => {
  const member = createSignedInOptions({profile: {criteriaIds: ['wheelchair_access']}});
  const device = await searchAndQuit(member);
  device.controls.setOnline(false);
  const {atomStore} = renderApp({route: {name: 'RecentSearches'}, device});
  await pressButton(/^All places, Within 5 km/);
  await screen.findAllByText('Meets all your needs');

  act(() =>
    atomStore.set(filtersAtom, {
      ...DEFAULT_FILTERS,
      criteriaIds: ['wheelchair_access', 'quiet_room'],
    }),
  );

  expect(screen.queryAllByText('Meets all your needs')).toEqual([]);
  expect(screen.getByText(/^You have added needs since this search/)).toBeOnTheScreen();
});

test('a restart removes the result sets that hold the needs of a visitor', async () => {
  const device = await searchAndQuit({
    prepare: ({atomStore}: AppServices) =>
      atomStore.set(filtersAtom, {...DEFAULT_FILTERS, criteriaIds: ['induction_loop']}),
  });

  renderApp({route: {name: 'RecentSearches'}, device});

  expect(await screen.findByText('No recent searches')).toBeOnTheScreen();
});

test('a restart keeps the result sets that hold the needs of a member', async () => {
  const member = createSignedInOptions({profile: {criteriaIds: ['induction_loop']}});
  const device = await searchAndQuit(member);
  device.controls.setOnline(false);

  renderApp({route: RESULTS_ROUTE, device});

  expect(await findBakery()).toBeOnTheScreen();
  expect(listResultSets(device.storage)[0]?.search.criteria).toBe('induction_loop');
});
