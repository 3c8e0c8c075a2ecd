import {expect} from '@playwright/test';

import {createMember} from '../support/accounts';
import {pressInList} from '../support/controls';
import {createPlace} from '../support/places';
import {createSampleApi} from '../support/sampleAccounts';
import {createHiddenReview, createPendingReview} from './privateReviews';
import {type Walk, pressControl} from './walk';

async function createClosedPlace(): Promise<string> {
  const [member, place] = await Promise.all([createMember(), createPlace()]);
  const report = await member.api.post('/corrections/closures', {data: {placeId: place.id}});
  const {id} = await report.json();
  const moderatorApi = await createSampleApi('moderator');
  await expect(
    await moderatorApi.post(`/moderation/corrections/${id}/approve`, {data: {}}),
  ).toBeOK();
  return place.id;
}

export const PLACE_WALKS: Walk[] = [
  {
    name: 'place',
    roles: ['member', 'visitor'],
    steps: [
      {screen: 'category-results', control: 'Eat and drink'},
      {screen: 'place', route: 'PlaceDetail', control: /^The Linden Café, /},
      {screen: 'photo-sheet', control: /^Photo 1 of/, shouldGoBack: true},
      {screen: 'report-review-sheet', control: /^Report the review/, shouldGoBack: true},
      {screen: 'reviews', route: 'Reviews', control: /^See all \d+ reviews/, shouldGoBack: true},
      {screen: 'tour', route: 'Tour', control: '360° tour'},
      {screen: 'tour-description-sheet', control: /^Description of/},
    ],
  },
  {
    name: 'partly matching place',
    roles: ['member'],
    steps: [{control: 'Eat and drink'}, {screen: 'place-partial', control: /^Harbour Kitchen, /}],
  },
  {
    name: 'expanded place',
    roles: ['visitor'],
    steps: [
      {control: 'Eat and drink'},
      {perform: page => pressInList(page, /^Corner Deli, /)},
      {
        screen: 'place-expanded',
        perform: page => pressControl(page, /unknown in Mobility$/),
        control: /opening hours$/i,
        isInPlace: true,
      },
    ],
  },
  {
    name: 'contribution',
    roles: ['member'],
    steps: [
      {control: 'Eat and drink'},
      {control: /^The Linden Café, /},
      {screen: 'review-editor', route: 'ReviewEditor', control: 'Write review'},
      {screen: 'review-editor-errors', control: 'Save review', isInPlace: true, shouldGoBack: true},
    ],
  },
  {
    name: 'hidden review',
    roles: ['member'],
    getLaunchOptions: async () => {
      const {author, placeId} = await createHiddenReview();
      return {token: author.token, path: `places/${placeId}`};
    },
    steps: [
      {screen: 'place-hidden-review'},
      {screen: 'delete-hidden-review-sheet', control: /^Delete your review/, shouldGoBack: true},
      {screen: 'edit-hidden-review', control: /^Edit your review/},
    ],
  },
  {
    name: 'pending review',
    roles: ['member'],
    getLaunchOptions: async () => ({token: (await createPendingReview()).author.token}),
    steps: [{control: 'Profile'}, {screen: 'my-reviews-pending', control: /^My reviews/}],
  },
  {
    name: 'correction',
    roles: ['member'],
    steps: [
      {control: 'Eat and drink'},
      {control: /^The Linden Café, /},
      {
        screen: 'report-closure',
        route: 'ReportClosure',
        control: /^Report this place closed/,
        shouldGoBack: true,
      },
      {screen: 'suggest-correction', route: 'SuggestCorrection', control: /^Suggest a correction/},
      {screen: 'need-sheet', control: /^Need:/},
      {control: 'Induction loop', isInPlace: true},
      {screen: 'suggest-correction-errors', control: 'Send for review', isInPlace: true},
    ],
  },
  {
    name: 'sparse place',
    roles: ['member'],
    getLaunchOptions: async () => {
      const [{token}, {id}] = await Promise.all([createMember(), createPlace()]);
      return {token, path: `places/${id}`};
    },
    steps: [
      {screen: 'place-sparse'},
      {control: /^Report this place closed/},
      {screen: 'suggestion-sent', control: 'Send for review'},
    ],
  },
  {
    name: 'closed place',
    roles: ['member'],
    getLaunchOptions: async () => ({path: `places/${await createClosedPlace()}`}),
    steps: [{screen: 'place-closed'}],
  },
  {
    name: 'missing place',
    roles: ['visitor'],
    getLaunchOptions: () => ({path: 'places/999999999'}),
    steps: [{screen: 'place-missing'}],
  },
];
