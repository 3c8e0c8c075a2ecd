import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {DEFAULT_FILTERS, filtersAtom} from '@/atoms/filtersAtom';
import * as placeCardContent from '@/components/places/placeCardContent';

import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {FAKE_PLACES, createPlaceSummary} from '../../../dev/fakes/api/placeFixtures';
import {createPlaceSearchHandler} from '../../../dev/fakes/api/searchHandlers';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

const failingSearchHandler = defineHandler('GET', '/places', () => {
  throw new FakeApiError(503, {code: 'unavailable', message: 'Waywell is busy.'});
});

function renderResults(options = {}) {
  return renderApp({route: {name: 'Results'}, ...options});
}

function getSearchField() {
  return screen.getByRole('searchbox', {name: 'Search places'});
}

function listSearches(api) {
  return api.requests.filter(request => request.pathname === '/places');
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('the number of results is announced', async () => {
  const {device} = renderResults();

  await waitFor(() => expect(device.calls.announcements).toContain('3 places found'));
});

test('the heading takes screen-reader focus on arrival', async () => {
  const {device} = renderResults();

  await waitFor(() =>
    expect(device.calls.focusedElements.at(-1)?.props.children).toBe('Places near you'),
  );
});

test('typing a word sends one search', async () => {
  const {api} = renderResults();
  await screen.findByText('The Linden Café');

  ['b', 'bak', 'bakery'].forEach(text => fireEvent.changeText(getSearchField(), text));
  await screen.findByText(/^1 place/);

  expect(listSearches(api).map(request => request.query.q)).toEqual([undefined, 'bakery']);
});

test('a new search cancels the one in flight', async () => {
  const {api} = renderResults({
    handlers: [defineHandler('GET', '/places', () => new Promise(() => {}))],
  });
  await waitFor(() => expect(listSearches(api)).toHaveLength(1));

  await userEvent.paste(getSearchField(), 'bakery');
  await waitFor(() => expect(listSearches(api)).toHaveLength(2));

  expect(listSearches(api).map(request => request.signal.aborted)).toEqual([true, false]);
});

test('no card keeps its claim while a search for other needs is running', async () => {
  const {api, atomStore} = renderResults();
  const setNeeds = criteriaIds =>
    act(() => atomStore.set(filtersAtom, {...DEFAULT_FILTERS, criteriaIds}));
  setNeeds(['wheelchair_access']);
  await screen.findAllByText('Meets all your needs');
  api.addHandlers(defineHandler('GET', '/places', () => new Promise(() => {})));

  setNeeds(['wheelchair_access', 'induction_loop']);

  await screen.findByText('Searching…');
  expect(screen.queryAllByText('Meets all your needs')).toEqual([]);
});

test('"Widen radius" repeats an empty search at the next radius', async () => {
  renderResults({
    handlers: [createPlaceSearchHandler([createPlaceSummary({distanceMeters: 12_000})])],
  });
  await screen.findByRole('heading', {name: 'No place matches your criteria'});

  await pressButton('Widen radius');

  expect(await screen.findByText('The Linden Café')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Distance: 20 km'})).toBeOnTheScreen();
});

test('a failed search can be tried again', async () => {
  const {api} = renderResults({handlers: [failingSearchHandler]});
  await screen.findByRole('heading', {name: 'Search unavailable, try again'});
  api.addHandlers(createPlaceSearchHandler(FAKE_PLACES));

  await pressButton('Try again');

  expect(await screen.findByText('The Linden Café')).toBeOnTheScreen();
});

test('a failed search shows its stored results under the error', async () => {
  const {device} = renderResults();
  await screen.findByText('The Linden Café');
  screen.unmount();

  renderResults({device, handlers: [failingSearchHandler]});

  expect(await screen.findByText(/Showing saved data from/)).toBeOnTheScreen();
  expect(screen.getByText('Search unavailable, try again')).toBeOnTheScreen();
  expect(screen.getByText('The Linden Café')).toBeOnTheScreen();
});

test('a corrected spelling is pointed out', async () => {
  renderResults({
    handlers: [
      defineHandler('GET', '/places', ({query}) => ({
        items: FAKE_PLACES,
        nextCursor: null,
        correctedQuery: query.q ? 'bakery' : null,
      })),
    ],
  });

  await userEvent.paste(getSearchField(), 'bakry');

  expect(
    await screen.findByText('Nothing matched “bakry”. Showing results for “bakery”.'),
  ).toBeOnTheScreen();
});

test('typing the name of a city offers the places there', async () => {
  renderResults();

  await userEvent.paste(getSearchField(), 'helsinki');
  await pressButton('Places in Helsinki, Finland');

  expect(await screen.findByRole('heading', {name: 'Places in Helsinki'})).toBeOnTheScreen();
  expect(getSearchField()).toHaveDisplayValue('');
});

test('saving a place re-renders no other card', async () => {
  const pendingSaveHandler = defineHandler('POST', '/saved-items', () => new Promise(() => {}));
  renderResults(createSignedInOptions({handlers: [pendingSaveHandler]}));
  await screen.findByText('Yes: wheelchair access');
  await act(async () => {});
  const describePlace = jest.spyOn(placeCardContent, 'describePlace');

  await pressButton('Save The Linden Café');
  await screen.findByRole('button', {name: 'Remove The Linden Café from Saved'});

  expect(describePlace.mock.calls.filter(([place]) => place.name !== 'The Linden Café')).toEqual(
    [],
  );
});
