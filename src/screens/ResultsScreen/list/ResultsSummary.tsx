import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ScreenTitle} from '@/components/ScreenTitle';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';

import {SearchNotices} from '../SearchNotices';
import {formatResultCount, formatResultsOrder, formatResultsTitle} from '../resultsText';
import type {PlaceSearchState} from '../usePlaceSearch';

export interface ResultsSummaryProps {
  search: PlaceSearchState;
  /** False when the screen opens with the search field focused. */
  shouldFocusTitle: boolean;
  /** False under the map, which displays and announces the same notices. */
  hasNotices: boolean;
  onChangeLocation: () => void;
}

export function ResultsSummary({
  search,
  shouldFocusTitle,
  hasNotices,
  onChangeLocation,
}: ResultsSummaryProps) {
  const {isCramped} = useLayout();
  const Title = shouldFocusTitle ? ScreenTitle : Text;
  const resultCount = formatResultCount(search);
  const isEmpty = search.query.data?.pages[0]?.items.length === 0;
  return (
    <View className="px-5 pt-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Title variant="heading" className="shrink">
          {formatResultsTitle(search)}
        </Title>
        <Button
          label={isCramped ? 'Change location' : 'Change'}
          accessibleLabel="Change location"
          variant="text"
          size="compact"
          className="-mx-2"
          onPress={onChangeLocation}
        />
      </View>
      {resultCount === null && !search.query.isError && (
        <Text variant="small" className="-mt-1.5">
          Searching…
        </Text>
      )}
      {resultCount !== null && !isEmpty && (
        <Text
          variant="small"
          className="-mt-1.5">{`${resultCount} · ${formatResultsOrder(search)}`}</Text>
      )}
      {search.area && !isEmpty && (
        <Text variant="small">Distances are from the centre of the area.</Text>
      )}
      {hasNotices && <SearchNotices search={search} noticeClassName="mt-3" />}
    </View>
  );
}
