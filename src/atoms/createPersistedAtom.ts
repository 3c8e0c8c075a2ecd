import {type WritableAtom, atom, createStore} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import type {KeyValueStorage} from '@/device';
import {readStoredJson} from '@/utils/readStoredJson';

export type AtomStore = ReturnType<typeof createStore>;

const storageAtom = atom<KeyValueStorage | null>(null);

export function createAtomStore(storage: KeyValueStorage): AtomStore {
  const store = createStore();
  store.set(storageAtom, storage);
  return store;
}

interface PersistedAtomOptions<Value> {
  /** Ends with a format version, as in `chosenCity.v1`. */
  key: `${string}.v${number}`;
  defaultValue: Value;
  /** A stored value that fails this check reads as `defaultValue`. */
  isValid: (value: unknown) => value is Value;
}

/** An atom that reads device storage synchronously on first use and writes through to it. */
export function createPersistedAtom<Value>({
  key,
  defaultValue,
  isValid,
}: PersistedAtomOptions<Value>): WritableAtom<Value, [Value], void> {
  const stateAtom = atomWithDefault(get => {
    const storage = get(storageAtom);
    return {value: (storage && readStoredJson(storage, key, isValid)) ?? defaultValue};
  });
  return atom(
    get => get(stateAtom).value,
    (get, set, value: Value) => {
      set(stateAtom, {value});
      get(storageAtom)?.setString(key, JSON.stringify(value));
    },
  );
}
