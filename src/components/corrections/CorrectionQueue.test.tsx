import {screen, userEvent} from '@testing-library/react-native';

import type {PendingCorrection} from '@/api/generated';

import {
  createCorrection,
  createCorrectionHandlers,
} from '../../../dev/fakes/api/correctionHandlers';
import {renderComponent} from '../../../dev/testing/render';
import {CorrectionQueue} from './CorrectionQueue';

const TYPED_ADDRESS: Partial<PendingCorrection> = {
  kind: 'new_place',
  placeId: null,
  criterionId: null,
  criterionLabel: null,
  value: null,
  position: {lat: 51.4552, lon: -2.5966},
  isPositionApproximate: true,
};

async function startApproval(overrides?: Partial<PendingCorrection>) {
  const {api, device} = renderComponent(<CorrectionQueue />, {
    handlers: createCorrectionHandlers([createCorrection(overrides)]),
  });
  await userEvent.press(await screen.findByRole('button', {name: /^Approve: The Linden Café/}));
  const listSentBodies = () =>
    api.requests.filter(({method}) => method === 'POST').map(({body}) => body);
  return {device, listSentBodies};
}

async function confirmApproval() {
  await userEvent.press(screen.getByLabelText('Approve'));
}

test('an approved suggestion leaves the queue', async () => {
  await startApproval();

  expect(await screen.findByText('No suggestions are waiting')).toBeOnTheScreen();
});

test('approving on a certified place first warns that Waywell vouches for it', async () => {
  const {listSentBodies} = await startApproval({isCertified: true});

  expect(screen.getByText(/^Waywell vouches for what it says/)).toBeOnTheScreen();
  expect(listSentBodies()).toEqual([]);
});

test('confirming the warning approves the suggestion', async () => {
  const {listSentBodies} = await startApproval({isCertified: true});

  await confirmApproval();

  expect(listSentBodies()).toEqual([{isCertifiedConfirmed: true}]);
});

test('a typed address cannot be approved without a position', async () => {
  const {listSentBodies} = await startApproval(TYPED_ADDRESS);

  await confirmApproval();

  expect(screen.getByText('Type two numbers, such as 51.4545, -2.5879.')).toBeOnTheScreen();
  expect(listSentBodies()).toEqual([]);
});

test('a new place is approved at the position that the moderator types', async () => {
  const {listSentBodies} = await startApproval(TYPED_ADDRESS);

  await userEvent.paste(screen.getByLabelText('Latitude, longitude'), '51.45, -2.6');
  await confirmApproval();

  expect(listSentBodies()).toEqual([{position: {lat: 51.45, lon: -2.6}}]);
});

test('the map app looks up a typed address', async () => {
  const {device} = await startApproval(TYPED_ADDRESS);

  await userEvent.press(screen.getByRole('button', {name: 'Open map app'}));

  expect(device.calls.destinations).toMatchObject([{address: '14 Linden Road, Bristol'}]);
});
