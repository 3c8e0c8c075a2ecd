import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useMemo} from 'react';

import {useApiClient} from '@/api/apiClient';
import {getErrorMessage} from '@/api/errors';
import {removeSavedItem, saveItem} from '@/api/generated';
import {SAVED_ITEMS_KEY} from '@/api/memberQueries';
import {type Target, getTargetKey} from '@/api/targets';
import {
  type SaveRequest,
  createIsSavedAtom,
  pendingSavesAtom,
  savedItemsAtom,
} from '@/offline/savedItemsAtom';

import {useToast} from './useToast';

// A recycled list cell changes its target, so each request carries its own.
type TargetSaveRequest = SaveRequest & {target: Target};

/** Re-renders its caller only when the state of `target` changes. */
export function useSavedState(target: Target) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const store = useStore();
  const showToast = useToast();
  const targetKey = getTargetKey(target);
  const isSaved = useAtomValue(useMemo(() => createIsSavedAtom(targetKey), [targetKey]));

  async function sendRequest(request: TargetSaveRequest) {
    if (request.isSaved) {
      return [(await saveItem({client, body: request.target})).data];
    }
    await removeSavedItem({client, query: request.target});
    return [];
  }

  const {mutate} = useMutation({
    // Requests run in order, so that quick taps end in the state of the last one.
    scope: {id: 'savedItems'},
    mutationFn: sendRequest,
    onMutate: request => store.set(pendingSavesAtom, pending => [...pending, request]),
    onSuccess: async (addedItems, request) => {
      // A download that started before the request would undo it.
      const wasDownloading = queryClient.isFetching({queryKey: SAVED_ITEMS_KEY}) > 0;
      await queryClient.cancelQueries({queryKey: SAVED_ITEMS_KEY});
      // Sign-out drops the pending requests.
      if (!store.get(pendingSavesAtom).includes(request)) {
        return;
      }
      const {items, fetchedAt} = store.get(savedItemsAtom);
      const otherItems = items.filter(item => getTargetKey(item) !== request.targetKey);
      store.set(savedItemsAtom, {items: [...addedItems, ...otherItems], fetchedAt});
      showToast(request.isSaved ? 'Saved. It will also open offline.' : 'Removed from Saved');
      if (wasDownloading) {
        void queryClient.invalidateQueries({queryKey: SAVED_ITEMS_KEY});
      }
    },
    onError: error => showToast(getErrorMessage(error)),
    onSettled: (_items, _error, request) =>
      store.set(pendingSavesAtom, pending => pending.filter(other => other !== request)),
  });

  return {isSaved, setIsSaved: (value: boolean) => mutate({target, targetKey, isSaved: value})};
}
