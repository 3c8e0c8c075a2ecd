import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLayout} from '@/hooks/useLayout';
import {shadows} from '@/theme/tokens';

import {SearchNotices} from '../SearchNotices';
import {NO_MATCH_MESSAGE, SEARCH_FAILED_MESSAGE} from '../resultsText';
import {PAGE_SIZE, type PlaceSearchState} from '../usePlaceSearch';

interface MapStatusProps {
  search: PlaceSearchState;
  /** Defined once the user has moved the map. */
  onSearchArea?: () => void;
}

export function MapStatus({search, onSearchArea}: MapStatusProps) {
  const {query, widenRadius} = search;
  const isOnline = useIsOnline();
  // A wide layout has the list beside the map, and the list explains the results.
  const isListHidden = !useLayout().isWide;
  const isSearching = query.isLoading || query.isPlaceholderData;
  const firstPage = isSearching ? undefined : query.data?.pages[0];

  return (
    <View className="absolute inset-x-4 top-0" style={{pointerEvents: 'box-none'}}>
      {(isSearching || Boolean(firstPage?.nextCursor)) && (
        <View className="mt-3 self-center rounded-2xl bg-inverse px-3.5 py-1.5">
          <Text variant="smallLabel" color="onInverse" className="text-center">
            {isSearching ? 'Searching…' : `Showing the best ${PAGE_SIZE} places`}
          </Text>
        </View>
      )}
      {onSearchArea && !isSearching && (
        <View
          className="mt-3 self-center rounded-full border border-divider bg-raised px-2"
          style={{boxShadow: shadows.floating}}>
          <Button
            label="Search this area"
            icon="refresh"
            variant="text"
            size="compact"
            onPress={onSearchArea}
          />
        </View>
      )}
      {isListHidden && <SearchNotices search={search} />}
      {isListHidden && query.isLoadingError && (
        <Notice
          tone="negative"
          isAnnounced={false}
          message={isOnline ? SEARCH_FAILED_MESSAGE : 'You are offline'}
          action={{label: 'Try again', onPress: () => query.refetch()}}
          className="mt-3"
        />
      )}
      {isListHidden && firstPage?.items.length === 0 && (
        <Notice
          message={NO_MATCH_MESSAGE}
          action={widenRadius && {label: 'Widen radius', onPress: widenRadius}}
          className="mt-3"
        />
      )}
    </View>
  );
}
