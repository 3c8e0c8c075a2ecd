import {act, fireEvent, screen, userEvent, waitFor, within} from '@testing-library/react-native';

import {createPlaceSummary} from '../../../../dev/fakes/api/placeFixtures';
import {createPlaceSearchHandler} from '../../../../dev/fakes/api/searchHandlers';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {pressButton} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/render';

async function openMap(options = {}) {
  const app = renderApp({route: {name: 'Results'}, ...options});
  await screen.findByText(/certified first/);
  await pressButton('Show map');
  return app;
}

function getMap() {
  return within(screen.getByTestId('map'));
}

test('every result has a pin with its name as the title', async () => {
  await openMap();

  expect(
    getMap()
      .getAllByRole('button')
      .map(pin => pin.props.accessibilityLabel)
      .sort(),
  ).toEqual(['Harbour Pharmacy', 'Marlow Bakery', 'The Linden Café']);
});

test('a pin opens a preview card that reads like the card in the list', async () => {
  await openMap();

  await userEvent.press(getMap().getByRole('button', {name: 'Marlow Bakery'}));

  expect(getMap().getByRole('button', {selected: true})).toHaveAccessibleName('Marlow Bakery');
  expect(
    screen.getByRole('button', {
      name: 'Marlow Bakery, Bakery, 200 metres away, Yes: wheelchair access, Not certified, No reviews yet',
    }),
  ).toBeOnTheScreen();
});

test('with 300 matches the map says that it shows the best 100', async () => {
  const places = Array.from({length: 300}, (_, index) =>
    createPlaceSummary({id: String(index), name: `Café ${index}`}),
  );

  await openMap({handlers: [createPlaceSearchHandler(places)]});

  expect(screen.getByText('Showing the best 100 places')).toBeOnTheScreen();
});

test('"Search this area" searches the visible region', async () => {
  const {api} = await openMap();
  const region = {lat: 51.38, lon: -2.36, latDelta: 0.036, lonDelta: 0.03};
  fireEvent(screen.getByTestId('map'), 'regionChange', region, {isGesture: true});

  await pressButton('Search this area');

  await waitFor(() =>
    expect(api.requests.at(-1).query).toMatchObject({lat: '51.38', lon: '-2.36', radius: '2'}),
  );
});

test('after "Search this area" a preview card gives no distance from the user', async () => {
  await openMap();
  const region = {lat: 51.38, lon: -2.36, latDelta: 0.036, lonDelta: 0.03};
  fireEvent(screen.getByTestId('map'), 'regionChange', region, {isGesture: true});

  await pressButton('Search this area');

  expect(
    await screen.findByRole('button', {name: /^The Linden Café, Café, Bristol,/}),
  ).toBeOnTheScreen();
});

test('a build without a Maps key explains why there is no map', async () => {
  await openMap({device: createFakeDevice({isMapAvailable: false})});

  expect(screen.getByRole('heading', {name: 'The map is unavailable'})).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

test('offline with nothing stored, the map leads to the recent searches', async () => {
  const device = createFakeDevice();
  device.controls.setOnline(false);
  renderApp({route: {name: 'Results'}, device});
  await screen.findByRole('heading', {name: 'You are offline'});
  await pressButton('Show map');

  await pressButton('Recent searches');

  expect(await screen.findByRole('heading', {name: 'No recent searches'})).toBeOnTheScreen();
});

test('with large text and a card open, an offline map says that its data is saved', async () => {
  const {device} = await openMap({device: createFakeDevice({fontScale: 2})});
  await userEvent.press(getMap().getByRole('button', {name: 'The Linden Café'}));

  await act(async () => device.controls.setOnline(false));

  expect(screen.getByText('Saved data')).toBeOnTheScreen();
});
