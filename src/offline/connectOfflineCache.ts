import {
  type InfiniteData,
  type Query,
  type QueryClient,
  matchQuery,
  replaceEqualDeep,
} from '@tanstack/react-query';

import {CRITERIA_KEY} from '@/api/criteriaQueries';
import type {PlaceDetail, PlacePage} from '@/api/generated';
import {type PlaceSearch, placeKeys} from '@/api/placeQueries';
import type {AtomStore} from '@/atoms/createPersistedAtom';
import type {KeyValueStorage} from '@/device';
import {readStoredJson} from '@/utils/readStoredJson';

import {findResultSet, storeResultSet} from './resultSets';
import {savedItemsAtom} from './savedItemsAtom';
import {isCriteria} from './storedShapes';

const CRITERIA_STORAGE_KEY = 'criteria.v1';

function getSearch(query: Query): PlaceSearch {
  return query.queryKey.at(-1) as PlaceSearch;
}

function storeResults(storage: KeyValueStorage, query: Query): void {
  const {pages} = query.state.data as InfiniteData<PlacePage>;
  storeResultSet(storage, {search: getSearch(query), pages, fetchedAt: query.state.dataUpdatedAt});
}

/** The query keeps its error, so the screen reports the failure above the stored results. */
function restoreResults(storage: KeyValueStorage, query: Query): void {
  const resultSet = findResultSet(storage, getSearch(query));
  if (resultSet) {
    const {pages, fetchedAt} = resultSet;
    const pageParams = pages.map((_, index) => pages[index - 1]?.nextCursor ?? undefined);
    query.setState({data: {pages, pageParams}, dataUpdatedAt: fetchedAt});
  }
}

/** The offline copy of a place must not be older than the page that the member last read. */
function updateSavedPlace(store: AtomStore, place: PlaceDetail): void {
  const saved = store.get(savedItemsAtom);
  const items = replaceEqualDeep(
    saved.items,
    saved.items.map(item => (item.place?.id === place.id ? {...item, place} : item)),
  );
  if (items !== saved.items) {
    store.set(savedItemsAtom, {...saved, items});
  }
}

/** Stores search results and the criteria as they arrive, and serves them when a call fails. */
export function connectOfflineCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  store: AtomStore,
): void {
  queryClient.setQueryDefaults(CRITERIA_KEY, {
    initialData: () => readStoredJson(storage, CRITERIA_STORAGE_KEY, isCriteria),
    initialDataUpdatedAt: 0,
  });

  queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated') {
      return;
    }
    const {query, action} = event;
    if (matchQuery({queryKey: CRITERIA_KEY}, query) && action.type === 'success') {
      storage.setString(CRITERIA_STORAGE_KEY, JSON.stringify(query.state.data));
    }
    if (matchQuery({queryKey: placeKeys.details}, query) && action.type === 'success') {
      updateSavedPlace(store, query.state.data as PlaceDetail);
    }
    if (matchQuery({queryKey: placeKeys.searches}, query)) {
      if (action.type === 'success') {
        storeResults(storage, query);
      } else if (action.type === 'error' && query.state.data === undefined) {
        restoreResults(storage, query);
      }
    }
  });
}
