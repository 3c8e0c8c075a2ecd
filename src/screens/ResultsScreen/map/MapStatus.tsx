import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';
import {shadows} from '@/theme/tokens';

import {PAGE_SIZE, type PlaceSearchState} from '../usePlaceSearch';

interface MapStatusProps {
  search: PlaceSearchState;
  /** Defined once the user has moved the map. */
  onSearchArea?: () => void;
}

export function MapStatus({search, onSearchArea}: MapStatusProps) {
  const {query} = search;
  const {isCramped} = useLayout();
  const limitMessage = `${isCramped ? 'Best' : 'Showing the best'} ${PAGE_SIZE} places`;
  const isSearching = query.isLoading || query.isPlaceholderData;
  const firstPage = isSearching ? undefined : query.data?.pages[0];

  return (
    <View className="absolute inset-x-4 top-0" style={{pointerEvents: 'box-none'}}>
      {(isSearching || Boolean(firstPage?.nextCursor)) && (
        <View className="pointer-events-none mt-3 self-center rounded-2xl bg-inverse px-3.5 py-1.5">
          <Text variant="smallLabel" color="onInverse" className="text-center">
            {isSearching ? 'Searching…' : limitMessage}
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
