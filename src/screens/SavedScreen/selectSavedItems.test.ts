import type {SavedItemDetail} from '@/api/generated';

import {createEventDetail} from '../../../dev/fakes/api/eventHandlers';
import {createSavedPlace} from '../../../dev/fakes/api/savedFixtures';
import {selectSavedItems} from './selectSavedItems';

function createSavedEvent(year: string): SavedItemDetail {
  const time = `${year}-07-10T18:00:00Z`;
  const event = createEventDetail({startAt: time, endAt: time});
  return {...createSavedPlace(), targetType: 'event', targetId: year, place: null, event};
}

test('saved events run by date, with ended ones last', () => {
  const items = ['2020', '2099', '2098'].map(createSavedEvent);

  expect(selectSavedItems(items, 'event').map(item => item.targetId)).toEqual([
    '2098',
    '2099',
    '2020',
  ]);
});
