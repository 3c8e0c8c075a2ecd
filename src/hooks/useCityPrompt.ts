import {useState} from 'react';

import type {LocationFailure} from '@/device';

import {useOriginActions} from './useSearchOrigin';

interface PromptRequest {
  failure: LocationFailure | null;
  onChosen?: () => void;
}

interface CityPromptControls {
  /** Spread into `CityPromptSheet`. */
  sheetProps: Partial<PromptRequest> & {isOpen: boolean; onClose: () => void};
  isLocating: boolean;
  openPrompt: () => void;
  /** Uses the device's position, or asks for a city if there is none; then calls `onChosen`. */
  locateOrPrompt: (onChosen?: () => void) => Promise<void>;
}

export function useCityPrompt(): CityPromptControls {
  const {chooseDevicePosition} = useOriginActions();
  const [request, setRequest] = useState<PromptRequest | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  return {
    sheetProps: {...request, isOpen: request !== null, onClose: () => setRequest(null)},
    isLocating,
    openPrompt: () => setRequest({failure: null}),
    locateOrPrompt: async onChosen => {
      setIsLocating(true);
      const failure = await chooseDevicePosition();
      setIsLocating(false);
      if (failure) {
        setRequest({failure, onChosen});
      } else {
        onChosen?.();
      }
    },
  };
}
