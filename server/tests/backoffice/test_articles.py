from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from tests.articles.factories import create_article
from tests.media.factories import build_image_file, create_media
from waywell.articles.models import Article
from waywell.database import db, get_current_time

CONTENT = {"title": "Quiet hours", "body": "Lights are **low**."}
NEXT_YEAR = get_current_time().year + 1


def submit_new_article(browser, button_label, **values):
    return browser.open("/backoffice/articles/new").submit(button_label, CONTENT | values)


def list_served_titles(client):
    return [article["title"] for article in client.get("/articles").json["items"]]


def test_draft_is_served_only_once_published(browser, client):
    page = submit_new_article(browser, "Save draft")
    assert list_served_titles(client) == []

    page.submit("Publish now")
    assert list_served_titles(client) == ["Quiet hours"]


def test_preview_renders_markdown_and_saves_nothing(browser):
    page = submit_new_article(browser, "Preview")

    assert "Lights are <strong>low</strong>." in page.html
    assert db.session.scalars(select(Article)).all() == []


def test_scheduled_time_is_read_in_the_chosen_time_zone(browser, client):
    submit_new_article(
        browser, "Schedule", scheduled_time=f"{NEXT_YEAR}-07-10T20:00", time_zone="Europe/Paris"
    )

    published_at = db.session.scalars(select(Article.published_at)).one()
    assert published_at == datetime(NEXT_YEAR, 7, 10, 18, tzinfo=UTC)
    assert list_served_titles(client) == []


@pytest.mark.parametrize("scheduled_time", ["", "2020-01-01T09:00", "9999-12-31T23:59"])
def test_unusable_scheduled_time_is_refused_and_the_text_is_kept(browser, scheduled_time):
    page = submit_new_article(browser, "Schedule", scheduled_time=scheduled_time)

    assert "Choose a date and time within the next 5 years." in page.text
    assert page.get_form("Schedule").values["body"] == "Lights are **low**."
    assert db.session.scalars(select(Article)).all() == []


def test_unpublished_article_is_no_longer_served(browser, client):
    article = create_article()

    browser.open(f"/backoffice/articles/{article.id}").submit("Unpublish")

    assert list_served_titles(client) == []


def test_picture_survives_a_refusal_for_its_missing_description(browser):
    page = submit_new_article(browser, "Save draft", file=(build_image_file(), "shop.jpg"))
    assert "Describe the picture for people who cannot see it." in page.text

    page.submit("Save draft", {"image_description": "A dimmed shop."})

    assert db.session.scalars(select(Article)).one().image.width == 400


def test_picture_can_be_removed(browser):
    article = create_article(image=create_media(), image_description="A shop.")

    page = browser.open(f"/backoffice/articles/{article.id}")
    page.submit("Save changes", {"is_image_removed": "y"})

    assert article.image_id is None


def test_another_accounts_upload_cannot_be_attached(browser):
    page = submit_new_article(browser, "Save draft", image_id=create_media().id)

    assert "That photo is no longer available." in page.text


def test_concurrent_edit_shows_the_other_version_before_it_is_replaced(browser, second_browser):
    article = create_article()
    path = f"/backoffice/articles/{article.id}"
    stale_page = second_browser.open(path)
    browser.open(path).submit("Save changes", {"title": "First"})

    page = stale_page.submit("Save changes", {"title": "Second"})
    assert "Their version First" in page.text

    page.submit("Save changes")
    assert article.title == "Second"
