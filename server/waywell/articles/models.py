"""Articles."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waywell.articles.markdown import build_excerpt
from waywell.config import get_settings
from waywell.database import Base, CreationTime, PrimaryKey, get_current_time
from waywell.media.models import Media


class ArticleStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"


class Article(Base):
    __tablename__ = "article"
    __table_args__ = (Index("ix_article_published_at", "published_at", "id"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    # Markdown.
    body: Mapped[str]
    image_id: Mapped[int | None] = mapped_column(ForeignKey("media.id"), index=True)
    # The text alternative that screen readers announce.
    image_description: Mapped[str | None]
    # Null for a draft; in the future for a scheduled article.
    published_at: Mapped[datetime | None]
    # Incremented by every change of content, so that a stale edit can be refused.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]

    image: Mapped[Media | None] = relationship(lazy="joined")

    @property
    def status(self) -> ArticleStatus:
        if self.published_at is None:
            return ArticleStatus.DRAFT
        is_due = self.published_at <= get_current_time()
        return ArticleStatus.PUBLISHED if is_due else ArticleStatus.SCHEDULED

    @property
    def excerpt(self) -> str:
        return build_excerpt(self.body)

    @property
    def image_url(self) -> str | None:
        return self.image.url if self.image else None

    @property
    def thumbnail_url(self) -> str | None:
        return self.image.thumbnail_url if self.image else None

    @property
    def web_url(self) -> str:
        return f"{get_settings().public_url}/web/articles/{self.id}"
