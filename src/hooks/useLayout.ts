import {useWindowDimensions} from 'react-native';

import {useFontScale} from '@/device';

const MINIMUM_WIDE_WIDTH = 740;
const MINIMUM_TABLET_SIDE = 640;
const MINIMUM_REGULAR_WIDTH = 370;
const MINIMUM_ROOMY_WIDTH = 280;

interface Layout {
  /** Two panes fit side by side: a tablet, or a large phone in landscape. */
  isWide: boolean;
  /** The window is large in both directions. */
  isTablet: boolean;
  /** A small phone, or enlarged text: labels need the room that decoration takes. */
  isNarrow: boolean;
  /** Text is so large for the window that side-by-side content should stack. */
  isCramped: boolean;
}

export function useLayout(): Layout {
  const {width, height} = useWindowDimensions();
  const fontScale = useFontScale();
  return {
    isWide: width >= MINIMUM_WIDE_WIDTH && width / fontScale >= 2 * MINIMUM_ROOMY_WIDTH,
    isTablet: Math.min(width, height) >= MINIMUM_TABLET_SIDE,
    isNarrow: width / fontScale < MINIMUM_REGULAR_WIDTH,
    isCramped: width / fontScale < MINIMUM_ROOMY_WIDTH,
  };
}
