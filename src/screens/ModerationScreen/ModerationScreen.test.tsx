import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import type {
  ApproveEventData,
  GetModerationCountsData,
  GetModerationCountsResponse,
  ListPendingEventsData,
  ListPendingEventsResponse,
  ListReportedReviewsData,
  ListReportedReviewsResponse,
  PendingEvent,
  RejectEventData,
  RejectReviewData,
  ReportedReview,
} from '@/api/generated';
import {PROFILE_KEY} from '@/api/memberQueries';
import {MODERATION_KEY} from '@/api/moderationQueries';

import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {createEventDetail} from '../../../dev/fakes/api/eventHandlers';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {pressButton} from '../../../dev/testing/interactions';
import {type RenderedApp, renderComponent} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';
import {ModerationScreen} from './ModerationScreen';

const EVENT: PendingEvent = {
  ...createEventDetail({status: 'pending'}),
  proposerName: 'Sam',
  createdAt: '2027-01-04T12:00:00Z',
};
const REVIEW: ReportedReview = {
  id: '5',
  targetType: 'place',
  targetId: '1',
  targetName: 'Corner Deli',
  authorName: 'Alex',
  rating: 1,
  accessRating: 1,
  text: 'Buy cheap watches here',
  version: 3,
  createdAt: '2027-01-04T12:00:00Z',
  reportCount: 2,
};

let pendingEvents: PendingEvent[];

function emptyQueue() {
  pendingEvents = [];
  return null;
}

function renderModeration(device = createFakeDevice()) {
  pendingEvents = [EVENT];
  const handlers = [
    defineHandler<GetModerationCountsData, GetModerationCountsResponse>(
      'GET',
      '/moderation/counts',
      () => ({events: pendingEvents.length, reviews: 1, corrections: 0}),
    ),
    defineHandler<ListPendingEventsData, ListPendingEventsResponse>(
      'GET',
      '/moderation/events',
      () => ({items: pendingEvents, nextCursor: null}),
    ),
    defineHandler<ListReportedReviewsData, ListReportedReviewsResponse>(
      'GET',
      '/moderation/reviews',
      () => ({items: [REVIEW], nextCursor: null}),
    ),
    defineHandler<ApproveEventData, null>(
      'POST',
      '/moderation/events/{event_id}/approve',
      emptyQueue,
    ),
    defineHandler<RejectEventData, null>(
      'POST',
      '/moderation/events/{event_id}/reject',
      emptyQueue,
    ),
    defineHandler<RejectReviewData, null>(
      'POST',
      '/moderation/reviews/{review_id}/reject',
      () => null,
    ),
  ];
  return renderComponent(<ModerationScreen />, {
    device,
    ...createSignedInOptions({profile: {role: 'moderator'}, handlers}),
  });
}

function listDecisions({api}: RenderedApp) {
  return api.requests.filter(({method}) => method === 'POST').map(({body}) => body);
}

async function simulateLiveUpdate({queryClient}: RenderedApp, events: PendingEvent[]) {
  pendingEvents = events;
  await act(() => queryClient.invalidateQueries({queryKey: MODERATION_KEY}));
}

test('approval sends the version that was read and updates the count', async () => {
  const app = renderModeration();

  await pressButton('Approve: Relaxed concert');

  expect(await screen.findByRole('button', {name: 'Events (0)'})).toBeOnTheScreen();
  expect(listDecisions(app)).toEqual([{version: 1}]);
});

test('rejection needs a reason', async () => {
  const app = renderModeration();

  await pressButton('Reject: Relaxed concert');
  await pressButton('Reject with this reason');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect(listDecisions(app)).toEqual([]);
});

test('going offline while writing a reason disables the rejection', async () => {
  const {device} = renderModeration();
  await pressButton('Reject: Relaxed concert');

  await act(async () => device.controls.setOnline(false));

  expect(screen.getByRole('button', {name: 'Reject with this reason'})).toBeDisabled();
});

test('a reported review is rejected with a common reason', async () => {
  const app = renderModeration();

  await userEvent.press(await screen.findByRole('button', {name: 'Reviews (1)'}));
  await pressButton('Reject: Review of Corner Deli by Alex');
  await pressButton('Use the reason: Advertising');
  await pressButton('Reject with this reason');

  await screen.findByText('Rejected: Review of Corner Deli by Alex');
  expect(listDecisions(app)).toEqual([{reason: 'Advertising', version: 3}]);
});

test.each([
  ['pending', 'Replaces a hidden review'],
  ['reported', 'Reported'],
] as const)('a %s review with no report is labelled "%s"', async (status, expectedLabel) => {
  const {api} = renderModeration();
  api.addHandlers(
    defineHandler<ListReportedReviewsData, ListReportedReviewsResponse>(
      'GET',
      '/moderation/reviews',
      () => ({items: [{...REVIEW, status, reportCount: 0}], nextCursor: null}),
    ),
  );

  await pressButton('Reviews (1)');

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('an event edited while on screen is approved only after it is read again', async () => {
  const app = renderModeration();
  await screen.findByRole('heading', {name: 'Relaxed concert'});

  await simulateLiveUpdate(app, [{...EVENT, title: 'Loud concert', version: 2}]);
  await pressButton('Approve: Loud concert');
  expect(listDecisions(app)).toEqual([]);
  await pressButton('I have read it again');
  await pressButton('Approve: Loud concert');

  await screen.findByRole('heading', {name: 'No events are waiting'});
  expect(listDecisions(app)).toEqual([{version: 2}]);
});

test('the slower of two moderators is told', async () => {
  const {api} = renderModeration();
  const message = 'A moderator has already decided on this.';
  api.addHandlers(
    defineHandler<ApproveEventData, never>('POST', '/moderation/events/{event_id}/approve', () => {
      emptyQueue();
      throw new FakeApiError(409, {code: 'already_decided', message});
    }),
  );

  await pressButton('Approve: Relaxed concert');

  await screen.findByRole('heading', {name: 'No events are waiting'});
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a moderator who is writing a reason is told when the event leaves the queue', async () => {
  const app = renderModeration();
  await pressButton('Reject: Relaxed concert');

  await simulateLiveUpdate(app, []);

  expect(
    await screen.findByText('This has just been decided or removed by someone else.'),
  ).toBeOnTheScreen();
});

test('at large text sizes, the queue is chosen in a sheet', async () => {
  renderModeration(createFakeDevice({fontScale: 3}));

  await pressButton('Queue: Events (1)');
  await userEvent.press(screen.getByRole('radio', {name: 'Reviews (1)'}));

  expect(await screen.findByText('Buy cheap watches here')).toBeOnTheScreen();
});

test('a member sees no queue', async () => {
  const {queryClient} = renderComponent(<ModerationScreen />, createSignedInOptions());

  await waitFor(() => expect(queryClient.getQueryData(PROFILE_KEY)).toBeDefined());

  expect(screen.getByRole('heading', {name: 'This is for moderators only'})).toBeOnTheScreen();
});
