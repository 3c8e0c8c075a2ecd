import clsx from 'clsx';
import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {View} from 'react-native';

import type {CitySummary} from '@/api/generated';
import {chosenCityAtom} from '@/atoms/locationAtoms';
import {Button} from '@/components/Button';
import {Illustration} from '@/components/Illustration';
import {Notice} from '@/components/Notice';
import {OfflineNotice} from '@/components/OfflineNotice';
import {Text} from '@/components/Text';
import {CityRow} from '@/components/cities/CityRow';
import {CitySearch, OFFLINE_CITY_MESSAGE} from '@/components/cities/CitySearch';
import {type LocationFailure, useDevice} from '@/device';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLayout} from '@/hooks/useLayout';
import {useOriginActions} from '@/hooks/useSearchOrigin';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Waywell can’t see your location. Type a city instead: everything else works the same.',
  blocked: 'Location is not allowed for Waywell. Type a city, or allow location in Settings.',
  disabled: 'Location is switched off on this device. Type a city, or switch location on.',
  unavailable: 'We couldn’t find where you are. Type a city, or try again.',
};

export interface CityPromptProps {
  /** Why the device's position is not available, if that is what opened the prompt. */
  failure?: LocationFailure | null;
  onChosen?: () => void;
}

export function CityPrompt({failure: initialFailure = null, onChosen}: CityPromptProps) {
  const {links} = useDevice();
  const {isCramped} = useLayout();
  const isOnline = useIsOnline();
  const {chooseCity, chooseDevicePosition} = useOriginActions();
  const lastCity = useAtomValue(chosenCityAtom);
  const [failure, setFailure] = useState(initialFailure);
  const [isLocating, setIsLocating] = useState(false);

  function selectCity(city: CitySummary) {
    chooseCity(city);
    onChosen?.();
  }

  async function locateDevice() {
    setFailure(null);
    setIsLocating(true);
    const newFailure = await chooseDevicePosition();
    setIsLocating(false);
    setFailure(newFailure);
    if (newFailure === null) {
      onChosen?.();
    }
  }

  return (
    <CitySearch onSelect={selectCity}>
      <View className="gap-3">
        {failure && (
          <Notice
            icon="map-marker-off-outline"
            message={FAILURE_MESSAGES[failure]}
            isAnnounced
            action={
              failure === 'blocked'
                ? {label: 'Open Settings', onPress: () => links.openSettings()}
                : undefined
            }
          />
        )}
        {lastCity && (
          <CityRow city={lastCity} icon="history" onPress={() => selectCity(lastCity)} />
        )}
        <Button
          label="Use my location"
          icon="crosshairs-gps"
          variant="outlined"
          isLoading={isLocating}
          onPress={locateDevice}
        />
        {isOnline ? (
          <View className={clsx('items-center gap-3', isCramped ? 'pt-2' : 'px-5 pt-8')}>
            {!isCramped && <Illustration name="city" size={64} />}
            <Text color="secondary" className="text-center">
              Going somewhere? Type its name to see places and events there before you travel.
            </Text>
          </View>
        ) : (
          <OfflineNotice message={OFFLINE_CITY_MESSAGE} />
        )}
      </View>
    </CitySearch>
  );
}
