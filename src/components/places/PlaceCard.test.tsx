import {screen} from '@testing-library/react-native';

import {createPlaceSummary} from '../../../dev/fakes/api/placeFixtures';
import {renderComponent} from '../../../dev/testing/render';
import {IconButton} from '../IconButton';
import {PlaceCard} from './PlaceCard';

function renderCard(overrides, props = {}) {
  renderComponent(
    <PlaceCard place={createPlaceSummary(overrides)} onPress={jest.fn()} {...props} />,
  );
}

test('acceptance check 12: a card announces name, distance, score, certified status and rating', async () => {
  renderCard({
    certified: true,
    ratingAvg: 4.6,
    ratingCount: 28,
    metCriteriaIds: ['wheelchair_access'],
    unmetCriteriaIds: ['accessible_toilet'],
  });

  expect(
    await screen.findByRole('button', {
      name: 'The Linden Café, Café, 350 metres away, 1 of 2 needs met, No: wheelchair-accessible toilet, Certified, Rated 4.6 out of 5 from 28 reviews',
    }),
  ).toBeOnTheScreen();
});

test('needs that are not met are named in words, with "no" apart from "unknown"', async () => {
  renderCard({unmetCriteriaIds: ['accessible_toilet'], unknownCriteriaIds: ['induction_loop']});

  expect(await screen.findByText('No: wheelchair-accessible toilet')).toBeOnTheScreen();
  expect(screen.getByText('Unknown: induction loop')).toBeOnTheScreen();
  expect(screen.getByText('0/2 needs met')).toBeOnTheScreen();
});

test('without requested needs a card lists what the place has, and no score', async () => {
  renderCard({highlightCriteriaIds: ['accessible_toilet']});

  expect(await screen.findByText('Yes: wheelchair-accessible toilet')).toBeOnTheScreen();
  expect(screen.queryByText(/needs met/)).not.toBeOnTheScreen();
});

test('without requested needs a card also names what the place lacks', async () => {
  renderCard({highlightCriteriaIds: ['induction_loop'], barrierCriteriaIds: ['wheelchair_access']});

  expect(await screen.findByText('No: wheelchair access')).toBeOnTheScreen();
});

test('a result that was stored without barrierCriteriaIds still has a card', async () => {
  renderCard({highlightCriteriaIds: ['induction_loop'], barrierCriteriaIds: undefined});

  expect(await screen.findByText('Yes: induction loop')).toBeOnTheScreen();
});

test('a card without a distance or a city names the nearby city', async () => {
  renderCard({distanceMeters: undefined, city: null, nearCity: 'Helsinki'});

  expect(await screen.findByText('Café · Near Helsinki')).toBeOnTheScreen();
});

test('the action is outside the card, where a screen reader can reach it', async () => {
  renderCard({}, {action: <IconButton icon="bookmark" label="Save" onPress={jest.fn()} />});

  expect(await screen.findByRole('button', {name: /^The Linden Café/})).not.toContainElement(
    screen.getByRole('button', {name: 'Save'}),
  );
});
