import {useLiveUpdates} from './useLiveUpdates';

/** A separate component, so that a change of connection re-renders nothing else. */
export function LiveUpdates() {
  useLiveUpdates();
  return null;
}
