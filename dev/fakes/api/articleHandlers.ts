import type {
  ArticleBlock,
  ArticleDetail,
  ArticleSpan,
  GetArticleData,
  GetArticleResponse,
  ListArticlesData,
  ListArticlesResponse,
} from '@/api/generated';

import {FakeApiError, type FakeHandler, defineHandler} from './createFakeApi';

export function createArticleBlock(
  kind: ArticleBlock['kind'],
  ...spans: Partial<ArticleSpan>[]
): ArticleBlock {
  const plainSpan = {text: '', isBold: false, isItalic: false, isCode: false, url: null};
  return {
    kind,
    spans: spans.map(span => ({...plainSpan, ...span})),
    listDepth: 0,
    listMarker: null,
    isQuoted: false,
  };
}

export function createArticleDetail(overrides: Partial<ArticleDetail> = {}): ArticleDetail {
  return {
    id: '1',
    title: 'Travelling by train',
    excerpt: 'Book assistance a day ahead.',
    body: 'Book assistance a day ahead.',
    blocks: [createArticleBlock('paragraph', {text: 'Book assistance a day ahead.'})],
    imageUrl: null,
    imageDescription: null,
    thumbnailUrl: null,
    publishedAt: '2027-01-04T12:00:00Z',
    webUrl: 'https://api.waywell.test/web/articles/1',
    ...overrides,
  };
}

export function createArticleHandlers(articles = [createArticleDetail()]): FakeHandler[] {
  return [
    defineHandler<ListArticlesData, ListArticlesResponse>('GET', '/articles', ({query}) => ({
      items: articles.slice(0, Number(query.limit ?? articles.length)),
      nextCursor: null,
    })),
    defineHandler<GetArticleData, GetArticleResponse>('GET', '/articles/{article_id}', ({path}) => {
      const article = articles.find(({id}) => id === path.article_id);
      if (!article) {
        throw new FakeApiError(404, {
          code: 'not_found',
          message: 'We could not find that article.',
        });
      }
      return article;
    }),
  ];
}
