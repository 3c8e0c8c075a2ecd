import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';

import type {SavedItemDetail} from '@/api/generated';
import {createPlaceDetailQuery} from '@/api/placeQueries';

import {createMemberHandlers} from '../../../dev/fakes/api/memberHandlers';
import {
  createPlaceDetail,
  createPlaceDetailHandler,
} from '../../../dev/fakes/api/placeDetailHandlers';
import {createSavedPlace, createUnlistedEvent} from '../../../dev/fakes/api/savedFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

const SAVED_ROUTE = {name: 'Tabs', params: {screen: 'Saved'}} as const;
const findCafe = () => screen.findByRole('button', {name: /^The Linden Café/});

function renderSaved(savedItems: SavedItemDetail[], criteriaIds: string[] = []) {
  return renderApp({
    route: SAVED_ROUTE,
    ...createSignedInOptions({savedItems, profile: {criteriaIds}}),
  });
}

const findUnlistedConcert = () => screen.findByLabelText(/^Relaxed concert\. No longer listed/);

async function openEventsTab() {
  fireEvent.press((await screen.findAllByRole('button', {name: 'Events'}))[0]!);
}

afterEach(() => jest.restoreAllMocks());

test('a new member is invited to start searching', async () => {
  renderSaved([]);

  expect(await screen.findByRole('button', {name: 'Start searching'})).toBeOnTheScreen();
});

test('the Events tab lists no places', async () => {
  renderSaved([createSavedPlace()]);
  await findCafe();

  await openEventsTab();

  expect(await screen.findByText('No saved events yet')).toBeOnTheScreen();
});

test('a saved place that left its source says so', async () => {
  renderSaved([createSavedPlace({status: 'unlisted'})]);

  expect(await findCafe()).toHaveAccessibleName(/No longer listed/);
});

test('a saved event that was taken down can be removed', async () => {
  renderSaved([createSavedPlace(), createUnlistedEvent({id: '2'})]);
  await findCafe();
  await openEventsTab();

  await pressButton('Remove Relaxed concert from Saved');

  expect(await screen.findByText('No saved events yet')).toBeOnTheScreen();
});

test('a saved event that was taken down says so, also after an offline restart', async () => {
  const {device} = renderSaved([createSavedPlace(), createUnlistedEvent({id: '2'})]);
  await findCafe();
  screen.unmount();
  device.controls.setOnline(false);

  renderApp({route: SAVED_ROUTE, device});
  await findCafe();
  await openEventsTab();

  expect(await findUnlistedConcert()).toBeOnTheScreen();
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

test('returning from the background refreshes the saved items', async () => {
  const {api} = renderSaved([]);
  await screen.findByText('No saved places yet');
  api.addHandlers(...createMemberHandlers({savedItems: [createSavedPlace()]}));
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 60_000);

  act(() => [false, true].forEach(isFocused => focusManager.setFocused(isFocused)));

  expect(await findCafe()).toBeOnTheScreen();
});

test('a newer detail of a saved place replaces its offline copy', async () => {
  const {api, apiClient, queryClient} = renderSaved([createSavedPlace()]);
  await findCafe();
  api.addHandlers(createPlaceDetailHandler(createPlaceDetail({status: 'closed'})));

  await act(() => queryClient.fetchQuery(createPlaceDetailQuery(apiClient, '1')));

  expect(await findCafe()).toHaveAccessibleName(/Closed for good/);
});
