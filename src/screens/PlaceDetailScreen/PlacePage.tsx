import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Screen} from '@/components/Screen';
import {SectionBand} from '@/components/SectionBand';
import {TwoPaneContent} from '@/components/TwoPaneContent';
import {CorrectionSection} from '@/components/corrections/CorrectionSection';
import {ReviewsSection} from '@/components/reviews/ReviewsSection';
import {useExperiencedCounts} from '@/hooks/useExperiencedCounts';
import {useLayout} from '@/hooks/useLayout';

import {PhotoSheet} from './components/PhotoSheet';
import {PlaceActions} from './components/PlaceActions';
import {PlaceHeader} from './components/PlaceHeader';
import {AccessibilitySection} from './sections/AccessibilitySection';
import {NeedsSection} from './sections/NeedsSection';
import {OverviewSection} from './sections/OverviewSection';

const NAME_HIDDEN_OFFSET = 64;

interface PlacePageProps {
  place: PlaceDetail;
  distanceMeters?: number;
  /** Says that `place` came from the cache. */
  banner: ReactNode;
}

export function PlacePage({place, distanceMeters, banner}: PlacePageProps) {
  const {isWide, isCramped} = useLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  // Not in the overview, which remounts when a rotation changes the number of panes.
  const [photoSheet, setPhotoSheet] = useState({isOpen: false, index: 0});
  const openPhoto = (index: number) => setPhotoSheet({isOpen: true, index});
  // Nothing on the page of a closed place may invite a visit.
  const isClosed = place.status === 'closed';
  // With large text, a fixed bar would cover a third of the screen.
  const hasBottomBar = !isWide && !isCramped;
  const experiencedCounts = useExperiencedCounts({targetType: 'place', targetId: place.id});

  const overview = (
    <View className="gap-4 px-5 pb-4">
      {banner}
      <OverviewSection
        place={place}
        distanceMeters={distanceMeters}
        hasActions={!hasBottomBar && !isClosed}
        onPhotoPress={openPhoto}
      />
    </View>
  );

  return (
    <Screen
      header={<PlaceHeader place={place} isNameVisible={isScrolled && !isWide && !isCramped} />}
      footer={hasBottomBar && !isClosed && <PlaceActions place={place} />}>
      <TwoPaneContent
        overview={overview}
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }>
        {!isClosed && (
          <>
            <NeedsSection place={place} experiencedCounts={experiencedCounts} />
            <SectionBand />
          </>
        )}
        <AccessibilitySection place={place} experiencedCounts={experiencedCounts} />
        <SectionBand />
        {place.status === 'listed' && (
          <>
            <CorrectionSection placeId={place.id} placeName={place.name} />
            <SectionBand />
          </>
        )}
        <ReviewsSection
          targetType="place"
          targetId={place.id}
          targetName={place.name}
          isReadOnly={isClosed}
        />
      </TwoPaneContent>
      <PhotoSheet
        {...photoSheet}
        photos={place.photos}
        onIndexChange={openPhoto}
        onClose={() => setPhotoSheet({...photoSheet, isOpen: false})}
      />
    </Screen>
  );
}
