import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLayout} from '@/hooks/useLayout';
import {shadows} from '@/theme/tokens';

import {PAGE_SIZE, type PlaceSearchState} from '../usePlaceSearch';

interface MapStatusProps {
  search: PlaceSearchState;
  hasCard: boolean;
  /** Defined once the user has moved the map. */
  onSearchArea?: () => void;
}

export function MapStatus({search, hasCard, onSearchArea}: MapStatusProps) {
  const {query} = search;
  const {isCramped} = useLayout();
  const isOnline = useIsOnline();
  const isSearching = query.isLoading || query.isPlaceholderData;

  function getStatusMessage(): string | null {
    if (isSearching) {
      return 'Searching…';
    }
    // With large text, a card takes the room of the offline banner.
    if (isCramped && hasCard && (!isOnline || query.isRefetchError)) {
      return 'Saved data';
    }
    const hasMorePlaces = Boolean(query.data?.pages[0]?.nextCursor);
    return hasMorePlaces ? `${isCramped ? 'Best' : 'Showing the best'} ${PAGE_SIZE} places` : null;
  }

  const statusMessage = getStatusMessage();
  return (
    <View className="absolute inset-x-4 top-0" style={{pointerEvents: 'box-none'}}>
      {statusMessage && (
        <View className="pointer-events-none mt-3 self-center rounded-2xl bg-inverse px-3.5 py-1.5">
          <Text variant="smallLabel" color="onInverse" className="text-center">
            {statusMessage}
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
    </View>
  );
}
