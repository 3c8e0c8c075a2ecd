import {type RefObject, useCallback} from 'react';
import type {HostInstance} from 'react-native';

import {useDevice} from '@/device';

/** Screen readers reset their focus when a transition ends, which would undo an earlier move. */
const TRANSITION_DURATION_MS = 500;

type MoveFocus = (target: RefObject<HostInstance | null>) => () => void;

/** Returns a function that schedules a move of screen-reader focus and returns its cancellation. */
export function useMoveFocus(): MoveFocus {
  const {accessibility} = useDevice();
  return useCallback(
    target => {
      const timer = setTimeout(() => {
        if (target.current) {
          accessibility.moveFocus(target.current);
        }
      }, TRANSITION_DURATION_MS);
      return () => clearTimeout(timer);
    },
    [accessibility],
  );
}
