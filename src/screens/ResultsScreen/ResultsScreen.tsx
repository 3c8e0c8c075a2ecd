import clsx from 'clsx';
import {useCallback, useState} from 'react';
import {Keyboard, View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {Screen} from '@/components/Screen';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useCityPrompt} from '@/hooks/useCityPrompt';
import {useLayout} from '@/hooks/useLayout';
import {CityPromptSheet} from '@/modals/CityPromptSheet';
import type {RootScreenProps} from '@/navigation/routes';

import {ResultsHeader} from './header/ResultsHeader';
import {MissingLocation} from './list/MissingLocation';
import {ResultsList} from './list/ResultsList';
import {MapPane} from './map/MapPane';
import {formatAnnouncement} from './resultsText';
import {usePlaceSearch} from './usePlaceSearch';

export function ResultsScreen({navigation, route}: RootScreenProps<'Results'>) {
  const {isWide, isCramped} = useLayout();
  const search = usePlaceSearch(route.params?.category ?? null);
  const cityPrompt = useCityPrompt();
  const [isMapChosen, setIsMapChosen] = useState(false);
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  useAnnouncement(formatAnnouncement(search));

  // A distance from the centre of a map area would mislead on the place's own page.
  const hasArea = search.area !== null;
  const openPlace = useCallback(
    (place: PlaceSummary) =>
      navigation.navigate('PlaceDetail', {
        placeId: place.id,
        distanceMeters: hasArea ? undefined : place.distanceMeters,
      }),
    [hasArea, navigation],
  );

  function toggleMap() {
    Keyboard.dismiss();
    if (!isMapChosen && !isCramped) {
      setSelectedPlaceId(selectedPlaceId ?? search.query.data?.pages[0]?.items[0]?.id ?? null);
    }
    setIsMapChosen(!isMapChosen);
  }

  if (search.isLocationMissing) {
    return <MissingLocation />;
  }

  const clearArea = () => search.setArea(null);
  const isListCovered = isMapChosen && !isWide && search.center !== null;

  return (
    <Screen
      header={
        <ResultsHeader
          search={search}
          shouldFocusSearch={route.params?.shouldFocusSearch}
          isMapChosen={isMapChosen}
          onToggleMap={isWide || search.center === null ? undefined : toggleMap}
        />
      }>
      <View className="flex-1 flex-row">
        {/* The list stays mounted under the map, so that it keeps its scroll position. */}
        <View
          aria-hidden={isListCovered}
          className={clsx(
            isWide ? 'w-[46%] max-w-[460px] border-r border-divider' : 'flex-1',
            isListCovered && 'invisible',
          )}>
          <ResultsList
            search={search}
            hasNotices={!isListCovered}
            shouldFocusTitle={!route.params?.shouldFocusSearch}
            onOpenPlace={openPlace}
            onChangeLocation={cityPrompt.openPrompt}
          />
        </View>
        {search.center && (isWide || isMapChosen) && (
          <View className={clsx('bg-background', isWide ? 'flex-1' : 'absolute inset-0')}>
            <MapPane
              search={search}
              center={search.center}
              selectedPlaceId={selectedPlaceId}
              onSelectPlace={setSelectedPlaceId}
              onOpenPlace={openPlace}
              onLocate={() => cityPrompt.locateOrPrompt(clearArea)}
              onShowList={isWide ? undefined : toggleMap}
            />
          </View>
        )}
      </View>
      <CityPromptSheet {...cityPrompt.sheetProps} onChosen={clearArea} />
    </Screen>
  );
}
