import {EmptyState} from '@/components/EmptyState';
import {ScrollContent} from '@/components/ScrollContent';
import {useDevice} from '@/device';
import {useLayout} from '@/hooks/useLayout';

import {MapNotices} from './MapNotices';
import {ResultsMap, type ResultsMapProps} from './ResultsMap';

interface MapPaneProps extends ResultsMapProps {
  /** Undefined when the list is already on show. */
  onShowList?: () => void;
}

export function MapPane({onShowList, ...mapProps}: MapPaneProps) {
  const {search, selectedPlaceId} = mapProps;
  const {isWide, isCramped} = useLayout();
  const hasCard = search.query.data?.pages[0]?.items.some(place => place.id === selectedPlaceId);
  // A wide layout has the notices in its list. With large text, they and a card would fill the map.
  const hasNotices = !isWide && !(isCramped && hasCard);

  if (useDevice().config.isMapAvailable) {
    return (
      <>
        {hasNotices && <MapNotices search={search} />}
        <ResultsMap {...mapProps} />
      </>
    );
  }
  return (
    <ScrollContent className="justify-center">
      <EmptyState
        illustration="map"
        title="The map is unavailable"
        message="This version of Waywell has no map. The list shows the same places, and each one has directions."
        action={onShowList && {label: 'Back to the list', onPress: onShowList}}
      />
    </ScrollContent>
  );
}
