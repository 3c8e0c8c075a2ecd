import {screen, waitFor} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {renderComponent} from '../../../dev/testing/render';
import {SubmitError} from './SubmitError';

afterEach(() => jest.restoreAllMocks());

test('at large text sizes, an error closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderComponent(<SubmitError error={new Error()} />, {device: createFakeDevice({fontScale: 2})});

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

test('offline, a form says how to keep the draft', async () => {
  const device = createFakeDevice();
  device.controls.setOnline(false);

  renderComponent(<SubmitError error={null} />, {device});

  expect(await screen.findByText(/^You are offline\. Stay on this screen/)).toBeOnTheScreen();
});
