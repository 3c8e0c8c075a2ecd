import {getStateFromPath} from '@react-navigation/native';

import {linking} from './linking';

test.each([
  ['places/42', 'PlaceDetail', {placeId: '42'}],
  ['events/7', 'EventDetail', {eventId: '7'}],
  ['articles/3', 'Article', {articleId: '3'}],
])('waywell://%s opens %s above Home, so that Back works', (path, name, params) => {
  expect(getStateFromPath(path, linking.config)?.routes).toMatchObject([
    {name: 'Tabs'},
    {name, params},
  ]);
});

test('an unknown link opens no screen', () => {
  expect(getStateFromPath('accounts/1', linking.config)).toBeUndefined();
});
