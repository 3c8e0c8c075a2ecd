import {screen, userEvent} from '@testing-library/react-native';

import type {
  EventDetail,
  ProposeEventData,
  UploadMediaData,
  UploadMediaResponse,
} from '@/api/generated';
import type {RootParams} from '@/navigation/routes';

import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {createEventDetail, createEventHandlers} from '../../../dev/fakes/api/eventHandlers';
import {freezeDate} from '../../../dev/testing/freezeDate';
import {pressButton} from '../../../dev/testing/interactions';
import {type RenderedApp, renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

const UNAVAILABLE = new FakeApiError(503, {code: 'unavailable', message: 'Try again in a moment.'});

freezeDate(new Date(2027, 0, 11, 12));

async function renderForm(params?: RootParams['ProposeEvent'], event?: Partial<EventDetail>) {
  const handlers = createEventHandlers([createEventDetail({status: 'pending', ...event})]);
  const app = renderApp({
    route: {name: 'ProposeEvent', params},
    ...createSignedInOptions({handlers}),
  });
  await screen.findByLabelText('Title');
  return app;
}

function createFailingHandler(url: '/events' | '/media', error: FakeApiError) {
  return defineHandler<ProposeEventData | UploadMediaData, never>('POST', url, () => {
    throw error;
  });
}

async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

async function fillSchedule(endTime = '2200') {
  await pressButton('Start date: Choose a date');
  await pressButton('Saturday 16 January 2027');
  await fillField('Start time', '20');
  await fillField('End time', endTime);
}

/** Opens a form in which only the schedule is empty. */
function renderRepeatForm() {
  return renderForm({repeatEventId: '1'}, {status: 'approved', endAt: '2026-07-10T20:00:00Z'});
}

function listSentEvents({api}: RenderedApp) {
  return api.requests
    .filter(({method, pathname}) => method !== 'GET' && pathname.startsWith('/events'))
    .map(({body}) => body as ProposeEventData['body']);
}

test('a proposal with a typed address is sent for review', async () => {
  const app = await renderForm();

  await fillField('Title', 'Signed tour');
  await fillField('Description', 'A tour of the harbour.');
  await userEvent.press(screen.getByRole('radio', {name: 'Type an address'}));
  await pressButton('City: Choose a city');
  await userEvent.paste(screen.getByRole('searchbox', {name: 'City'}), 'hels');
  await pressButton(/^Helsinki/);
  await fillField('Address', 'Kauppatori 1');
  await fillSchedule();
  await fillField('Accessibility notes', 'Sign language');
  await pressButton('Send for review');

  expect(await screen.findByRole('heading', {name: 'Sent for review'})).toBeOnTheScreen();
  expect(listSentEvents(app)).toMatchObject([
    {address: 'Kauppatori 1', startAt: '2027-01-16T20:00', endAt: '2027-01-16T22:00'},
  ]);
});

test('acceptance check 8: an end before the start is an announced inline error', async () => {
  const app = await renderRepeatForm();

  await fillSchedule('19:00');
  await pressButton('Send for review');

  expect(await screen.findByText('The end cannot be before the start.')).toBeOnTheScreen();
  expect(app.device.calls.announcements).toContain('The end cannot be before the start.');
  expect(listSentEvents(app)).toEqual([]);
});

test('an empty form names the first field to check', async () => {
  await renderForm();

  await pressButton('Send for review');

  expect(await screen.findByText('Not sent. Check “Title” and 5 more.')).toBeOnTheScreen();
});

test("the server's field error appears at its field", async () => {
  const {api} = await renderRepeatForm();
  const message = 'The start cannot be in the past.';
  const error = new FakeApiError(422, {code: 'invalid_input', message, fields: {startAt: message}});
  api.addHandlers(createFailingHandler('/events', error));

  await fillSchedule();
  await pressButton('Send for review');

  await screen.findByText(message);
  expect(screen.getByLabelText('Start time')).toHaveProp('accessibilityHint', message);
});

test('a retry after a failure sends the same submission key and content', async () => {
  const app = await renderRepeatForm();
  app.api.addHandlers(createFailingHandler('/events', UNAVAILABLE));
  await fillSchedule();
  await pressButton('Send for review');
  await screen.findByText('Try again in a moment.');

  app.api.addHandlers(...createEventHandlers());
  await pressButton('Send for review');

  await screen.findByRole('heading', {name: 'Sent for review'});
  const [firstAttempt, retry] = listSentEvents(app);
  expect(firstAttempt?.submissionKey).toEqual(expect.any(String));
  expect(retry).toEqual(firstAttempt);
});

test('a failed upload keeps the form, and its retry attaches the photo', async () => {
  const app = await renderForm({editEventId: '1'});
  app.api.addHandlers(createFailingHandler('/media', UNAVAILABLE));
  await pressButton('Add a photo');
  await screen.findByText('The photo didn’t upload. Try again in a moment.');

  app.api.addHandlers(
    defineHandler<UploadMediaData, UploadMediaResponse>('POST', '/media', () => ({
      id: '7',
      url: 'https://api.waywell.test/media/7.jpg',
    })),
  );
  await pressButton('Try again');
  await fillField('Photo description', 'A ramp');
  await pressButton('Send for review');

  await screen.findByRole('heading', {name: 'Sent for review'});
  expect(listSentEvents(app)).toMatchObject([{title: 'Relaxed concert', photoId: '7'}]);
});

test('an event is not sent without the photo that failed to upload', async () => {
  const app = await renderForm({editEventId: '1'});
  app.api.addHandlers(createFailingHandler('/media', UNAVAILABLE));
  await pressButton('Add a photo');
  await fillField('Photo description', 'A ramp');

  await pressButton('Send for review');

  await screen.findByText('Not sent. Check “Photo”.');
  expect(listSentEvents(app)).toEqual([]);
});

test("an edit keeps the venue's wall time", async () => {
  const app = await renderForm({editEventId: '1'});

  await fillField('Title', 'Quiet concert');
  await pressButton('Send for review');

  await screen.findByRole('heading', {name: 'Sent for review'});
  expect(listSentEvents(app)).toMatchObject([
    {title: 'Quiet concert', startAt: '2100-07-10T20:00', placeId: '1'},
  ]);
});

test('proposing a past event again copies its content but never its dates', async () => {
  await renderRepeatForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Relaxed concert');
  expect(screen.getByRole('button', {name: 'Start date: Choose a date'})).toBeOnTheScreen();
});

test('proposing a rejected event again keeps the dates that are still ahead', async () => {
  await renderForm({repeatEventId: '1'}, {status: 'rejected', rejectReason: 'Unclear access'});

  expect(screen.getByRole('button', {name: 'Start date: Sat 10 Jul 2100'})).toBeOnTheScreen();
});

test('leaving a draft asks first', async () => {
  await renderForm();
  await fillField('Title', 'Signed tour');

  await pressButton('Back');

  expect(await screen.findByRole('heading', {name: 'Discard your changes?'})).toBeOnTheScreen();
});

test('the end calendar disables the days before the start', async () => {
  await renderRepeatForm();
  await fillSchedule();

  await pressButton(/^End date/);

  expect(screen.getByRole('button', {name: 'Friday 15 January 2027'})).toBeDisabled();
});
