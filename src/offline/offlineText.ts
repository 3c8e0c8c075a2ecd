import dayjs from 'dayjs';

import type {PlaceSearch} from '@/api/placeQueries';
import {CATEGORIES} from '@/utils/categories';
import {formatCount} from '@/utils/format';

export function formatFetchTime(fetchedAt: number): string {
  const time = dayjs(fetchedAt);
  return time.format(time.isSame(dayjs(), 'day') ? 'HH:mm' : 'D MMM YYYY, HH:mm');
}

export function formatSearchTitle({q, category}: PlaceSearch): string {
  const parts = [q && `“${q}”`, category && CATEGORIES[category].label];
  return parts.filter(Boolean).join(' in ') || 'All places';
}

export function formatSearchFilters({radius, criteria, certifiedOnly}: PlaceSearch): string {
  const parts = [
    radius && `Within ${Number(radius.toFixed(1))} km`,
    criteria && formatCount(criteria.split(',').length, 'need'),
    certifiedOnly && 'certified only',
  ];
  return parts.filter(Boolean).join(' · ');
}
