import clsx from 'clsx';
import {View, useWindowDimensions} from 'react-native';

import {ScreenTitle} from '@/components/ScreenTitle';
import {Text} from '@/components/Text';
import {useFontScale} from '@/device';
import {useLayout} from '@/hooks/useLayout';

import {PaneArtwork} from './PaneArtwork';
import {PANES, type Pane} from './panes';

const MAXIMUM_ARTWORK_SIZE = 440;
/** The header, the text and the buttons on a small phone. */
const RESERVED_HEIGHT = 430;

export function PaneContent({pane}: {pane: Pane}) {
  const {width, height} = useWindowDimensions();
  const {isCramped} = useLayout();
  const isLandscape = width > height;
  const freeHeight = isLandscape ? height : Math.max(height - RESERVED_HEIGHT, height * 0.25);
  const artworkSize = Math.min(
    MAXIMUM_ARTWORK_SIZE,
    width - 60,
    Math.min(freeHeight, height * 0.4) / useFontScale(),
  );
  const paneNumber = PANES.findIndex(candidate => candidate === pane) + 1;

  return (
    <View
      className={clsx(
        'grow items-center justify-center px-5 py-3',
        isLandscape ? 'flex-row gap-12' : 'gap-8',
      )}>
      {!isCramped && <PaneArtwork pane={pane} size={artworkSize} />}
      <View className="max-w-[380px] shrink items-center gap-3">
        {/* The key remounts the title, which moves screen-reader focus to each new pane. */}
        <ScreenTitle key={pane.title} variant="display" className="text-center">
          {pane.title}
        </ScreenTitle>
        <Text className="text-center">{pane.message}</Text>
        <View
          accessible
          role="img"
          aria-label={`Step ${paneNumber} of ${PANES.length}`}
          className="mt-4 flex-row gap-2">
          {PANES.map(candidate => (
            <View
              key={candidate.title}
              className={clsx(
                'h-2 rounded-full',
                candidate === pane ? 'w-6 bg-primary' : 'w-2 bg-outline',
              )}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
