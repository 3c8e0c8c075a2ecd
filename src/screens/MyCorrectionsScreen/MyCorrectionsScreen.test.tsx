import {screen} from '@testing-library/react-native';

import type {PendingCorrection} from '@/api/generated';

import {
  createCorrection,
  createCorrectionHandlers,
} from '../../../dev/fakes/api/correctionHandlers';
import {renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

function renderCorrections(corrections: PendingCorrection[]) {
  renderApp({
    route: {name: 'MyCorrections'},
    ...createSignedInOptions({handlers: createCorrectionHandlers(corrections)}),
  });
}

test('a rejected suggestion shows its status and reason', async () => {
  renderCorrections([createCorrection({status: 'rejected', rejectReason: 'It works again'})]);

  expect(await screen.findByText('Reason: It works again')).toBeOnTheScreen();
  expect(screen.getByText('Rejected')).toBeOnTheScreen();
});

test('a member without suggestions is offered to add a place', async () => {
  renderCorrections([]);

  expect(await screen.findByRole('button', {name: 'Suggest a missing place'})).toBeOnTheScreen();
});

test('a visitor is asked to sign in', async () => {
  renderApp({route: {name: 'MyCorrections'}});

  expect(await screen.findByText('Sign in to see your suggestions')).toBeOnTheScreen();
});
