import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createArticleListQuery} from '@/api/articleQueries';
import {EmptyState} from '@/components/EmptyState';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {ArticleCard} from '@/components/articles/ArticleCard';
import {useLayout} from '@/hooks/useLayout';

import {NewsSkeleton} from './NewsSkeleton';

export function NewsScreen() {
  const navigation = useNavigation();
  const query = useInfiniteQuery(createArticleListQuery(useApiClient()));
  const {isWide} = useLayout();
  return (
    <Screen title="News" width="page">
      <PagedList
        query={query}
        width="page"
        numColumns={isWide ? 2 : 1}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          query.data && <OfflineBanner fetchedAt={query.dataUpdatedAt} className="mx-5 mb-2" />
        }
        renderItem={({item}) => (
          <ArticleCard article={item} isExpanded className="px-5 pb-6 pt-2" />
        )}
        skeleton={<NewsSkeleton isWide={isWide} />}
        errorTitle="The news didn’t load"
        emptyState={
          <EmptyState
            illustration="newspaper"
            title="No news yet"
            message="Guides and stories about getting out and about will appear here."
            action={{
              label: 'See events',
              onPress: () => navigation.navigate('Tabs', {screen: 'Events'}),
            }}
          />
        }
      />
    </Screen>
  );
}
