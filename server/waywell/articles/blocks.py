"""Flattens an article's Markdown into blocks of styled text, which the app draws natively."""

from collections import Counter
from collections.abc import Iterator
from itertools import count

from markdown_it.token import Token

from waywell.articles.markdown import parser
from waywell.articles.schemas import ArticleBlock, ArticleSpan, BlockKind

KINDS_BY_TAG = {
    "h1": BlockKind.HEADING,
    "h2": BlockKind.HEADING,
    **dict.fromkeys(("h3", "h4", "h5", "h6"), BlockKind.SUBHEADING),
    "p": BlockKind.PARAGRAPH,
    "code": BlockKind.CODE,
    "hr": BlockKind.RULE,
}
BREAK_TEXTS = {"softbreak": " ", "hardbreak": "\n"}


def parse_blocks(source: str) -> list[ArticleBlock]:
    blocks: list[ArticleBlock] = []
    depth_by_tag = Counter[str]()
    # The item numbers of each open list; `None` for a bullet list.
    list_numbers: list[Iterator[int] | None] = []
    list_marker = None
    for token in parser.parse(source):
        depth_by_tag[token.tag] += token.nesting
        if token.type == "ordered_list_open":
            list_numbers.append(count(int(token.attrs.get("start", 1))))
        elif token.type == "bullet_list_open":
            list_numbers.append(None)
        elif token.type in ("ordered_list_close", "bullet_list_close"):
            list_numbers.pop()
        elif token.type == "list_item_open":
            list_marker = f"{next(list_numbers[-1])}." if list_numbers[-1] else "•"
        elif token.type == "list_item_close":
            list_marker = None
        elif token.type == "inline":
            blocks[-1].spans = list(iterate_spans(token.children or []))
        elif token.tag in KINDS_BY_TAG and token.nesting >= 0:
            block = ArticleBlock(
                kind=KINDS_BY_TAG[token.tag],
                spans=list(iterate_spans([token])),
                list_depth=len(list_numbers),
                list_marker=list_marker,
                is_quoted=depth_by_tag["blockquote"] > 0,
            )
            blocks.append(block)
            list_marker = None
    return blocks


def iterate_spans(tokens: list[Token]) -> Iterator[ArticleSpan]:
    depth_by_tag = Counter[str]()
    url = None
    for token in tokens:
        depth_by_tag[token.tag] += token.nesting
        if token.tag == "a":
            url = str(token.attrs["href"]) if token.type == "link_open" else None
        elif text := BREAK_TEXTS.get(token.type, token.content.rstrip("\n")):
            yield ArticleSpan(
                text=text,
                is_bold=depth_by_tag["strong"] > 0,
                is_italic=depth_by_tag["em"] > 0,
                is_code=token.tag == "code",
                url=url,
            )
