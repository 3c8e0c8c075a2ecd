from sqlalchemy import select

from waywell.database import db
from waywell.places.criteria import CRITERIA
from waywell.places.models import Criterion


def test_criteria_route_lists_32_criteria_in_five_groups(client):
    items = client.get("/criteria").json["items"]

    assert len(items) == 32
    assert list(dict.fromkeys(item["group"] for item in items)) == [
        "mobility",
        "hearing",
        "sight",
        "cognitive",
        "invisible",
    ]


def test_migrated_bit_indexes_equal_the_catalogue(app):
    stored = {
        criterion.id: criterion.bit_index for criterion in db.session.scalars(select(Criterion))
    }

    assert stored == {criterion.id: criterion.bit_index for criterion in CRITERIA}
