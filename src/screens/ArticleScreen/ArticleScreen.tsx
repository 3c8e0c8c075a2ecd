import {useQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createArticleDetailQuery} from '@/api/articleQueries';
import {DetailPlaceholder, isNotFoundError} from '@/components/DetailPlaceholder';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {ShareButton} from '@/components/ShareButton';
import type {RootScreenProps} from '@/navigation/routes';

import {ArticleContent} from './ArticleContent';

export function ArticleScreen({route}: RootScreenProps<'Article'>) {
  const query = useQuery(createArticleDetailQuery(useApiClient(), route.params.articleId));
  const article = isNotFoundError(query.error) ? undefined : query.data;
  return (
    <Screen actions={article && <ShareButton title={article.title} webUrl={article.webUrl} />}>
      <ScrollContent>
        {article ? (
          <ArticleContent article={article} />
        ) : (
          <DetailPlaceholder query={query} noun="article" />
        )}
      </ScrollContent>
    </Screen>
  );
}
