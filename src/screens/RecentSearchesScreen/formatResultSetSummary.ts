import type {PlacePage} from '@/api/generated';
import {formatCount} from '@/utils/format';

/** "37 places around Bristol". A stored search has only coordinates, so its nearest place names the city. */
export function formatResultSetSummary(pages: PlacePage[]): string {
  const places = pages.flatMap(page => page.items);
  const cityName = [...places]
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(place => place.city ?? place.nearCity)
    .find(Boolean);
  const placeCount = formatCount(places.length, 'place');
  return cityName ? `${placeCount} around ${cityName}` : placeCount;
}
