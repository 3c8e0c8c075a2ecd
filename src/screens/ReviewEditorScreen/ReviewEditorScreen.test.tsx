import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {CreateReviewData, MyReview} from '@/api/generated';

import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {createReview, createReviewHandlers} from '../../../dev/fakes/api/reviewHandlers';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';
import {submitSignIn} from '../../../dev/testing/signInSteps';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

const DRAFT_TEXT = 'Level way in, roomy.';

async function renderEditor(reviews: MyReview[] = []) {
  const app = renderApp({
    route: {name: 'ReviewEditor', params: {targetType: 'place', targetId: '1'}},
    ...createSignedInOptions({
      profile: {criteriaIds: ['wheelchair_access']},
      handlers: createReviewHandlers(reviews),
    }),
  });
  await screen.findByLabelText('Your review');
  return app;
}

function fillDraft() {
  fireEvent.press(screen.getByRole('radio', {name: /^Overall rating: 4/}));
  fireEvent.press(screen.getByRole('radio', {name: /^Accessibility rating: 2/}));
  fireEvent.changeText(screen.getByLabelText('Your review'), DRAFT_TEXT);
}

test('a review is sent with both ratings and what was experienced', async () => {
  const reviews: MyReview[] = [];
  await renderEditor(reviews);
  fillDraft();
  await pressButton('Hearing');
  fireEvent.press(screen.getByRole('checkbox', {name: 'Induction loop'}));

  await pressButton('Save review');

  await screen.findByText('Review posted. Thank you.');
  expect(reviews).toMatchObject([
    {rating: 4, accessRating: 2, text: DRAFT_TEXT, criteriaExperienced: ['induction_loop']},
  ]);
});

test('the needs of the profile are never ticked in a public review', async () => {
  await renderEditor();

  await pressButton('Mobility');

  expect(screen.getByRole('checkbox', {name: 'Wheelchair access'})).not.toBeChecked();
});

test('an empty form shows an error at each required field', async () => {
  await renderEditor();

  await pressButton('Save review');

  expect(await screen.findByText('Choose an overall rating.')).toBeOnTheScreen();
  expect(screen.getByText('Choose an accessibility rating.')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
});

test('acceptance check 6: the editor opens with the existing review and updates it', async () => {
  const reviews = [createReview({text: 'My first review.'})];
  await renderEditor(reviews);
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue('My first review.');
  fillDraft();

  await pressButton('Save review');

  await screen.findByText('Review updated');
  expect(reviews.map(review => review.text)).toEqual([DRAFT_TEXT]);
});

test('the editor says that an edit does not restore a hidden review', async () => {
  await renderEditor([createReview({status: 'hidden', rejectReason: 'Off topic'})]);
  expect(screen.getByText(/^This review stays hidden even if you edit it/)).toBeOnTheScreen();
  fillDraft();

  await pressButton('Save review');

  expect(await screen.findByText('Review updated. It is still hidden.')).toBeOnTheScreen();
});

test('a review that is saved as pending is not reported as posted', async () => {
  const {api} = await renderEditor();
  api.addHandlers(
    defineHandler<CreateReviewData, MyReview>('POST', '/reviews', () =>
      createReview({status: 'pending'}),
    ),
  );
  fillDraft();

  await pressButton('Save review');

  expect(
    await screen.findByText('Sent to a moderator. It will appear once approved.'),
  ).toBeOnTheScreen();
});

test('a review written elsewhere is replaced only after a warning', async () => {
  const reviews: MyReview[] = [];
  await renderEditor(reviews);
  fillDraft();
  reviews.push(createReview({text: 'From the tablet.'}));

  await pressButton('Save review');
  await screen.findByRole('heading', {name: 'Edit your review'});
  expect(screen.getByText(/Save again to replace that review/)).toBeOnTheScreen();
  await pressButton('Save review');

  await screen.findByText('Review updated');
  expect(reviews.map(review => review.text)).toEqual([DRAFT_TEXT]);
});

test('a failed save shows the message of the server and keeps the text', async () => {
  const {api} = await renderEditor();
  api.addHandlers(
    defineHandler<CreateReviewData, never>('POST', '/reviews', () => {
      throw new FakeApiError(429, {code: 'rate_limited', message: 'Try again tomorrow.'});
    }),
  );
  fillDraft();

  await pressButton('Save review');

  expect(await screen.findByText('Try again tomorrow.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(DRAFT_TEXT);
});

test('after a 401, sign-in returns to the editor with the draft intact', async () => {
  const {device} = await renderEditor();
  fillDraft();
  await device.tokenStorage.setToken('expired-token');

  await pressButton('Save review');
  await submitSignIn();

  await screen.findByText('You are signed in');
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(DRAFT_TEXT);
  expect(screen.getByRole('radio', {name: /^Overall rating: 4/})).toBeChecked();
});

test('leaving a draft asks first', async () => {
  await renderEditor();
  fillDraft();

  await pressButton('Close');

  expect(await screen.findByRole('heading', {name: 'Discard your changes?'})).toBeOnTheScreen();
});

test('going offline disables saving and says why', async () => {
  const {device} = await renderEditor();

  act(() => device.controls.setOnline(false));

  await waitFor(() => expect(screen.getByRole('button', {name: 'Save review'})).toBeDisabled());
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});
