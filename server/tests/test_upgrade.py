"""A database written by a released version opens whole after `flask db upgrade`."""

import pytest
from flask_migrate import upgrade
from sqlalchemy import select, text

from tests.databases import create_database
from waywell import create_app
from waywell.backoffice.models import SpreadsheetUpload
from waywell.database import db
from waywell.reviews.models import Review
from waywell.saved.models import SavedItem

RELEASED_REVISION = "0003"
RELEASED_ROWS = """
    INSERT INTO account (id, email, role, created_at)
    VALUES (1, 'ada@example.org', 'member', now());
    INSERT INTO place (id, name, category, lat, lon, time_zone, search_text)
    VALUES (1, 'Corner Deli', 'food_drink', 51.45, -2.58, 'Europe/London', 'corner deli');
    INSERT INTO review (user_id, place_id, rating, access_rating, text, status, created_at)
    VALUES (1, 1, 4, 5, 'Level way in.', 'reported', now());
    INSERT INTO saved_item (user_id, place_id, saved_at) VALUES (1, 1, now());
    INSERT INTO spreadsheet_upload
        (file_name, dataset_name, status, is_forced, attempt_count, created_at)
    VALUES ('survey.csv', 'Survey', 'previewing', false, 0, now());
"""


@pytest.fixture(scope="module")
def upgraded_app(settings):
    with create_database() as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}))
        with app.app_context():
            upgrade(revision=RELEASED_REVISION)
            db.session.execute(text(RELEASED_ROWS))
            db.session.commit()
            upgrade()
            yield app
            db.session.remove()
            db.engine.dispose()


def test_review_keeps_its_text_and_status(upgraded_app):
    review = db.session.scalars(select(Review)).one()
    assert (review.text, review.status) == ("Level way in.", "reported")


def test_saved_item_keeps_its_place(upgraded_app):
    assert db.session.scalars(select(SavedItem)).one().place_id == 1


def test_waiting_upload_gets_the_automatic_encoding(upgraded_app):
    assert db.session.scalars(select(SpreadsheetUpload)).one().encoding == "auto"
