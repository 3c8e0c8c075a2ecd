import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createAtomStore, createPersistedAtom} from './createPersistedAtom';

const radiusAtom = createPersistedAtom({
  key: 'radius.v1',
  defaultValue: 5,
  isValid: value => typeof value === 'number',
});

test('a value survives a restart', () => {
  const {storage} = createFakeDevice();
  createAtomStore(storage).set(radiusAtom, 20);

  expect(createAtomStore(storage).get(radiusAtom)).toBe(20);
});

test.each([
  ['truncated JSON', '{"rad'],
  ['a value of the wrong type', '"far"'],
])('%s reads as the default', (_description, storedText) => {
  const {storage} = createFakeDevice();
  storage.setString('radius.v1', storedText);

  expect(createAtomStore(storage).get(radiusAtom)).toBe(5);
});
