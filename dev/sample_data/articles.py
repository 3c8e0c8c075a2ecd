"""Sample articles."""

from datetime import timedelta

from dev.sample_data.content_files import read_content
from dev.sample_data.pictures import store_picture

from waywell.accounts.models import User
from waywell.articles.editing import ArticleContent, create_article, publish_article
from waywell.database import get_current_time


def create_articles(moderator: User) -> None:
    for entry in read_content("articles")["articles"]:
        article = create_article(
            ArticleContent(entry["title"], entry["body"], *store_picture(entry, moderator.id))
        )
        if "published_days_ago" in entry:
            age = timedelta(days=entry["published_days_ago"])
            publish_article(article.id, get_current_time() - age)
