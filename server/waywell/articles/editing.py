"""Writes, schedules and unpublishes articles, for the back office."""

from dataclasses import asdict, dataclass
from datetime import datetime

from sqlalchemy import select

from waywell.articles.models import Article
from waywell.articles.service import NOT_FOUND_MESSAGE
from waywell.database import db, get_current_time
from waywell.errors import ConflictError, InvalidInputError, NotFoundError
from waywell.pagination import PageQuery, fetch_page_by_id

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 20_000


@dataclass(frozen=True)
class ArticleContent:
    title: str
    body: str
    image_id: int | None = None
    image_description: str | None = None


def list_all_articles(query: PageQuery) -> tuple[list[Article], str | None]:
    """Return a page of articles of every status, newest first, and the next cursor."""
    return fetch_page_by_id(select(Article), Article.id, query, descending=True)


def get_article(article_id: int, *, lock: bool = False) -> Article:
    """Return an article of any status."""
    article = db.session.get(
        Article,
        article_id,
        with_for_update={"of": Article} if lock else None,
        populate_existing=lock,
    )
    if article is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return article


def create_article(content: ArticleContent) -> Article:
    """Create a draft."""
    check_content(content)
    article = Article(**asdict(content))
    db.session.add(article)
    db.session.flush()
    return article


def update_article(article_id: int, content: ArticleContent, expected_version: int) -> Article:
    check_content(content)
    article = get_article(article_id, lock=True)
    if article.version != expected_version:
        raise ConflictError(
            "Another moderator changed this article after you opened it.", code="stale_version"
        )
    for name, value in asdict(content).items():
        setattr(article, name, value)
    article.version += 1
    db.session.flush()
    db.session.expire(article, ["image"])
    return article


def publish_article(article_id: int, published_at: datetime | None = None) -> Article:
    """Publish now, or schedule for the aware `published_at`."""
    article = get_article(article_id, lock=True)
    article.published_at = published_at or get_current_time()
    db.session.flush()
    return article


def unpublish_article(article_id: int) -> Article:
    """Turn a published or scheduled article back into a draft."""
    article = get_article(article_id, lock=True)
    article.published_at = None
    db.session.flush()
    return article


def check_content(content: ArticleContent) -> None:
    if not 0 < len(content.title.strip()) <= MAX_TITLE_LENGTH:
        message = f"Enter a title of up to {MAX_TITLE_LENGTH} characters."
        raise InvalidInputError.for_field("title", message)
    if not 0 < len(content.body.strip()) <= MAX_BODY_LENGTH:
        message = f"Write the article in up to {MAX_BODY_LENGTH:,} characters."
        raise InvalidInputError.for_field("body", message)
    if content.image_id is not None and not content.image_description:
        message = "Describe the picture for people who cannot see it."
        raise InvalidInputError.for_field("image_description", message)
