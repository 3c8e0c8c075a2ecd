import {hashKey} from '@tanstack/react-query';
import {P, isMatching} from 'ts-pattern';

import type {PlacePage} from '@/api/generated';
import type {PlaceSearch} from '@/api/placeQueries';
import type {KeyValueStorage} from '@/device';
import {readStoredJson} from '@/utils/readStoredJson';

import {isPlacePages} from './storedShapes';

const MAXIMUM_RESULT_SET_COUNT = 20;
const INDEX_KEY = 'resultSetIndex.v1';
/** Each set has its own entry, so that a search writes one set and start-up reads none. */
const PAGES_KEY_PREFIX = 'resultSet.v1:';
/** About 300 m of latitude: the device rarely reports the same position twice. */
const ORIGIN_TOLERANCE_DEGREES = 0.003;

export interface ResultSetEntry {
  search: PlaceSearch;
  /** Epoch milliseconds. */
  fetchedAt: number;
}

export interface ResultSet extends ResultSetEntry {
  pages: PlacePage[];
}

function isIndex(value: unknown): value is ResultSetEntry[] {
  return isMatching(P.array({search: {lat: P.number, lon: P.number}, fetchedAt: P.number}), value);
}

function getPagesKey(search: PlaceSearch): string {
  return PAGES_KEY_PREFIX + hashKey([search]);
}

function isSameSearch(first: PlaceSearch, second: PlaceSearch): boolean {
  return (
    Math.abs(first.lat - second.lat) <= ORIGIN_TOLERANCE_DEGREES &&
    Math.abs(first.lon - second.lon) <= ORIGIN_TOLERANCE_DEGREES &&
    hashKey([first]) === hashKey([{...second, lat: first.lat, lon: first.lon}])
  );
}

/** Also removes every set that `entries` do not list, such as those of a damaged index. */
function writeIndex(storage: KeyValueStorage, entries: ResultSetEntry[]): void {
  storage.setString(INDEX_KEY, JSON.stringify(entries));
  const listedKeys = new Set(entries.map(entry => getPagesKey(entry.search)));
  storage
    .getAllKeys()
    .filter(key => key.startsWith(PAGES_KEY_PREFIX) && !listedKeys.has(key))
    .forEach(key => storage.remove(key));
}

/** Newest first. */
export function listResultSets(storage: KeyValueStorage): ResultSetEntry[] {
  return readStoredJson(storage, INDEX_KEY, isIndex) ?? [];
}

export function storeResultSet(storage: KeyValueStorage, {pages, ...entry}: ResultSet): void {
  const others = listResultSets(storage).filter(other => !isSameSearch(other.search, entry.search));
  storage.setString(getPagesKey(entry.search), JSON.stringify(pages));
  writeIndex(storage, [entry, ...others].slice(0, MAXIMUM_RESULT_SET_COUNT));
}

export function findResultSet(
  storage: KeyValueStorage,
  search: PlaceSearch,
): ResultSet | undefined {
  const entry = listResultSets(storage).find(other => isSameSearch(other.search, search));
  const pages = entry && readStoredJson(storage, getPagesKey(entry.search), isPlacePages);
  return entry && pages && {...entry, pages};
}

export function removeResultSets(
  storage: KeyValueStorage,
  shouldRemove: (search: PlaceSearch) => boolean,
): void {
  writeIndex(
    storage,
    listResultSets(storage).filter(entry => !shouldRemove(entry.search)),
  );
}
