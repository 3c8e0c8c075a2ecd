import {useEffect, useRef} from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {PlaceCard} from '@/components/places/PlaceCard';
import {shadows} from '@/theme/tokens';

const MAXIMUM_CARD_WIDTH = 400;
const CARD_GAP = 10;
const SIDE_MARGIN = 16;
/** How much of the next card shows, as a hint that the row scrolls. */
const PEEK_WIDTH = 16;

interface PreviewCarouselProps {
  places: PlaceSummary[];
  selectedIndex: number;
  /** False when distances are from the centre of an area, which a card cannot explain. */
  hasDistances: boolean;
  mapSize: {width: number; height: number};
  onSwipeToPlace: (place: PlaceSummary) => void;
  onOpenPlace: (place: PlaceSummary) => void;
}

export function PreviewCarousel({
  places,
  selectedIndex,
  hasDistances,
  mapSize,
  onSwipeToPlace,
  onOpenPlace,
}: PreviewCarouselProps) {
  const listRef = useRef<FlatList<PlaceSummary>>(null);
  const swipedIndexRef = useRef<number | null>(null);
  const stride = Math.min(MAXIMUM_CARD_WIDTH, mapSize.width - SIDE_MARGIN - PEEK_WIDTH);

  useEffect(() => {
    // Scrolling to a card that the user is already swiping to would interrupt the swipe.
    if (swipedIndexRef.current !== selectedIndex) {
      listRef.current?.scrollToOffset({offset: selectedIndex * stride, animated: false});
    }
    swipedIndexRef.current = null;
  }, [selectedIndex, stride]);

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    // A rotation moves the offset before `mapSize` follows, and is not a swipe.
    if (Math.abs(nativeEvent.layoutMeasurement.width - mapSize.width) > 1) {
      return;
    }
    const index = Math.round(nativeEvent.contentOffset.x / stride);
    const place = places[index];
    if (place && index !== selectedIndex) {
      swipedIndexRef.current = index;
      onSwipeToPlace(place);
    }
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={places}
      keyExtractor={place => place.id}
      getItemLayout={(_, index) => ({index, length: stride, offset: index * stride})}
      initialScrollIndex={selectedIndex}
      initialNumToRender={2}
      windowSize={3}
      snapToInterval={stride}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      contentContainerStyle={{
        paddingLeft: SIDE_MARGIN,
        paddingRight: mapSize.width - stride - SIDE_MARGIN,
      }}
      renderItem={({item}) => (
        <View className="justify-end py-3" style={{width: stride, paddingRight: CARD_GAP}}>
          <View
            className="rounded-xl border border-divider bg-raised"
            style={{boxShadow: shadows.floating}}>
            <ScrollView
              bounces={false}
              nestedScrollEnabled
              persistentScrollbar
              style={{maxHeight: mapSize.height / 2}}>
              <PlaceCard
                place={hasDistances ? item : {...item, distanceMeters: undefined}}
                isCompact
                onPress={() => onOpenPlace(item)}
              />
            </ScrollView>
          </View>
        </View>
      )}
    />
  );
}
