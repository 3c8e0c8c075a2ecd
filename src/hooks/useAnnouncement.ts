import {useEffect} from 'react';

import {useDevice} from '@/device';

/** Has a screen reader speak `message` whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | null | undefined): void {
  const {accessibility} = useDevice();
  useEffect(() => {
    if (message) {
      accessibility.announce(message);
    }
  }, [accessibility, message]);
}
