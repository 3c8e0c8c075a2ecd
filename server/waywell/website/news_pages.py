"""The news list and the article page."""

from flask import render_template

from waywell.articles.markdown import render_markdown
from waywell.articles.service import get_article_detail, list_articles
from waywell.pagination import PageQuery
from waywell.website.parameters import parse_query


def show_news() -> str:
    return render_template("website/news.html", page=list_articles(parse_query(PageQuery)))


def show_article(article_id: int) -> str:
    article = get_article_detail(article_id)
    return render_template(
        "website/article.html", article=article, body=render_markdown(article.body)
    )
