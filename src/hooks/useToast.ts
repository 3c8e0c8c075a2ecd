import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {toastAtom} from '@/atoms/toastAtom';
import {useDevice} from '@/device';

/** Returns `showToast`. The message is also spoken, and outlives a change of screen. */
export function useToast(): (message: string) => void {
  const setToast = useSetAtom(toastAtom);
  const {accessibility} = useDevice();
  return useCallback(
    message => {
      setToast({message});
      accessibility.announce(message);
    },
    [accessibility, setToast],
  );
}
