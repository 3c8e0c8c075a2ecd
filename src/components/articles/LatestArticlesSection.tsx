import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {ScrollView, View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {createArticleListQuery} from '@/api/articleQueries';
import {useLayout} from '@/hooks/useLayout';

import {ListSkeleton} from '../ListSkeleton';
import {SectionErrorNotice} from '../SectionErrorNotice';
import {SectionHeader} from '../SectionHeader';
import {ArticleCard} from './ArticleCard';

const ARTICLE_COUNT = 3;

/** Home's section. It applies the screen gutter itself, and is absent while there is no news. */
export function LatestArticlesSection() {
  const navigation = useNavigation();
  const {isWide, isCramped} = useLayout();
  const query = useInfiniteQuery(createArticleListQuery(useApiClient(), ARTICLE_COUNT));
  const articles = query.data?.pages[0]?.items;

  function renderContent() {
    if (!articles) {
      return query.isError ? (
        <SectionErrorNotice message="The news didn’t load." onRetry={query.refetch} />
      ) : (
        <ListSkeleton label="Loading news" rowCount={1} />
      );
    }
    const renderCards = (className?: string) =>
      articles.map(article => (
        <ArticleCard key={article.id} article={article} className={className} />
      ));
    if (isCramped) {
      return <View className="gap-6 px-5">{renderCards()}</View>;
    }
    if (isWide) {
      return <View className="flex-row px-3">{renderCards('w-1/3 px-2')}</View>;
    }
    return (
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-3 px-5">{renderCards('w-[260px]')}</View>
      </ScrollView>
    );
  }

  if (articles?.length === 0) {
    return null;
  }
  return (
    <View className="gap-2">
      <View className="px-5">
        <SectionHeader
          title="Latest news"
          action={{
            label: 'See all',
            accessibleLabel: 'See all news',
            onPress: () => navigation.navigate('Tabs', {screen: 'News'}),
          }}
        />
      </View>
      {renderContent()}
    </View>
  );
}
