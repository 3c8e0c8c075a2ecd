import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {DEFAULT_FILTERS, filtersAtom} from '@/atoms/filtersAtom';

import {FakeApiError, defineHandler} from '../../../dev/fakes/api/createFakeApi';
import {
  createPlaceDetail,
  createPlaceDetailHandler,
  createPlaceFacts,
} from '../../../dev/fakes/api/placeDetailHandlers';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

const route = {name: 'PlaceDetail', params: {placeId: '1', distanceMeters: 350}};

async function openPlace(overrides = {}, {needs = [], handlers = []} = {}) {
  const app = renderApp({
    route,
    handlers: [createPlaceDetailHandler(createPlaceDetail(overrides)), ...handlers],
    prepare: ({atomStore}) => atomStore.set(filtersAtom, {...DEFAULT_FILTERS, criteriaIds: needs}),
  });
  await screen.findByRole('heading', {name: 'Mobility'});
  return app;
}

describe('facts', () => {
  test('a "no" reads No and does not count as met', async () => {
    await openPlace(
      {criteria: createPlaceFacts({wheelchair_access: {value: 'no'}})},
      {needs: ['wheelchair_access']},
    );

    expect(screen.getByRole('heading', {name: 'Your needs: 0 of 1 need met'})).toBeVisible();
    expect(screen.getAllByLabelText('Wheelchair access: No')).toHaveLength(2);
  });

  test('partial access reads Unknown with its note and does not count as met', async () => {
    const criteria = createPlaceFacts({
      wheelchair_access: {note: 'There may be a step up to 7 cm'},
    });
    await openPlace({criteria}, {needs: ['wheelchair_access']});

    expect(screen.getByText('0/1 met')).toBeVisible();
    expect(
      screen.getAllByLabelText('Wheelchair access: Unknown, There may be a step up to 7 cm'),
    ).toHaveLength(2);
  });

  test('a precondition is not folded away with the unknown values', async () => {
    await openPlace({criteria: createPlaceFacts({accessible_toilet: {note: 'Key needed'}})});

    expect(
      screen.getByLabelText('Wheelchair-accessible toilet: Unknown, Key needed'),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: '1 unknown in Mobility'})).toBeCollapsed();
  });

  test('the user’s needs come before the other facts', async () => {
    const criteria = createPlaceFacts({
      wheelchair_access: {value: 'yes'},
      induction_loop: {value: 'yes'},
    });
    await openPlace({criteria}, {needs: ['induction_loop', 'quiet_room']});

    expect(
      screen.getAllByRole('group', {name: /: (Yes|Unknown)$/}).map(row => row.props['aria-label']),
    ).toEqual([
      'Induction loop: Yes',
      'Quiet space: Unknown',
      'Wheelchair access: Yes',
      'Induction loop: Yes',
    ]);
  });

  test('unknown values unfold on request', async () => {
    await openPlace();
    expect(screen.queryByLabelText('Induction loop: Unknown')).toBeNull();

    await pressButton('1 unknown in Hearing');

    expect(screen.getByLabelText('Induction loop: Unknown')).toBeVisible();
  });

  test.each([
    ['2024-03-09', 'OpenStreetMap · checked 9 Mar 2024'],
    [null, 'OpenStreetMap · undated, added 2 Jan 2027'],
  ])('a value with the survey date %s cites "%s"', async (checkedAt, expectedText) => {
    const fact = {value: 'yes', sourceLabel: 'OpenStreetMap', checkedAt, recordedAt: '2027-01-02'};
    await openPlace({criteria: createPlaceFacts({induction_loop: fact})});

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('reviewers’ experience is counted without changing the value', async () => {
    const summary = {
      ratingCount: 0,
      ratingAvg: null,
      accessibilityRatingAvg: null,
      ratingDistribution: [0, 0, 0, 0, 0],
      experiencedCounts: {induction_loop: 6},
    };
    const handlers = [
      defineHandler('GET', '/reviews', () => ({items: [], nextCursor: null, summary})),
    ];
    await openPlace({}, {handlers});

    expect(
      await screen.findByLabelText('Induction loop: Unknown, 6 reviewers experienced this'),
    ).toBeVisible();
  });

  test('facts stay visible when the list of needs cannot load', async () => {
    const place = createPlaceDetail({criteria: createPlaceFacts({induction_loop: {value: 'no'}})});
    const failCriteria = defineHandler('GET', '/criteria', () => {
      throw new FakeApiError(503, {code: 'unavailable', message: 'Try again later.'});
    });
    renderApp({route, handlers: [createPlaceDetailHandler(place), failCriteria]});

    expect(await screen.findByLabelText('induction loop: No')).toBeVisible();
  });

  test('a place without facts says that unknown does not mean no', async () => {
    await openPlace();

    expect(screen.getByText(/Unknown does not mean no/)).toBeVisible();
  });

  test('a place without facts offers the correction form', async () => {
    const handlers = [createPlaceDetailHandler(createPlaceDetail())];
    renderApp({route, ...createSignedInOptions({handlers})});

    await pressButton('Add what you know');

    expect(await screen.findByRole('button', {name: 'Need: Choose a need'})).toBeVisible();
  });
});

