import {useInfiniteQuery} from '@tanstack/react-query';
import {useAtom} from 'jotai';
import {useMemo, useState} from 'react';

import {useApiClient} from '@/api/apiClient';
import type {Category} from '@/api/generated';
import {type PlaceSearch, createPlaceSearchQuery} from '@/api/placeQueries';
import {RADII_KM, type RadiusKm, filtersAtom} from '@/atoms/filtersAtom';
import type {Coordinates} from '@/device';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';
import {useSearchOrigin} from '@/hooks/useSearchOrigin';

/** The map shows the first page, so the list and the map share one request. */
export const PAGE_SIZE = 100;

/** A circle picked on the map. Without a radius, that of the filters applies. */
export interface SearchArea extends Coordinates {
  radiusKm?: number;
}

export type PlaceSearchState = ReturnType<typeof usePlaceSearch>;

/** The previous results may stay on show during a search only while their claims still hold. */
function hasSameNeeds(first: PlaceSearch, second: PlaceSearch): boolean {
  return (
    first.criteria === second.criteria &&
    first.matchAll === second.matchAll &&
    first.certifiedOnly === second.certifiedOnly
  );
}

export function usePlaceSearch(initialCategory: Category | null) {
  const {origin, isLocating} = useSearchOrigin();
  const [filters, setFilters] = useAtom(filtersAtom);
  const [text, setText] = useState('');
  const [category, setCategory] = useState(initialCategory);
  const [area, setArea] = useState<SearchArea | null>(null);
  const debouncedText = useDebouncedValue(text.trim());
  const queryText = text === '' ? '' : debouncedText;
  const center = area ?? origin;
  const radiusKm = area?.radiusKm ?? filters.radiusKm;

  const request = useMemo<PlaceSearch>(
    () => ({
      lat: center?.lat ?? 0,
      lon: center?.lon ?? 0,
      radius: radiusKm,
      q: queryText || undefined,
      category: category ?? undefined,
      criteria: [...filters.criteriaIds].sort().join(',') || undefined,
      certifiedOnly: filters.certifiedOnly,
      matchAll: filters.matchAll,
      limit: PAGE_SIZE,
    }),
    [category, center, filters, queryText, radiusKm],
  );
  const query = useInfiniteQuery({
    ...createPlaceSearchQuery(useApiClient(), request),
    enabled: center !== null,
    placeholderData: (previousData, previousQuery) =>
      previousQuery && hasSameNeeds(previousQuery.queryKey[2], request) ? previousData : undefined,
  });

  function setRadius(newRadiusKm: RadiusKm) {
    setFilters({...filters, radiusKm: newRadiusKm});
    setArea(area && {lat: area.lat, lon: area.lon});
  }

  const widerRadiusKm = RADII_KM.find(candidate => candidate > radiusKm);

  return {
    query,
    request,
    origin,
    center,
    isLocationMissing: center === null && !isLocating,
    radiusKm,
    setRadius,
    /** Undefined at the largest radius. */
    widenRadius: widerRadiusKm && (() => setRadius(widerRadiusKm)),
    text,
    setText,
    queryText,
    category,
    setCategory,
    area,
    setArea,
    filters,
    setFilters,
  };
}
