"""Response bodies of the article routes."""

from datetime import datetime
from enum import StrEnum

from pydantic import ConfigDict, Field

from waywell.schemas import Id, Schema


class BlockKind(StrEnum):
    HEADING = "heading"
    SUBHEADING = "subheading"
    PARAGRAPH = "paragraph"
    CODE = "code"
    RULE = "rule"


class ArticleSpan(Schema):
    # The spaces between words are at the edges of spans.
    model_config = ConfigDict(str_strip_whitespace=False)

    text: str
    is_bold: bool
    is_italic: bool
    is_code: bool
    url: str | None = Field(description="A link's target: always http, https or mailto.")


class ArticleBlock(Schema):
    kind: BlockKind
    spans: list[ArticleSpan]
    list_depth: int = Field(description="0 outside a list.")
    list_marker: str | None = Field(description="Set on the first block of a list item.")
    is_quoted: bool


class ArticleSummary(Schema):
    id: Id
    title: str
    excerpt: str
    image_url: str | None
    thumbnail_url: str | None
    published_at: datetime


class ArticleDetail(ArticleSummary):
    body: str = Field(description="Markdown.")
    blocks: list[ArticleBlock] = Field(description="`body`, parsed.")
    image_description: str | None
    web_url: str = Field(description="The public page, for sharing.")


class ArticlePage(Schema):
    items: list[ArticleSummary]
    next_cursor: str | None
