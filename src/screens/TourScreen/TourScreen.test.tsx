import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {
  createPlaceDetail,
  createPlaceDetailHandler,
} from '../../../dev/fakes/api/placeDetailHandlers';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const place = createPlaceDetail({
  tourVideoUrl: 'https://waywell.test/tour.mp4',
  tourDescription: 'A level room with a low counter.',
});

async function openTour({device = createFakeDevice(), isMotionReduced = false} = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const app = renderApp({
    route: {name: 'Tour', params: {placeId: '1'}},
    device,
    handlers: [createPlaceDetailHandler(place)],
  });
  await screen.findByRole('button', {name: 'Look left'});
  return app;
}

function getVideo() {
  return screen.getByTestId('video', {includeHiddenElements: true});
}

test('the description comes before the player’s controls', async () => {
  await openTour();

  const [, firstButtonAfterBack] = screen.getAllByRole('button');

  expect(firstButtonAfterBack).toHaveAccessibleName(
    'Description of The Linden Café: A level room with a low counter.',
  );
});

test.each([
  ['Look left', 'Heading 330 degrees', 'level'],
  ['Look right', 'Heading 30 degrees', 'level'],
  ['Look up', 'Heading 0 degrees', '15 degrees up'],
  ['Look down', 'Heading 0 degrees', '15 degrees down'],
])('"%s" announces "%s, %s"', async (name, expectedHeading, expectedPitch) => {
  const {device} = await openTour();

  await pressButton(name);
  await screen.findByLabelText(expectedHeading);

  await waitFor(() =>
    expect(device.calls.announcements).toContain(`${expectedHeading}, ${expectedPitch}`),
  );
});

test('tilting the device turns the view', async () => {
  const {device} = await openTour();

  act(() => device.controls.emitRotation({rightDegrees: 45, upDegrees: 0}));

  expect(await screen.findByLabelText('Heading 45 degrees')).toBeVisible();
});

test('tilting is ignored once its switch is off', async () => {
  const {device} = await openTour();
  fireEvent.press(screen.getByRole('switch', {name: 'Tilt to look around'}));

  act(() => device.controls.emitRotation({rightDegrees: 45, upDegrees: 0}));
  await pressButton('Look right');

  await screen.findByLabelText('Heading 30 degrees');

  expect(device.calls.announcements).toContain('Heading 30 degrees, level');
});

test('under reduced motion the tour starts paused with tilt off', async () => {
  await openTour({isMotionReduced: true});

  expect(screen.getByRole('switch', {name: 'Tilt to look around'})).not.toBeChecked();
  expect(getVideo()).toHaveProp('aria-label', 'Paused');
});

test('a device without a gyroscope has no tilt switch', async () => {
  await openTour({device: createFakeDevice({hasMotionSensor: false})});

  expect(screen.queryByRole('switch')).toBeNull();
});

test('Pause stops the video', async () => {
  await openTour();

  await pressButton('Pause');

  expect(getVideo()).toHaveProp('aria-label', 'Paused');
});

test('the description replaces a video that cannot play', async () => {
  await openTour();

  fireEvent(getVideo(), 'error');

  expect(screen.getByText('A level room with a low counter.')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Look left'})).toBeNull();
});

test('Try again brings the video back', async () => {
  await openTour();
  fireEvent(getVideo(), 'error');

  await pressButton('Try again');

  expect(getVideo()).toHaveProp('aria-label', 'Playing');
});

test('the description replaces a video that has not loaded when the device goes offline', async () => {
  const {device} = await openTour();

  act(() => device.controls.setOnline(false));

  expect(screen.getByText('You are offline. Here is what the tour shows.')).toBeVisible();
});
