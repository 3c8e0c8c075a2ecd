import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Profile, RequestCodeData} from '@/api/generated';
import {DEFAULT_FILTERS, filtersAtom} from '@/atoms/filtersAtom';
import {profileAtom} from '@/session/sessionAtoms';

import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {createMemberHandlers} from '../../../dev/fakes/api/memberHandlers';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';
import {requestSignInCode, submitSignIn} from '../../../dev/testing/signInSteps';

function renderSignIn(profile: Partial<Profile> = {}, criteriaIds: string[] = []) {
  return renderApp({
    route: {name: 'SignIn'},
    handlers: createMemberHandlers({profile}),
    prepare: ({atomStore}) => atomStore.set(filtersAtom, {...DEFAULT_FILTERS, criteriaIds}),
  });
}

const findSignedInToast = () => screen.findByText('You are signed in');

test('the token goes to the keychain and not to device storage', async () => {
  const {device} = renderSignIn();

  await submitSignIn();

  await findSignedInToast();
  expect(await device.tokenStorage.getToken()).toBe('fake-token');
  expect(device.storage.getAllKeys().map(device.storage.getString).join()).not.toContain(
    'fake-token',
  );
});

test('an incomplete address shows an inline error and sends nothing', async () => {
  const {api} = renderSignIn();
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'ada@');

  await pressButton('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(api.requests.filter(request => request.method === 'POST')).toEqual([]);
});

test('a mail failure is shown and keeps the address', async () => {
  const {api} = renderSignIn();
  api.addHandlers(
    defineHandler<RequestCodeData, never>('POST', '/auth/request-code', () => {
      throw new FakeApiError(503, {code: 'mail_unavailable', message: 'We could not send it.'});
    }),
  );

  await requestSignInCode();

  expect(await screen.findByText('We could not send it.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ada@example.org');
});

test('a wrong code shows an inline error', async () => {
  renderSignIn();

  await submitSignIn('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is not right/);
});

test('a code pasted with words and spaces is accepted', async () => {
  renderSignIn();

  await submitSignIn('Your Waywell sign-in code is 123 456');

  expect(await findSignedInToast()).toBeOnTheScreen();
});

test('a new code can be sent to the same address', async () => {
  const {api} = renderSignIn();
  await requestSignInCode();

  await pressButton('Send a new code');

  await screen.findByText(/We have sent a new code/);
  expect(api.requests.filter(({method}) => method === 'POST').map(({body}) => body)).toEqual([
    {email: 'ada@example.org'},
    {email: 'ada@example.org'},
  ]);
});

test('the first sign-in asks for a display name, with an empty field', async () => {
  const {atomStore} = renderSignIn({displayName: null});
  await submitSignIn();
  const nameField = await screen.findByLabelText('Display name');
  expect(nameField).toHaveDisplayValue('');

  fireEvent.changeText(nameField, 'Ada');
  await pressButton('Continue');

  await findSignedInToast();
  expect(atomStore.get(profileAtom)?.displayName).toBe('Ada');
});

test('accepting the offer adds the needs of the visitor to the profile', async () => {
  const {atomStore} = renderSignIn({criteriaIds: ['quiet_room']}, ['induction_loop']);
  await submitSignIn();

  await pressButton('Save my needs');

  await waitFor(() =>
    expect(atomStore.get(profileAtom)?.criteriaIds).toEqual(['quiet_room', 'induction_loop']),
  );
  await findSignedInToast();
});

test('declining the offer sends no needs and keeps them for this launch', async () => {
  const {api, atomStore} = renderSignIn({}, ['induction_loop']);
  await submitSignIn();
  await screen.findByRole('button', {name: 'Save my needs'});

  await pressButton('Not now');

  await findSignedInToast();
  expect(api.requests.filter(request => request.method === 'PUT')).toEqual([]);
  expect(atomStore.get(filtersAtom).criteriaIds).toEqual(['induction_loop']);
});
