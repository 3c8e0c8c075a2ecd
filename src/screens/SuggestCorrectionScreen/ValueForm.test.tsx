import {act, screen, userEvent} from '@testing-library/react-native';

import type {SuggestValueData} from '@/api/generated';

import {createCorrectionHandlers} from '../../../dev/fakes/api/correctionHandlers';
import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {FAKE_CRITERIA} from '../../../dev/fakes/api/placeFixtures';
import {renderComponent} from '../../../dev/testing/render';
import {ValueForm} from './ValueForm';

const PLACE = {id: '7', name: 'The Linden Café', address: null, criteria: []};

function renderForm(initialCriterionId: string | null = 'induction_loop') {
  return renderComponent(
    <ValueForm
      title="Suggest a correction"
      place={PLACE}
      criteria={FAKE_CRITERIA}
      initialCriterionId={initialCriterionId}
    />,
    {handlers: createCorrectionHandlers()},
  );
}

async function sendAnswer(answer: string, note: string) {
  await userEvent.press(screen.getByRole('radio', {name: answer}));
  await userEvent.paste(screen.getByLabelText(/^Note/), note);
  await userEvent.press(screen.getByRole('button', {name: 'Send for review'}));
}

test('the chosen need, answer and note are sent', async () => {
  const {api} = renderForm(null);

  await userEvent.press(screen.getByRole('button', {name: 'Need: Choose a need'}));
  await userEvent.press(screen.getByRole('radio', {name: 'Large print'}));
  await sendAnswer('Yes', 'At the bar');

  expect(await screen.findByText('Sent for review')).toBeOnTheScreen();
  expect(api.requests.map(({body}) => body)).toEqual([
    {placeId: '7', criterionId: 'large_print', value: 'yes', note: 'At the bar'},
  ]);
});

test('an empty form names what is missing', async () => {
  renderForm(null);

  await userEvent.press(screen.getByRole('button', {name: 'Send for review'}));

  expect(screen.getByText('Choose a need.')).toBeOnTheScreen();
  expect(screen.getByText('Choose an answer.')).toBeOnTheScreen();
});

test('a missing answer is repeated in a toast, since its field can be off screen', async () => {
  renderForm();

  await userEvent.press(screen.getByRole('button', {name: 'Send for review'}));

  expect(await screen.findByText('Not sent. Choose an answer.')).toBeOnTheScreen();
});

test('Unknown needs a note', async () => {
  const {api} = renderForm();

  await sendAnswer('Unknown', '');

  expect(screen.getByText('Say what you found.')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test("a refusal shows the server's message and keeps the note", async () => {
  const {api} = renderForm();
  api.addHandlers(
    defineHandler<SuggestValueData, never>('POST', '/corrections/values', () => {
      throw new FakeApiError(429, {code: 'rate_limited', message: 'Try again tomorrow.'});
    }),
  );

  await sendAnswer('No', 'Out of order');

  expect(await screen.findByText('Try again tomorrow.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Out of order');
});

test('sending is disabled offline', async () => {
  const {device} = renderForm();

  await act(async () => device.controls.setOnline(false));

  expect(screen.getByRole('button', {name: 'Send for review'})).toBeDisabled();
});
