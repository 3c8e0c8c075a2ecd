import {useQuery} from '@tanstack/react-query';
import clsx from 'clsx';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {createCitySearchQuery} from '@/api/cityQueries';
import type {CitySummary} from '@/api/generated';
import {Notice} from '@/components/Notice';
import {OfflineBanner} from '@/components/OfflineBanner';
import {CityRow} from '@/components/cities/CityRow';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useOriginActions} from '@/hooks/useSearchOrigin';

import {SEARCH_FAILED_MESSAGE} from './resultsText';
import type {PlaceSearchState} from './usePlaceSearch';

interface SearchNoticesProps {
  search: PlaceSearchState;
  /** The margins of each notice. */
  noticeClassName: string;
}

/** What the user should know about the results on show, above the list or the map. */
export function SearchNotices({search, noticeClassName}: SearchNoticesProps) {
  const {query, queryText} = search;
  const isOnline = useIsOnline();
  const {chooseCity} = useOriginActions();
  const {data: cities} = useQuery(
    createCitySearchQuery(useApiClient(), {q: queryText, exact: true, limit: 1}),
  );
  const namedCity = cities?.[0];
  const correctedQuery = query.isPlaceholderData ? null : query.data?.pages[0]?.correctedQuery;

  function searchInCity(city: CitySummary) {
    chooseCity(city);
    search.setArea(null);
    search.setText('');
  }

  return (
    <>
      {query.isRefetchError && isOnline && (
        <Notice
          tone="negative"
          message={SEARCH_FAILED_MESSAGE}
          action={{label: 'Try again', onPress: () => query.refetch()}}
          className={noticeClassName}
        />
      )}
      {query.data && !query.isPlaceholderData && (
        <OfflineBanner
          fetchedAt={query.dataUpdatedAt}
          isStale={query.isRefetchError}
          className={noticeClassName}
        />
      )}
      {correctedQuery && (
        <Notice
          icon="spellcheck"
          message={`Nothing matched “${queryText}”. Showing results for “${correctedQuery}”.`}
          isAnnounced
          className={noticeClassName}
        />
      )}
      {namedCity && (
        <View className={clsx('rounded-xl border border-divider bg-raised px-3', noticeClassName)}>
          <CityRow
            city={namedCity}
            title={`Places in ${namedCity.name}`}
            hasChevron
            onPress={() => searchInCity(namedCity)}
          />
        </View>
      )}
    </>
  );
}
