"""Renders an article's Markdown as safe HTML or as a plain excerpt."""

import re
import textwrap
from collections.abc import Sequence
from itertools import pairwise

from markdown_it import MarkdownIt
from markdown_it.renderer import RendererHTML
from markdown_it.token import Token
from markdown_it.utils import EnvType, OptionsDict
from markupsafe import Markup, escape

ALLOWED_LINK = re.compile(r"(https?://|mailto:)", re.IGNORECASE)
EXCERPT_LENGTH = 160
# A list parses only this much of each body, so that its speed does not depend on their length.
EXCERPT_SOURCE_LENGTH = 1000


class ArticleRenderer(RendererHTML):
    def image(self, tokens: Sequence[Token], idx: int, options: OptionsDict, env: EnvType) -> str:
        """Render only the alt text: a remote image would disclose the reader to its host."""
        return str(escape(tokens[idx].content))


class ArticleParser(MarkdownIt):
    def validateLink(self, url: str) -> bool:  # noqa: N802
        return ALLOWED_LINK.match(url) is not None


parser = ArticleParser("commonmark", {"html": False}, renderer_cls=ArticleRenderer)


def render_markdown(source: str) -> Markup:
    """Escape raw HTML, and leave a link as text unless it is http, https or mailto."""
    tokens = parser.parse(source)
    for token in tokens:
        # The article's title is the page's only level-1 heading.
        if token.tag == "h1":
            token.tag = "h2"
    return Markup(parser.renderer.render(tokens, parser.options, {}))


def build_excerpt(source: str) -> str:
    """Return the first paragraph as plain text of at most `EXCERPT_LENGTH` characters."""
    for token, inline_token in pairwise(parser.parse(source[:EXCERPT_SOURCE_LENGTH])):
        if token.type == "paragraph_open":
            text = "".join(
                " " if child.type in ("softbreak", "hardbreak") else child.content
                for child in inline_token.children or []
            )
            if len(text) <= EXCERPT_LENGTH:
                return text
            return textwrap.wrap(text, EXCERPT_LENGTH - 1)[0] + "…"
    return ""
