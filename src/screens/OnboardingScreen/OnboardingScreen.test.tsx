import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';

test('needs set during onboarding are active on Home', async () => {
  renderApp({isFirstLaunch: true});

  await pressButton('Next');
  await pressButton('Not now');
  await pressButton('Set my needs');
  await pressButton('Hearing');
  await userEvent.press(screen.getByRole('checkbox', {name: 'Induction loop'}));
  await pressButton('Done');

  expect(
    await screen.findByRole('button', {name: 'My needs and filters, 1 selected'}),
  ).toBeOnTheScreen();
});

test('refusing location does not stop onboarding', async () => {
  renderApp({isFirstLaunch: true, device: createFakeDevice({location: {status: 'denied'}})});

  await pressButton('Next');
  await pressButton('Use my location');

  expect(await screen.findByRole('heading', {name: 'Start with your needs'})).toBeOnTheScreen();
});

test('onboarding is not shown again after Skip and a restart', async () => {
  const {device} = renderApp({isFirstLaunch: true});
  await pressButton('Skip');
  screen.unmount();

  renderApp({isFirstLaunch: true, device});

  expect(await screen.findByRole('heading', {name: 'Where to?'})).toBeOnTheScreen();
});

test('each pane moves screen-reader focus to its heading', async () => {
  const {device} = renderApp({isFirstLaunch: true});

  await pressButton('Next');

  await waitFor(() =>
    expect(device.calls.focusedElements.at(-1)?.props.children).toBe('Find places near you'),
  );
});
