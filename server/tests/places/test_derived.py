from sqlalchemy import delete, select

from tests.places.factories import create_place
from waywell.database import db
from waywell.places.derived import refresh_criteria_masks, refresh_search_words
from waywell.places.models import PlaceCriterion, PlaceStatus, SearchWord


def test_masks_hold_yes_and_no_but_not_unknown(app):
    place = create_place(
        criteria={"no_flashing_lights": "yes", "wide_entrance": "no", "captions": "unknown"}
    )

    assert (place.yes_mask, place.no_mask) == (2**31, 2**2)


def test_masks_are_cleared_when_the_last_value_is_deleted(app):
    place = create_place(criteria={"captions": "yes"})
    db.session.execute(delete(PlaceCriterion))

    refresh_criteria_masks([place.id])

    db.session.refresh(place)
    assert place.yes_mask == 0


def test_search_words_are_counted_over_listed_places(app):
    create_place(name="Red Lion", city="Bath")
    create_place(name="Red Fox", city="Bath")
    create_place(name="Blue Fox", city="Bath", status=PlaceStatus.UNLISTED)

    refresh_search_words()

    counts = dict(db.session.execute(select(SearchWord.word, SearchWord.place_count)).all())
    assert counts == {"red": 2, "bath": 2, "lion": 1, "fox": 1}
