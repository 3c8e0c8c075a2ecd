"""Articles."""

from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base, CreationTime, PrimaryKey


class Article(Base):
    __tablename__ = "article"
    __table_args__ = (Index("ix_article_published_at", "published_at", "id"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    # Markdown.
    body: Mapped[str]
    # Null for a draft; in the future for a scheduled article.
    published_at: Mapped[datetime | None]
    # Incremented by every change, so that a stale edit can be refused.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]