describe('overview', () => {
  test('opening a place moves screen-reader focus to its name', async () => {
    const {device} = await openPlace();

    await waitFor(() =>
      expect(device.calls.focusedElements.at(-1)?.props).toMatchObject({
        role: 'heading',
        children: 'The Linden Café',
      }),
    );
  });

  test('a certified place has a dated badge', async () => {
    await openPlace({certified: true, certifiedAt: '2026-11-04'});

    expect(screen.getByText('Certified Establishment · 4 Nov 2026')).toBeVisible();
  });

  test('a place that is not certified has no badge', async () => {
    await openPlace({certified: false, certifiedAt: '2026-11-04'});

    expect(screen.queryByText(/Certified Establishment/)).toBeNull();
  });

  test('a nearby city is not printed as part of the address', async () => {
    await openPlace({address: 'Mannerheimintie 5', city: null, nearCity: 'Helsinki'});

    expect(screen.getByText(/Near Helsinki/).props.children).toBe(
      'Mannerheimintie 5\nNear Helsinki',
    );
  });

  test.each([
    ['unlisted', /This place is no longer listed/],
    ['closed', /This place has closed/],
  ])('a place with the status %s says so and shows no hours', async (status, expectedText) => {
    await openPlace({status, openingHours: 'by appointment'});

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByText('by appointment')).toBeNull();
  });

  test('a closed place offers no directions and no match with the user’s needs', async () => {
    await openPlace({status: 'closed'}, {needs: ['wheelchair_access']});

    expect(screen.queryByRole('button', {name: 'Directions'})).toBeNull();
    expect(screen.queryByRole('heading', {name: /^Your needs/})).toBeNull();
  });

  test('the ratings open the reviews', async () => {
    await openPlace({ratingAvg: 4.6, ratingCount: 28, accessibilityRatingAvg: 4.8});

    await pressButton('Rated 4.6 out of 5 from 28 reviews, Access rated 4.8 out of 5');

    expect(screen.queryByRole('heading', {name: 'Mobility'})).toBeNull();
    expect(screen.getByRole('heading', {name: 'Reviews'})).toBeVisible();
  });

  test('acceptance check 11: a place without a tour has no tour button', async () => {
    await openPlace({tourVideoUrl: null});

    expect(screen.queryByRole('button', {name: '360° tour'})).toBeNull();
  });

  test('the tour button opens the tour', async () => {
    await openPlace({
      tourVideoUrl: 'https://waywell.test/tour.mp4',
      tourDescription: 'A level room.',
    });

    await pressButton('360° tour');

    expect(await screen.findByRole('button', {name: 'Look left'})).toBeVisible();
  });

  test('a photo opens with its description', async () => {
    await openPlace({
      photos: [{url: 'a.jpg', thumbnailUrl: 'a.jpg', description: 'A level entrance.'}],
    });

    await pressButton('Photo 1 of 1: A level entrance.');

    expect(screen.getByText('A level entrance.')).toBeVisible();
  });
});

describe('actions', () => {
  test('Share sends the public address and nothing about the user', async () => {
    const {device} = await openPlace({}, {needs: ['wheelchair_access']});

    await pressButton('Share');

    expect(device.calls.sharedLinks).toEqual([
      {title: 'The Linden Café', url: 'https://waywell.test/web/places/1'},
    ]);
  });

  test('Directions opens the map app at the place', async () => {
    const {device} = await openPlace();

    await pressButton('Directions');

    expect(device.calls.destinations).toEqual([
      {name: 'The Linden Café', lat: 51.4576, lon: -2.5879},
    ]);
  });

  test('Directions explains a missing map app', async () => {
    const {device} = await openPlace();
    jest.spyOn(device.links, 'openDirections').mockRejectedValue(new Error('No activity found'));

    await pressButton('Directions');

    expect(await screen.findByText('Install a map app to get directions.')).toBeVisible();
  });

  test('the attribution links to its licence', async () => {
    const attribution = {
      source: 'openstreetmap',
      text: '© OpenStreetMap contributors',
      url: 'https://www.openstreetmap.org/copyright',
    };
    const {device} = await openPlace({attributions: [attribution]});

    fireEvent.press(screen.getByRole('link', {name: '© OpenStreetMap contributors'}));

    expect(device.calls.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });
});

describe('loading', () => {
  test('an unknown place says that it cannot be found', async () => {
    renderApp({route, handlers: [createPlaceDetailHandler()]});

    expect(await screen.findByRole('heading', {name: 'We can’t find this place'})).toBeVisible();
  });

  test('a place that was opened offline loads on reconnection', async () => {
    const device = createFakeDevice({isOnline: false});
    renderApp({route, device, handlers: [createPlaceDetailHandler(createPlaceDetail())]});
    await screen.findByRole('heading', {name: 'You are offline'});

    act(() => device.controls.setOnline(true));

    expect(await screen.findByRole('heading', {name: 'The Linden Café'})).toBeVisible();
  });

  test('Back leads to Home after a link starts the app', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('waywell://places/1');
    renderApp({handlers: [createPlaceDetailHandler(createPlaceDetail())]});
    await screen.findByRole('heading', {name: 'The Linden Café'});

    await pressButton('Back');

    expect(await screen.findByRole('button', {name: 'Near me'})).toBeVisible();
  });
});
