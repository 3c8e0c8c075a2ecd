import {type Destination, useDevice} from '@/device';

import {useToast} from './useToast';

interface Links {
  openDirections: (destination: Destination) => void;
  openUrl: (url: string) => void;
}

/** Opens another app, and tells the user when there is none to open. */
export function useLinks(): Links {
  const {links} = useDevice();
  const showToast = useToast();
  return {
    openDirections: destination =>
      links
        .openDirections(destination)
        .catch(() => showToast('Install a map app to get directions.')),
    openUrl: url =>
      links.openUrl(url).catch(() => showToast('No app on this device can open that link.')),
  };
}
