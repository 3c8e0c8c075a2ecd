import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {useOpenPlaceSuggestion} from '@/components/corrections/useOpenPlaceSuggestion';

import {NO_MATCH_MESSAGE} from '../resultsText';
import type {PlaceSearchState} from '../usePlaceSearch';

interface NoResultsProps {
  search: PlaceSearchState;
  onChangeLocation: () => void;
}

export function NoResults({search, onChangeLocation}: NoResultsProps) {
  const openPlaceSuggestion = useOpenPlaceSuggestion();
  const {filters, widenRadius} = search;
  const hasStrictFilters = filters.certifiedOnly || filters.matchAll;
  const extent = search.area?.radiusKm ? 'in this area' : `within ${search.radiusKm} km`;

  return (
    <EmptyState
      illustration="magnifier"
      title={NO_MATCH_MESSAGE}
      message={`We found nothing ${extent}. ${widenRadius ? 'Try looking further away.' : 'Try other words or another city.'}`}
      action={
        widenRadius
          ? {label: 'Widen radius', onPress: widenRadius}
          : {label: 'Choose another city', onPress: onChangeLocation}
      }>
      {hasStrictFilters && (
        <Button
          label={filters.certifiedOnly ? 'Include uncertified places' : 'Include partial matches'}
          variant="secondary"
          onPress={() =>
            search.setFilters({
              ...filters,
              ...(filters.certifiedOnly ? {certifiedOnly: false} : {matchAll: false}),
            })
          }
        />
      )}
      <Button
        label="Suggest a missing place"
        variant="text"
        onPress={() => openPlaceSuggestion(search.queryText)}
      />
    </EmptyState>
  );
}
