from datetime import date

import pytest
from sqlalchemy import select

from tests.accounts.factories import create_moderator
from tests.concurrency import send_concurrently
from tests.places.factories import create_place
from waywell.database import db
from waywell.errors import ConflictError
from waywell.places import editing
from waywell.places.criteria import CriterionValue
from waywell.places.history import PlaceChange, PlaceModeration
from waywell.places.models import PlaceStatus


@pytest.fixture
def moderator(app):
    return create_moderator()


def test_moving_a_place_refreshes_its_time_zone(moderator):
    place = create_place()

    editing.update_place(place.id, {"lat": 45.764, "lon": 4.8357}, author=moderator)

    assert place.time_zone == "Europe/Paris"


def test_editing_one_coordinate_protects_the_whole_position(moderator):
    place = create_place()

    editing.update_place(place.id, {"lat": 51.46}, author=moderator)

    assert db.session.get(PlaceModeration, place.id).field_names == ["lat", "lon"]


def test_update_cannot_set_certified(moderator):
    with pytest.raises(ValueError, match="certified"):
        editing.update_place(create_place().id, {"certified": True}, author=moderator)


def test_criterion_value_updates_the_search_masks(moderator):
    place = create_place(criteria={"wheelchair_access": "yes"})

    editing.set_criterion_value(place.id, "wheelchair_access", CriterionValue.NO, author=moderator)

    assert (place.yes_mask, place.no_mask) == (0, 1)


def test_closed_place_cannot_be_certified(moderator):
    place = create_place(status=PlaceStatus.CLOSED)

    with pytest.raises(ConflictError):
        editing.certify_place(place.id, author=moderator)


def test_closing_leaves_the_certification_alone(moderator):
    place = create_place(certified=True, certified_at=date(2024, 1, 1))

    editing.close_place(place.id, author=moderator)

    assert place.certified


def test_history_outlives_its_author(moderator):
    editing.close_place(create_place().id, author=moderator)

    db.session.delete(moderator)
    db.session.flush()

    assert db.session.scalars(select(PlaceChange.author_id)).all() == [None]


def test_one_of_ten_simultaneous_edits_of_a_version_succeeds(app, moderator):
    place_id = create_place().id

    def rename_place(_client, name):
        with app.app_context():
            try:
                editing.update_place(place_id, {"name": name}, author=moderator, expected_version=1)
            except editing.StalePlaceError:
                return False
            db.session.commit()
            return True

    outcomes = send_concurrently(app, rename_place, [f"Name {number}" for number in range(10)])

    assert outcomes.count(True) == 1
