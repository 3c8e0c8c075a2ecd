import {createStorage} from './storage';

// Under Jest, react-native-mmkv supplies its own in-memory instance, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

test('a stored string is read back', () => {
  const storage = createStorage('app');

  storage.setString('city.v1', 'Bristol');

  expect(storage.getString('city.v1')).toBe('Bristol');
});

test('a removed key is no longer listed', () => {
  const storage = createStorage('app');
  storage.setString('city.v1', 'Bristol');
  storage.setString('profile.v1', '{}');

  storage.remove('profile.v1');

  expect(storage.getAllKeys()).toEqual(['city.v1']);
});
