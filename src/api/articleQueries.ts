import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {ApiClient} from './apiClient';
import {getArticle, listArticles} from './generated';
import {CURSOR_PAGING} from './paging';

export function createArticleListQuery(client: ApiClient, limit?: number) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: ['articles', 'list', {limit}],
    queryFn: async ({pageParam, signal}) =>
      (await listArticles({client, query: {limit, cursor: pageParam}, signal})).data,
  });
}

export function createArticleDetailQuery(client: ApiClient, articleId: string) {
  return queryOptions({
    queryKey: ['articles', 'detail', articleId],
    queryFn: async ({signal}) =>
      (await getArticle({client, path: {article_id: articleId}, signal})).data,
  });
}
