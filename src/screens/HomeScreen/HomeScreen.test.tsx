import {screen, userEvent} from '@testing-library/react-native';

import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';

async function chooseHelsinki() {
  await userEvent.type(await screen.findByRole('searchbox', {name: 'City'}), 'hels');
  await pressButton('Helsinki, Finland');
}

test('acceptance check 4: with location denied, "Near me" asks for a city and searches there', async () => {
  const {api} = renderApp({device: createFakeDevice({location: {status: 'denied'}})});

  await pressButton('Near me');
  await chooseHelsinki();

  expect(await screen.findByText('The Linden Café')).toBeOnTheScreen();
  expect(api.requests.find(request => request.pathname === '/places')?.query).toMatchObject({
    lat: '60.1695',
    lon: '24.9354',
  });
});

test('location denied for good offers a way to Settings', async () => {
  const {device} = renderApp({device: createFakeDevice({location: {status: 'blocked'}})});

  await pressButton('Near me');
  await pressButton('Open Settings');

  expect(device.calls.settingsOpenCount).toBe(1);
});

test('location switched off is named as the cause', async () => {
  renderApp({device: createFakeDevice({location: {status: 'disabled'}})});

  await pressButton('Near me');

  expect(await screen.findByText(/Location is switched off on this device/)).toBeOnTheScreen();
});

test('a chosen city is remembered after a restart', async () => {
  const {device} = renderApp();
  await pressButton('Near you. Change location');
  await chooseHelsinki();
  screen.unmount();

  renderApp({device});

  expect(await screen.findByRole('button', {name: 'Helsinki. Change location'})).toBeOnTheScreen();
});

test('"Near me" returns from a chosen city to the position of the device', async () => {
  renderApp();
  await pressButton('Near you. Change location');
  await chooseHelsinki();

  await pressButton('Near me');

  expect(await screen.findByRole('heading', {name: 'Places near you'})).toBeOnTheScreen();
});

test('a tile opens the results of its category', async () => {
  renderApp();

  await pressButton('Services');

  expect(await screen.findByText('Harbour Pharmacy')).toBeOnTheScreen();
  expect(screen.queryByText('The Linden Café')).not.toBeOnTheScreen();
});

test('a tile asks for a city when no location is known', async () => {
  renderApp({device: createFakeDevice({location: {status: 'denied'}})});

  await pressButton('Services');
  await chooseHelsinki();

  expect(await screen.findByRole('heading', {name: 'Services in Helsinki'})).toBeOnTheScreen();
});

test('offline, Home leads to the recent searches', async () => {
  const device = createFakeDevice();
  device.controls.setOnline(false);
  renderApp({device});

  await pressButton('Recent searches');

  expect(await screen.findByRole('heading', {name: 'No recent searches'})).toBeOnTheScreen();
});

test('offline, the city prompt says that finding a city needs a connection', async () => {
  const device = createFakeDevice();
  device.controls.setOnline(false);
  renderApp({device});

  await pressButton('Near you. Change location');

  expect(await screen.findByText(/Finding a city needs a connection/)).toBeOnTheScreen();
});
