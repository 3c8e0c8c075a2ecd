import {fireEvent, screen} from '@testing-library/react-native';

import {FAKE_CODE} from '../fakes/api/memberHandlers';
import {pressButton} from './interactions';

export async function requestSignInCode(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'ada@example.org');
  await pressButton('Send code');
}

/** Fills in the open sign-in screen. */
export async function submitSignIn(code = FAKE_CODE): Promise<void> {
  await requestSignInCode();
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await pressButton('Sign in');
}
