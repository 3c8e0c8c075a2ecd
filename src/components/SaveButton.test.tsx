import {act, screen, waitFor} from '@testing-library/react-native';
import {Profiler} from 'react';

import type {SaveItemData} from '@/api/generated';
import {savedItemsAtom} from '@/offline/savedItemsAtom';

import {FakeApiError, defineHandler} from '../../dev/fakes/api/createFakeApi';
import {createMemberHandlers} from '../../dev/fakes/api/memberHandlers';
import {FAKE_PLACES} from '../../dev/fakes/api/placeFixtures';
import {createSavedPlace} from '../../dev/fakes/api/savedFixtures';
import {pressButton} from '../../dev/testing/interactions';
import {renderApp, renderComponent} from '../../dev/testing/render';
import {submitSignIn} from '../../dev/testing/signInSteps';
import {createSignedInOptions} from '../../dev/testing/signedIn';
import {ResultCard} from '../screens/ResultsScreen/list/ResultCard';

const SAVE_LABEL = 'Save The Linden Café';
const REMOVE_LABEL = 'Remove The Linden Café from Saved';
const savableItems = [createSavedPlace()];

async function renderCards() {
  const renderedIds = new Set<string>();
  const app = renderComponent(
    <>
      {FAKE_PLACES.map(place => (
        <Profiler key={place.id} id={place.id} onRender={id => renderedIds.add(id)}>
          <ResultCard place={place} onOpen={jest.fn()} />
        </Profiler>
      ))}
    </>,
    createSignedInOptions({savableItems}),
  );
  await screen.findAllByText(/Yes: wheelchair access/);
  await waitFor(() => expect(app.atomStore.get(savedItemsAtom).fetchedAt).toBeGreaterThan(0));
  await act(() => new Promise(resolve => setTimeout(resolve)));
  renderedIds.clear();
  return {...app, renderedIds};
}

test('saving a place re-renders only its card', async () => {
  const {atomStore, renderedIds} = await renderCards();

  await pressButton(SAVE_LABEL);

  await waitFor(() => expect(atomStore.get(savedItemsAtom).items).toHaveLength(1));
  expect([...renderedIds]).toEqual(['1']);
});

test('a save shows at once and rolls back when the server refuses it', async () => {
  const {api, device} = await renderCards();
  let refuseSave = () => {};
  const refusal = new Promise<never>((_, reject) => {
    refuseSave = () => reject(new FakeApiError(503, {code: 'unavailable', message: 'Try again.'}));
  });
  api.addHandlers(defineHandler<SaveItemData, never>('POST', '/saved-items', () => refusal));

  await pressButton(SAVE_LABEL);
  await screen.findByRole('button', {name: REMOVE_LABEL});
  refuseSave();

  expect(await screen.findByRole('button', {name: SAVE_LABEL})).toBeOnTheScreen();
  expect(device.calls.announcements).toContain('Try again.');
});

test('quick taps end in the state of the last one', async () => {
  const {atomStore, device} = await renderCards();

  await pressButton(SAVE_LABEL);
  await pressButton(REMOVE_LABEL);

  await waitFor(() => expect(device.calls.announcements).toContain('Removed from Saved'));
  expect(atomStore.get(savedItemsAtom).items).toEqual([]);
});

test('offline, saving says so and changes nothing', async () => {
  const {device} = await renderCards();
  act(() => device.controls.setOnline(false));

  await pressButton(SAVE_LABEL);

  expect(device.calls.announcements).toEqual(['You are offline']);
  expect(screen.getByRole('button', {name: SAVE_LABEL})).toBeOnTheScreen();
});

test('a visitor signs in, returns to the results and finds the place saved', async () => {
  renderApp({route: {name: 'Results'}, handlers: createMemberHandlers({savableItems})});

  await pressButton(SAVE_LABEL);
  await submitSignIn();

  await screen.findByText('Saved. It will also open offline.');
  expect(screen.getByRole('button', {name: REMOVE_LABEL})).toBeOnTheScreen();
});
