import type {SavedItemDetail} from '@/api/generated';

import {createSavedEvent, createUnlistedEvent} from '../../../dev/fakes/api/savedFixtures';
import {selectSavedItems} from './selectSavedItems';

function buildEventFields(year: string) {
  const time = `${year}-07-10T18:00:00Z`;
  return {id: year, startAt: time, endAt: time};
}

function selectEventIds(items: SavedItemDetail[]): string[] {
  return selectSavedItems(items, 'event').map(item => item.targetId);
}

test('saved events run by date, with ended ones last', () => {
  const items = ['2020', '2099', '2098'].map(buildEventFields).map(createSavedEvent);

  expect(selectEventIds(items)).toEqual(['2098', '2099', '2020']);
});

test('an unlisted event keeps its position by date', () => {
  const items = [
    createSavedEvent(buildEventFields('2099')),
    createUnlistedEvent(buildEventFields('2098')),
    createSavedEvent(buildEventFields('2097')),
  ];

  expect(selectEventIds(items)).toEqual(['2097', '2098', '2099']);
});
