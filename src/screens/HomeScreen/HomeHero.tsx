import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {filtersAtom} from '@/atoms/filtersAtom';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {Wordmark} from '@/components/Wordmark';
import {useCityPrompt} from '@/hooks/useCityPrompt';
import {useLayout} from '@/hooks/useLayout';
import {useSearchOrigin} from '@/hooks/useSearchOrigin';
import {CityPromptSheet} from '@/modals/CityPromptSheet';
import {FiltersSheet} from '@/modals/FiltersSheet';
import {formatNeedsLabels} from '@/utils/needsLabel';

import {HeroBackground} from './HeroBackground';
import {HeroButton} from './HeroButton';

export function HomeHero() {
  const navigation = useNavigation();
  const {left, right} = useSafeAreaInsets();
  const {isWide, isCramped} = useLayout();
  const {origin, isLocating} = useSearchOrigin();
  const {criteriaIds} = useAtomValue(filtersAtom);
  const cityPrompt = useCityPrompt();
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const originName = origin?.city?.name ?? (origin || isLocating ? 'Near you' : null);
  const openResults = () => navigation.navigate('Results');

  return (
    <View style={{paddingLeft: left, paddingRight: right}}>
      <HeroBackground />
      <View
        className={clsx(
          'w-full max-w-page self-center px-5',
          isWide ? 'gap-6 pb-14 pt-6' : 'gap-3 pb-11 pt-3',
        )}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          <Wordmark color="onHero" isScreenTitle />
          <Pressable
            role="button"
            label={originName ? `${originName}. Change location` : 'Choose a city'}
            onPress={cityPrompt.openPrompt}
            className="max-w-full flex-row items-center gap-1">
            <Text variant="label" color="onHero" className="shrink">
              {originName ?? 'Choose a city'}
            </Text>
            <Icon name="chevron-down" size={22} color="onHero" />
          </Pressable>
        </View>
        <View className={clsx('gap-3', isWide && 'flex-row')}>
          <Pressable
            role="button"
            label="Search places"
            onPress={() => navigation.navigate('Results', {shouldFocusSearch: true})}
            className={clsx(
              'min-h-[52px] flex-row items-center gap-2 rounded-lg bg-raised px-3.5 py-2',
              isWide && 'flex-1',
            )}>
            <Icon name="magnify" color="link" />
            <Text color="secondary" className="flex-1">
              {isCramped ? 'Search' : 'Café, museum, pharmacy…'}
            </Text>
          </Pressable>
          <View className="flex-row flex-wrap content-stretch gap-2">
            <HeroButton
              label="Near me"
              icon="crosshairs-gps"
              isFilled
              isLoading={cityPrompt.isLocating}
              onPress={() => cityPrompt.locateOrPrompt(openResults)}
            />
            <HeroButton
              {...formatNeedsLabels(criteriaIds.length)}
              icon="tune-variant"
              onPress={() => setAreFiltersOpen(true)}
            />
          </View>
        </View>
      </View>
      <CityPromptSheet {...cityPrompt.sheetProps} />
      <FiltersSheet
        isOpen={areFiltersOpen}
        onClose={() => setAreFiltersOpen(false)}
        onApplied={openResults}
      />
    </View>
  );
}
