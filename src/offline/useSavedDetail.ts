import {useStore} from 'jotai';

import type {SavedItemDetail, TargetType} from '@/api/generated';
import {getTargetKey} from '@/api/targets';

import {savedItemsAtom, savedItemsByKeyAtom} from './savedItemsAtom';

/** Query options that start a detail query from the saved copy, so that it opens offline. */
export function useSavedDetail<Type extends TargetType>(targetType: Type, targetId: string) {
  const store = useStore();
  const item = store.get(savedItemsByKeyAtom).get(getTargetKey({targetType, targetId}));
  const detail: SavedItemDetail[Type] | undefined = item?.[targetType];
  return {
    initialData: detail ?? undefined,
    initialDataUpdatedAt: () =>
      item && Math.max(store.get(savedItemsAtom).fetchedAt, Date.parse(item.savedAt)),
  };
}
