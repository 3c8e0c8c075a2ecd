import clsx from 'clsx';
import {useSetAtom} from 'jotai';
import {type ComponentRef, useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {isOnboardedAtom} from '@/atoms/onboardingAtom';
import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {Wordmark} from '@/components/Wordmark';
import {useBottomInset} from '@/hooks/useBottomInset';
import {useLayout} from '@/hooks/useLayout';
import {useOriginActions} from '@/hooks/useSearchOrigin';
import type {RootScreenProps} from '@/navigation/routes';

import {NeedsSheet} from './NeedsSheet';
import {PaneContent} from './PaneContent';
import {PANES} from './panes';

const [WELCOME_PANE, LOCATION_PANE, NEEDS_PANE] = PANES;
const SWIPE_DISTANCE = 30;

export function OnboardingScreen({navigation}: RootScreenProps<'Onboarding'>) {
  const setIsOnboarded = useSetAtom(isOnboardedAtom);
  const {chooseDevicePosition} = useOriginActions();
  const {isCramped} = useLayout();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [pane, setPane] = useState<(typeof PANES)[number]>(WELCOME_PANE);
  const [isLocating, setIsLocating] = useState(false);
  const [areNeedsOpen, setAreNeedsOpen] = useState(false);

  // With large text a pane scrolls, and the next one must start at its top.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [pane]);

  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    failOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({translationX}) =>
      setPane(PANES[PANES.indexOf(pane) - Math.sign(translationX)] ?? pane),
  });

  async function requestLocation() {
    setIsLocating(true);
    // A refusal needs no message here: a search asks for a city instead.
    await chooseDevicePosition();
    setIsLocating(false);
    setPane(NEEDS_PANE);
  }

  function finishOnboarding() {
    setAreNeedsOpen(false);
    setIsOnboarded(true);
    navigation.reset({routes: [{name: 'Tabs'}]});
  }

  return (
    <Screen
      header={
        <View className="min-h-14 flex-row items-center justify-between pl-5 pr-3">
          <Wordmark color="link" />
          {pane !== NEEDS_PANE && <Button label="Skip" variant="text" onPress={finishOnboarding} />}
        </View>
      }>
      <ScrollView ref={scrollViewRef} contentContainerStyle={{flexGrow: 1}}>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false} style={{flexGrow: 1}}>
            <PaneContent pane={pane} />
          </View>
        </GestureDetector>
      </ScrollView>
      <View
        className={clsx(isCramped && 'border-t border-divider')}
        style={{paddingBottom: bottomInset + 12}}>
        <View
          className={clsx(
            'w-full max-w-[460px] justify-end gap-1 self-center px-5 pt-3',
            !isCramped && 'min-h-32',
          )}>
          {pane === WELCOME_PANE && <Button label="Next" onPress={() => setPane(LOCATION_PANE)} />}
          {pane === LOCATION_PANE && (
            <>
              <Button
                label="Use my location"
                icon="crosshairs-gps"
                isLoading={isLocating}
                onPress={requestLocation}
              />
              <Button label="Not now" variant="text" onPress={() => setPane(NEEDS_PANE)} />
            </>
          )}
          {pane === NEEDS_PANE && (
            <>
              <Button label="Set my needs" onPress={() => setAreNeedsOpen(true)} />
              <Button label="Skip" variant="text" onPress={finishOnboarding} />
            </>
          )}
        </View>
      </View>
      <NeedsSheet
        isOpen={areNeedsOpen}
        onClose={() => setAreNeedsOpen(false)}
        onDone={finishOnboarding}
      />
    </Screen>
  );
}
