import {useNavigation} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';

import {Notice} from '@/components/Notice';
import {OfflineNotice} from '@/components/OfflineNotice';
import {useIsOnline} from '@/hooks/useIsOnline';
import {OFFLINE_MESSAGE} from '@/offline/useRequireOnline';

import {SearchNotices} from '../SearchNotices';
import {NO_MATCH_MESSAGE, SEARCH_FAILED_MESSAGE} from '../resultsText';
import type {PlaceSearchState} from '../usePlaceSearch';

/** What the list would say about the results. It is laid out above the map, so it covers no pin. */
export function MapNotices({search}: {search: PlaceSearchState}) {
  const {query, widenRadius} = search;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isEmpty = !query.isPlaceholderData && query.data?.pages[0]?.items.length === 0;

  return (
    <View className="max-h-[50%]">
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <SearchNotices search={search} noticeClassName="mx-5 my-2" />
        {query.isLoadingError && isOnline && (
          <Notice
            tone="negative"
            isAnnounced={false}
            message={SEARCH_FAILED_MESSAGE}
            action={{label: 'Try again', onPress: () => query.refetch()}}
            className="mx-5 my-2"
          />
        )}
        {query.isLoadingError && !isOnline && (
          <OfflineNotice
            message={OFFLINE_MESSAGE}
            action={{
              label: 'Recent searches',
              onPress: () => navigation.navigate('RecentSearches'),
            }}
            className="mx-5 my-2"
          />
        )}
        {isEmpty && (
          <Notice
            message={NO_MATCH_MESSAGE}
            action={widenRadius && {label: 'Widen radius', onPress: widenRadius}}
            className="mx-5 my-2"
          />
        )}
      </ScrollView>
    </View>
  );
}
