import {EmptyState} from '@/components/EmptyState';
import {ScrollContent} from '@/components/ScrollContent';
import {useDevice} from '@/device';

import {ResultsMap, type ResultsMapProps} from './ResultsMap';

interface MapPaneProps extends ResultsMapProps {
  /** Undefined when the list is already on show. */
  onShowList?: () => void;
}

export function MapPane({onShowList, ...mapProps}: MapPaneProps) {
  if (useDevice().config.isMapAvailable) {
    return <ResultsMap {...mapProps} />;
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
