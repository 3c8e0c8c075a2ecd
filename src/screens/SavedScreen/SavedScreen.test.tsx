import {fireEvent, screen} from '@testing-library/react-native';

import type {SavedItemDetail} from '@/api/generated';

import {createSavedPlace} from '../../../dev/fakes/api/savedFixtures';
import {renderApp} from '../../../dev/testing/render';
import {pressButton} from '../../../dev/testing/signInSteps';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

const SAVED_ROUTE = {name: 'Tabs', params: {screen: 'Saved'}} as const;
const findCafe = () => screen.findByRole('button', {name: /^The Linden Café/});

function renderSaved(savedItems: SavedItemDetail[], criteriaIds: string[] = []) {
  return renderApp({
    route: SAVED_ROUTE,
    ...createSignedInOptions({savedItems, profile: {criteriaIds}}),
  });
}

test('a new member is invited to start searching', async () => {
  renderSaved([]);

  expect(await screen.findByRole('button', {name: 'Start searching'})).toBeOnTheScreen();
});

test('the Events tab lists no places', async () => {
  renderSaved([createSavedPlace()]);
  await findCafe();

  fireEvent.press(screen.getAllByRole('tab', {name: 'Events'})[0]!);

  expect(await screen.findByText('No saved events yet')).toBeOnTheScreen();
});

test('a saved place that left its source says so', async () => {
  renderSaved([createSavedPlace({status: 'unlisted'})]);

  expect(await findCafe()).toHaveAccessibleName(/No longer listed/);
});

test('an unknown need of a saved place does not count as met', async () => {
  renderSaved([createSavedPlace()], ['quiet_room']);

  expect(await findCafe()).toHaveAccessibleName(/0 of 1 need met, Unknown: quiet/);
});

test('acceptance check 5: after an offline restart a saved place opens, without Write review', async () => {
  const {device} = renderSaved([createSavedPlace()]);
  await findCafe();
  screen.unmount();
  device.controls.setOnline(false);

  renderApp({route: SAVED_ROUTE, device});
  expect(await screen.findByText(/Showing saved data from \d\d:\d\d/)).toBeOnTheScreen();
  await pressButton(/^The Linden Café/);

  expect(await screen.findByRole('button', {name: 'Write review'})).toBeDisabled();
});
