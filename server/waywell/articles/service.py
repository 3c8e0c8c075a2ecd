"""Reads published articles. Drafts and scheduled articles are never served."""

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, select, tuple_

from waywell.articles.blocks import parse_blocks
from waywell.articles.models import Article
from waywell.articles.schemas import ArticleDetail, ArticlePage, ArticleSummary
from waywell.database import db, get_current_time
from waywell.errors import NotFoundError
from waywell.pagination import CursorId, PageQuery, decode_cursor, split_page

NOT_FOUND_MESSAGE = "We could not find that article."
PUBLICATION_CURSOR = TypeAdapter(tuple[AwareDatetime, CursorId])


def select_published_articles() -> Select[Article]:
    return select(Article).where(Article.published_at <= get_current_time())


def list_articles(query: PageQuery) -> ArticlePage:
    """List published articles, newest first."""
    statement = select_published_articles().order_by(Article.published_at.desc(), Article.id.desc())
    if query.cursor:
        sort_key = decode_cursor(query.cursor, PUBLICATION_CURSOR)
        statement = statement.where(tuple_(Article.published_at, Article.id) < sort_key)
    rows = db.session.scalars(statement.limit(query.limit + 1)).all()
    articles, next_cursor = split_page(rows, query.limit, lambda row: (row.published_at, row.id))
    return ArticlePage(
        items=[ArticleSummary.model_validate(article) for article in articles],
        next_cursor=next_cursor,
    )


def get_article_detail(article_id: int) -> ArticleDetail:
    article = db.session.scalar(select_published_articles().where(Article.id == article_id))
    if article is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return ArticleDetail(
        **dict(ArticleSummary.model_validate(article)),
        body=article.body,
        blocks=parse_blocks(article.body),
        image_description=article.image_description,
        web_url=article.web_url,
    )
