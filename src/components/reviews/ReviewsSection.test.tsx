import {screen, waitFor} from '@testing-library/react-native';

import type {MyReview} from '@/api/generated';

import {createReview, createReviewHandlers} from '../../../dev/fakes/api/reviewHandlers';
import {pressButton} from '../../../dev/testing/interactions';
import {renderComponent} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';
import {ReviewsSection} from './ReviewsSection';

const OTHER_REVIEW = createReview({
  id: '2',
  userId: '8',
  authorName: 'Priya',
  rating: 1,
  accessRating: 2,
  text: 'The lift was broken.',
});

function renderSection(reviews: MyReview[]) {
  return renderComponent(
    <ReviewsSection targetType="place" targetId="1" />,
    createSignedInOptions({handlers: createReviewHandlers(reviews)}),
  );
}

test('the summary is read as one sentence', async () => {
  renderSection([createReview(), OTHER_REVIEW]);

  expect(
    await screen.findByLabelText(
      'Rated 2.5 out of 5 from 2 reviews. Accessibility 3.5 out of 5. 1 gave 4. 1 gave 1',
    ),
  ).toBeOnTheScreen();
});

test('acceptance check 7: a deleted review disappears and the average changes', async () => {
  renderSection([createReview({text: 'My own review.'}), OTHER_REVIEW]);

  await pressButton('Delete your review of The Linden Café');
  await pressButton('Delete review');

  expect(await screen.findByLabelText(/^Rated 1.0 out of 5 from 1 review\./)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('My own review.')).toBeNull());
});

test('a confirmed report is sent', async () => {
  const {api, device} = renderSection([OTHER_REVIEW]);

  await pressButton('Report the review by Priya');
  await pressButton('Report');

  await waitFor(() => expect(device.calls.announcements).toHaveLength(1));
  expect(api.requests.at(-1)?.pathname).toBe('/reviews/2/report');
});

test('the author of a hidden review sees the reason', async () => {
  renderSection([createReview({status: 'hidden', rejectReason: 'Off topic'})]);

  expect(await screen.findByText(/only you can see it. Reason: Off topic/)).toBeOnTheScreen();
});

test('the author of a pending review sees that it awaits a moderator', async () => {
  renderSection([createReview({status: 'pending', rejectReason: 'It replaces a hidden review.'})]);

  expect(await screen.findByText(/^Waiting for a moderator/)).toBeOnTheScreen();
  expect(screen.queryByText(/A moderator hid this/)).toBeNull();
});

test('deleting a hidden review warns that its replacement will be checked', async () => {
  renderSection([createReview({status: 'hidden', rejectReason: 'Off topic'})]);

  await pressButton('Delete your review of The Linden Café');

  expect(screen.getByText(/a moderator will check it before it appears/)).toBeOnTheScreen();
});

test('a review whose author deleted their account has no name', async () => {
  renderSection([{...OTHER_REVIEW, userId: null, authorName: null}]);

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});
