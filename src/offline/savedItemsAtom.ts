import {atom} from 'jotai';
import {P, isMatching} from 'ts-pattern';

import type {SavedItemDetail} from '@/api/generated';
import {getTargetKey} from '@/api/targets';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';

import {isSavedItem} from './storedShapes';

export interface StoredSavedItems {
  items: SavedItemDetail[];
  /** Epoch milliseconds of the last full download; 0 if there has been none. */
  fetchedAt: number;
}

/** Every saved item with its full detail, as the server last confirmed it. */
export const savedItemsAtom = createPersistedAtom<StoredSavedItems>({
  key: 'savedItems.v1',
  defaultValue: {items: [], fetchedAt: 0},
  isValid: (value): value is StoredSavedItems =>
    isMatching({items: P.array(P.when(isSavedItem)), fetchedAt: P.number}, value),
});

export const savedItemsByKeyAtom = atom(
  get => new Map(get(savedItemsAtom).items.map(item => [getTargetKey(item), item])),
);

export interface SaveRequest {
  targetKey: string;
  isSaved: boolean;
}

/** Saves and removals that the server has not answered, oldest first. */
export const pendingSavesAtom = atom<SaveRequest[]>([]);

/** The optimistic state: the latest pending request, else the confirmed one. */
export function createIsSavedAtom(targetKey: string) {
  return atom(
    get =>
      get(pendingSavesAtom)
        .filter(request => request.targetKey === targetKey)
        .at(-1)?.isSaved ?? get(savedItemsByKeyAtom).has(targetKey),
  );
}
