from datetime import timedelta

from waywell.articles.models import Article
from waywell.database import db, get_current_time


def create_article(**overrides):
    """Create an article that was published an hour ago."""
    values = {
        "title": "Travelling by train with a wheelchair",
        "body": "Book assistance **a day** ahead.",
        "published_at": get_current_time() - timedelta(hours=1),
    }
    article = Article(**(values | overrides))
    db.session.add(article)
    db.session.flush()
    return article
