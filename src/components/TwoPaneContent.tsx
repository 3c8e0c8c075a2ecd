import type {ReactNode} from 'react';
import {type ScrollViewProps, View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

import {ScrollContent} from './ScrollContent';
import {SectionBand} from './SectionBand';

interface TwoPaneContentProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  /** A pane of its own in a wide window, and the first section in a narrow one. */
  overview: ReactNode;
  children: ReactNode;
}

export function TwoPaneContent({overview, children, ...scrollProps}: TwoPaneContentProps) {
  const {isWide} = useLayout();
  return (
    <View className="w-full max-w-page flex-1 flex-row self-center">
      {isWide && (
        <View className="w-[46%] border-r border-divider">
          <ScrollContent>{overview}</ScrollContent>
        </View>
      )}
      <View className="flex-1">
        <ScrollContent {...scrollProps}>
          {!isWide && overview}
          {!isWide && <SectionBand />}
          {children}
        </ScrollContent>
      </View>
    </View>
  );
}
