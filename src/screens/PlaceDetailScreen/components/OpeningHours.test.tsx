import {act, fireEvent, screen} from '@testing-library/react-native';

import {createPlaceDetail} from '../../../../dev/fakes/api/placeDetailHandlers';
import {renderComponent} from '../../../../dev/testing/render';
import {OpeningHours} from './OpeningHours';

const place = createPlaceDetail({
  openingHours: 'Mo 09:00-14:00,16:30-20:00',
  schedule: {
    week: [
      {date: '2027-01-11', weekday: 'Monday', hours: ['09:00–14:00', '16:30–20:00']},
      {date: '2027-01-17', weekday: 'Sunday', hours: ['Closed']},
    ],
    status: {state: 'open', detail: 'until 14:00', validUntil: '2027-01-11T14:00:00Z'},
  },
});

async function renderHours(now, displayedPlace = place) {
  jest.useFakeTimers({now: new Date(now)});
  renderComponent(<OpeningHours place={displayedPlace} />);
  await act(async () => undefined);
}

afterEach(() => jest.useRealTimers());

test('an open place says until when', async () => {
  await renderHours('2027-01-11T13:00:00Z');

  expect(screen.getByText('Open until 14:00')).toBeVisible();
});

test('the week lists every period of a day', async () => {
  await renderHours('2027-01-11T13:00:00Z');

  fireEvent.press(screen.getByRole('button', {name: 'Open until 14:00, opening hours'}));

  expect(screen.getByLabelText('Monday 11 January: 09:00 to 14:00, 16:30 to 20:00')).toBeVisible();
});

test('a cached page makes no claim once its status has expired', async () => {
  await renderHours('2027-01-11T15:00:00Z');

  expect(screen.getByRole('button')).toHaveAccessibleName('Opening hours');
});

test('the claim goes when it expires on screen', async () => {
  await renderHours('2027-01-11T13:59:58Z');

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByRole('button')).toHaveAccessibleName('Opening hours');
});

test('a page cached over a week ago shows the hours as written', async () => {
  await renderHours('2027-01-20T12:00:00Z');

  expect(screen.getByText('Mo 09:00-14:00,16:30-20:00')).toBeVisible();
});

test('unparsed hours are shown as written, with no open or closed claim', async () => {
  await renderHours('2027-01-11T13:00:00Z', createPlaceDetail({openingHours: 'by appointment'}));

  expect(screen.getByText('by appointment')).toBeVisible();
  expect(screen.queryByText(/Open|Closed/)).toBeNull();
});
