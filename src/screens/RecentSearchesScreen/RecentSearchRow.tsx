import {useMemo} from 'react';

import {MenuRow} from '@/components/MenuRow';
import {useDevice} from '@/device';
import {formatFetchTime, formatSearchFilters, formatSearchTitle} from '@/offline/offlineText';
import {type ResultSetEntry, findResultSet} from '@/offline/resultSets';

import {formatResultSetSummary} from './formatResultSetSummary';

interface RecentSearchRowProps {
  entry: ResultSetEntry;
  onPress: () => void;
}

export function RecentSearchRow({entry: {search, fetchedAt}, onPress}: RecentSearchRowProps) {
  const {storage} = useDevice();
  const summary = useMemo(
    () => formatResultSetSummary(findResultSet(storage, search)?.pages ?? []),
    [search, storage],
  );
  return (
    <MenuRow
      icon="history"
      label={formatSearchTitle(search)}
      description={`${formatSearchFilters(search)}\n${summary} · ${formatFetchTime(fetchedAt)}`}
      onPress={onPress}
    />
  );
}
