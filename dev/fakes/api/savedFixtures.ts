import type {PlaceDetail, SavedItemDetail} from '@/api/generated';

import {createPlaceDetail} from './placeDetailHandlers';

export function createSavedPlace(overrides: Partial<PlaceDetail> = {}): SavedItemDetail {
  const place = createPlaceDetail(overrides);
  return {
    id: place.id,
    targetType: 'place',
    targetId: place.id,
    savedAt: '2020-01-04T10:00:00Z',
    place,
    event: null,
  };
}
