import {screen, userEvent} from '@testing-library/react-native';

import type {LocationResult} from '@/device';

import {createCorrectionHandlers} from '../../../dev/fakes/api/correctionHandlers';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

const coordinates = {lat: 51.45, lon: -2.6};

async function openForm(location: LocationResult) {
  const {api} = renderApp({
    route: {name: 'SuggestPlace', params: {name: 'Quay Books'}},
    device: createFakeDevice({location}),
    ...createSignedInOptions({handlers: createCorrectionHandlers()}),
  });
  await userEvent.press(await screen.findByRole('radio', {name: 'Shops'}));
  return () => api.requests.find(({pathname}) => pathname === '/corrections/places')?.body;
}

test("the device's position needs no address", async () => {
  const getSentBody = await openForm({status: 'granted', coordinates, isApproximate: false});

  await pressButton('I am there now');
  await pressButton('Send for review');

  expect(getSentBody()).toMatchObject({
    name: 'Quay Books',
    category: 'shop',
    position: coordinates,
  });
});

test('a rough position is not used', async () => {
  await openForm({status: 'granted', coordinates, isApproximate: true});

  await pressButton('I am there now');

  expect(await screen.findByText(/only a rough position/)).toBeOnTheScreen();
});

test('with location denied, a typed address and city are enough', async () => {
  const getSentBody = await openForm({status: 'denied'});

  await userEvent.paste(screen.getByLabelText('Address'), '4 Quay Street');
  await pressButton('City: Choose the city');
  await userEvent.paste(screen.getByPlaceholderText('Type a city or town'), 'bristol');
  await pressButton(/^Bristol/);
  await pressButton('Send for review');

  expect(getSentBody()).toMatchObject({
    address: '4 Quay Street',
    cityId: '2654675',
    position: null,
  });
});

test('without a position, the address and city are asked for', async () => {
  await openForm({status: 'denied'});

  await pressButton('Send for review');

  expect(screen.getByText('Type the address.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the city.')).toBeOnTheScreen();
});
