import {useIsFocused} from '@react-navigation/native';
import clsx from 'clsx';
import {useState} from 'react';
import {ActivityIndicator, Image, ScrollView, View, useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {IconButton} from '@/components/IconButton';
import {useDevice} from '@/device';
import {useBottomInset} from '@/hooks/useBottomInset';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLayout} from '@/hooks/useLayout';
import {useColors} from '@/theme/useColors';

import {DescriptionRow} from './DescriptionRow';
import {HeadingIndicator} from './HeadingIndicator';
import {LookButtons} from './LookButtons';
import {PanoramaView} from './PanoramaView';
import {TextAlternative} from './TextAlternative';
import {TiltSwitch} from './TiltSwitch';
import {useTourCamera} from './useTourCamera';

interface TourPlayerProps {
  placeName: string;
  videoUrl: string;
  posterUrl: string | null;
  description: string;
}

export function TourPlayer({placeName, videoUrl, posterUrl, description}: TourPlayerProps) {
  const {VideoSurface} = useDevice();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const {width, height} = useWindowDimensions();
  const camera = useTourCamera();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [isBuffering, setIsBuffering] = useState(false);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  // Sound that starts by itself would drown out a screen reader.
  const [isMuted, setIsMuted] = useState(true);
  const {isTablet} = useLayout();
  // A phone in landscape has no height to spare for controls under the view.
  const hasSideControls = width > height && !isTablet;

  if (status === 'failed' || (status === 'loading' && !isOnline)) {
    return (
      <TextAlternative
        placeName={placeName}
        description={description}
        onRetry={() => setStatus('loading')}
      />
    );
  }
  return (
    <View className="w-full max-w-page flex-1 self-center">
      <DescriptionRow placeName={placeName} description={description} />
      <View className={clsx('flex-1', hasSideControls && 'flex-row')}>
        <View className="min-h-44 flex-1">
          <PanoramaView camera={camera}>
            <VideoSurface
              uri={videoUrl}
              isPaused={isPaused || !isFocused}
              isMuted={isMuted}
              onReady={() => setStatus('ready')}
              onBufferingChange={setIsBuffering}
              onError={() => setStatus('failed')}
            />
            {status === 'loading' && posterUrl && (
              <Image
                source={{uri: posterUrl}}
                resizeMode="stretch"
                accessibilityIgnoresInvertColors
                className="absolute inset-0"
              />
            )}
          </PanoramaView>
          <View className="absolute left-3 top-3 flex-row gap-2">
            <HeadingIndicator camera={camera} />
            {(status === 'loading' || isBuffering) && (
              <View className="size-11 items-center justify-center rounded-full bg-raised">
                <ActivityIndicator aria-label="Loading the tour" color={colors.link} />
              </View>
            )}
          </View>
          <View className="absolute right-3 top-3 flex-row gap-2">
            <IconButton
              icon={isPaused ? 'play' : 'pause'}
              label={isPaused ? 'Play' : 'Pause'}
              onPress={() => setIsPaused(!isPaused)}
              className="border border-outline bg-raised"
            />
            <IconButton
              icon={isMuted ? 'volume-off' : 'volume-high'}
              label={isMuted ? 'Turn sound on' : 'Turn sound off'}
              onPress={() => setIsMuted(!isMuted)}
              className="border border-outline bg-raised"
            />
          </View>
        </View>
        <View className={clsx('shrink bg-background', hasSideControls && 'w-72')}>
          <ScrollView contentContainerStyle={{flexGrow: 1, paddingBottom: bottomInset}}>
            <View className="w-full max-w-[480px] grow justify-center gap-2 self-center px-5 pb-2 pt-4">
              <LookButtons camera={camera} />
              <TiltSwitch camera={camera} />
            </View>
          </ScrollView>
        </View>
      </View>
    </View>
  );
}
