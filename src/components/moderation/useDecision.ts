import {useMutation, useQueryClient} from '@tanstack/react-query';

import {getErrorMessage, getErrorStatus} from '@/api/errors';
import {useToast} from '@/hooks/useToast';

/** The item was decided, edited or deleted after the queue loaded. */
const OUTDATED_STATUSES = [404, 409];

export interface Decision {
  send: () => Promise<unknown>;
  successMessage: string;
}

export function isOutdatedError(error: unknown): boolean {
  return OUTDATED_STATUSES.includes(getErrorStatus(error) ?? 0);
}

/** Outcomes are toasts because the item's card unmounts when it leaves the queue. */
export function useDecision() {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: ({send}: Decision) => send(),
    onSuccess: (_result, {successMessage}) => {
      showToast(successMessage);
      // A decision can change any list or page: events, ratings, a place's facts.
      void queryClient.invalidateQueries();
    },
    onError: error => {
      if (isOutdatedError(error)) {
        showToast(getErrorMessage(error));
        void queryClient.invalidateQueries();
      }
    },
  });
}
