import {createPlaceSummary} from '../../dev/fakes/api/placeFixtures';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {findResultSet, listResultSets, storeResultSet} from './resultSets';

const BRISTOL_SEARCH = {lat: 51.4545, lon: -2.5879, radius: 5};
const PAGES = [{items: [createPlaceSummary()], nextCursor: null, correctedQuery: null}];

function createStorage(queries: string[]) {
  const {storage} = createFakeDevice();
  queries.forEach((q, fetchedAt) =>
    storeResultSet(storage, {search: {...BRISTOL_SEARCH, q}, pages: PAGES, fetchedAt}),
  );
  return storage;
}

test('the 21st result set evicts the oldest, leaving 20 sets and the index', () => {
  const storage = createStorage(Array.from({length: 21}, (_, index) => `query ${index}`));

  expect(findResultSet(storage, {...BRISTOL_SEARCH, q: 'query 0'})).toBeUndefined();
  expect(findResultSet(storage, {...BRISTOL_SEARCH, q: 'query 1'})?.pages).toEqual(PAGES);
  expect(storage.getAllKeys()).toHaveLength(21);
});

test('repeating a search replaces its set and makes it the newest', () => {
  const storage = createStorage(['café', 'museum', 'café']);

  expect(listResultSets(storage).map(entry => entry.search.q)).toEqual(['café', 'museum']);
});

test('a position 100 m away finds the same set', () => {
  const storage = createStorage(['café']);

  expect(findResultSet(storage, {...BRISTOL_SEARCH, q: 'café', lat: 51.4554})?.fetchedAt).toBe(0);
});

test.each([{lat: 51.4645}, {criteria: 'captions'}, {radius: 1}, {certifiedOnly: true}])(
  'a search that differs by %j finds no set',
  difference => {
    const storage = createStorage(['café']);

    expect(findResultSet(storage, {...BRISTOL_SEARCH, q: 'café', ...difference})).toBeUndefined();
  },
);

test.each(['{"items":', '[{"items":[{"name":5}]}]'])('the damaged set %s is ignored', damaged => {
  const storage = createStorage(['café']);
  const pagesKey = storage.getAllKeys().find(key => key.startsWith('resultSet.v1')) ?? '';
  storage.setString(pagesKey, damaged);

  expect(findResultSet(storage, {...BRISTOL_SEARCH, q: 'café'})).toBeUndefined();
});
