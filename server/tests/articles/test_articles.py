from datetime import timedelta

import pytest

from tests.articles.factories import create_article
from tests.media.factories import create_media
from waywell.articles import editing
from waywell.articles.editing import ArticleContent
from waywell.database import get_current_time
from waywell.errors import ConflictError, InvalidInputError

CONTENT = ArticleContent(title="Quiet hours", body="Shops dim their lights.")


def list_titles(client, **parameters):
    return [
        item["title"] for item in client.get("/articles", query_string=parameters).json["items"]
    ]


def test_articles_are_paged_newest_first(client):
    for age_days in (2, 1, 3):
        published_at = get_current_time() - timedelta(days=age_days)
        create_article(title=f"{age_days} days old", published_at=published_at)

    cursor = client.get("/articles?limit=2").json["nextCursor"]

    assert list_titles(client, limit=2) == ["1 days old", "2 days old"]
    assert list_titles(client, cursor=cursor) == ["3 days old"]


def test_list_runs_one_statement(client, record_statements):
    for _ in range(5):
        create_article(image_id=create_media().id)

    with record_statements() as statements:
        assert len(list_titles(client)) == 5

    assert len(statements) == 1


def test_detail_holds_the_body_and_its_blocks(client):
    article = client.get(f"/articles/{create_article(body='Book **early**').id}").json

    assert article["body"] == "Book **early**"
    assert [span["text"] for span in article["blocks"][0]["spans"]] == ["Book ", "early"]


def test_new_article_is_an_unserved_draft(client):
    article = editing.create_article(CONTENT)

    assert list_titles(client) == []
    assert client.get(f"/articles/{article.id}").status_code == 404


def test_published_article_is_served(client):
    editing.publish_article(editing.create_article(CONTENT).id)

    assert list_titles(client) == ["Quiet hours"]


def test_future_dated_article_is_not_served(client):
    article = editing.publish_article(create_article().id, get_current_time() + timedelta(hours=1))

    assert article.status == "scheduled"
    assert list_titles(client) == []
    assert client.get(f"/articles/{article.id}").status_code == 404


def test_unpublished_article_is_not_served(client):
    editing.unpublish_article(create_article().id)

    assert list_titles(client) == []


def test_stale_edit_is_refused(app):
    article = create_article()
    editing.update_article(article.id, CONTENT, expected_version=1)

    with pytest.raises(ConflictError, match="Another moderator changed this article"):
        editing.update_article(article.id, CONTENT, expected_version=1)


def test_image_needs_a_description(app):
    with pytest.raises(InvalidInputError, match="Describe the picture"):
        editing.create_article(ArticleContent("Title", "Body", image_id=create_media().id))
