import {screen, userEvent} from '@testing-library/react-native';

import {DEFAULT_FILTERS, filtersAtom} from '@/atoms/filtersAtom';

import {pressButton} from '../../dev/testing/interactions';
import {renderApp} from '../../dev/testing/render';
import {createSignedInOptions} from '../../dev/testing/signedIn';

async function openFilters(options = {}) {
  const app = renderApp({route: {name: 'Results'}, ...options});
  await screen.findByText('The Linden Café');
  await pressButton(/^My needs and filters/);
  return app;
}

test('acceptance check 2: "Certified only" leaves only certified places', async () => {
  await openFilters(createSignedInOptions({profile: {criteriaIds: []}}));

  await userEvent.press(screen.getByRole('switch', {name: 'Certified only'}));
  await pressButton('Apply');

  expect(await screen.findByText(/^1 place/)).toBeOnTheScreen();
  expect(screen.getByText('The Linden Café')).toBeOnTheScreen();
  expect(screen.queryByText('Marlow Bakery')).not.toBeOnTheScreen();
});

test('closing the sheet discards its changes', async () => {
  await openFilters();

  await userEvent.press(screen.getByRole('checkbox', {name: 'Wheelchair access'}));
  await pressButton('Close');
  await pressButton('My needs and filters');

  expect(screen.getByRole('checkbox', {name: 'Wheelchair access'})).not.toBeChecked();
});

test('Reset restores every default', async () => {
  const {atomStore} = await openFilters({
    prepare: services =>
      services.atomStore.set(filtersAtom, {
        ...DEFAULT_FILTERS,
        criteriaIds: ['quiet_room'],
        radiusKm: 20,
      }),
  });

  await pressButton('Reset');
  await pressButton('Apply');

  expect(atomStore.get(filtersAtom)).toEqual({
    criteriaIds: [],
    radiusKm: 5,
    certifiedOnly: false,
    matchAll: false,
  });
});

test('"Use my profile" loads the saved needs', async () => {
  await openFilters(createSignedInOptions({profile: {criteriaIds: ['wheelchair_access']}}));
  await pressButton('Reset');

  await userEvent.press(screen.getByRole('switch', {name: 'Use my profile'}));

  expect(screen.getByRole('checkbox', {name: 'Wheelchair access'})).toBeChecked();
});

test('"Use my profile" turns off when the needs differ from the profile', async () => {
  await openFilters(createSignedInOptions({profile: {criteriaIds: ['wheelchair_access']}}));

  await userEvent.press(screen.getByRole('checkbox', {name: 'Wheelchair-accessible toilet'}));

  expect(screen.getByRole('switch', {name: 'Use my profile'})).not.toBeChecked();
});
