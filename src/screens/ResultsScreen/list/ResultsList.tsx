import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import {useCallback, useEffect, useRef} from 'react';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {PagedList} from '@/components/PagedList';

import {SEARCH_FAILED_MESSAGE} from '../resultsText';
import {NoResults} from './NoResults';
import {RecentSearchesButton} from './RecentSearchesButton';
import {ResultCard} from './ResultCard';
import {ResultsSummary, type ResultsSummaryProps} from './ResultsSummary';

interface ResultsListProps extends ResultsSummaryProps {
  onOpenPlace: (place: PlaceSummary) => void;
}

export function ResultsList({onOpenPlace, ...summaryProps}: ResultsListProps) {
  const {search, onChangeLocation} = summaryProps;
  const listRef = useRef<FlashListRef<PlaceSummary>>(null);
  const {query, request} = search;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [request]);

  const renderItem = useCallback<ListRenderItem<PlaceSummary>>(
    ({item}) => <ResultCard place={item} onOpen={onOpenPlace} />,
    [onOpenPlace],
  );

  return (
    // The previous results are dimmed until the new search answers.
    <View className="flex-1" style={{opacity: query.isPlaceholderData ? 0.6 : 1}}>
      <PagedList
        ref={listRef}
        query={query}
        renderItem={renderItem}
        // Until there is an origin, pulling to refresh would have nothing to search around.
        scrollEnabled={search.center !== null}
        errorAction={<RecentSearchesButton />}
        errorTitle={SEARCH_FAILED_MESSAGE}
        ListHeaderComponent={<ResultsSummary {...summaryProps} />}
        emptyState={<NoResults search={search} onChangeLocation={onChangeLocation} />}
      />
    </View>
  );
}
