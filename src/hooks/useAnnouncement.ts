import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useDevice} from '@/device';

/**
 * Has a screen reader speak `message` whenever it changes to a non-empty value. Other tabs and
 * covered screens stay mounted, so their messages wait until they are in front.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const {accessibility} = useDevice();
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (message && isScreenFocused) {
      accessibility.announce(message);
    }
  }, [accessibility, isScreenFocused, message]);
}
