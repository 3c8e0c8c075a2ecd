import pytest
from sqlalchemy import select

from tests.accounts.factories import create_auth_headers
from tests.imports.files import (
    CAFE,
    CAFE_ROW,
    LAT,
    build_node,
    build_shop_nodes,
    build_way,
    get_fact,
    get_place,
    list_places,
    search_places,
)
from tests.reviews.factories import create_review
from waywell.database import db
from waywell.imports.records import ImportFileError
from waywell.imports.summary import RemovalLimitError
from waywell.places import editing
from waywell.places.history import PlaceChange

pytestmark = pytest.mark.usefixtures("app")

SHOPS = build_shop_nodes(4)
ACCESSIBLE_CAFE = build_node(1, CAFE | {"wheelchair": "yes"})


def save_place(client, headers, place):
    body = {"targetType": "place", "targetId": str(place.id)}
    client.post("/saved-items", json=body, headers=headers)


def list_saved_places(client, headers):
    return [item["place"] for item in client.get("/saved-items", headers=headers).json["items"]]


def test_second_run_changes_nothing(files):
    files.import_osm(ACCESSIBLE_CAFE)
    summary = files.import_osm(ACCESSIBLE_CAFE)
    assert (summary.unchanged_count, summary.updated_count, get_place().version) == (1, 0, 1)


def test_changed_tag_updates_the_place_and_its_history(files):
    files.import_osm(build_node(1, CAFE | {"air_conditioning": "yes"}))
    summary = files.import_osm(build_node(1, CAFE | {"air_conditioning": "no"}))

    change = db.session.scalars(select(PlaceChange)).one()
    assert (summary.updated_count, get_place().version) == (1, 2)
    assert (change.subject, change.old_value, change.new_value) == ("air_conditioning", "yes", "no")


def test_deleted_tag_becomes_unknown(files):
    files.import_osm(ACCESSIBLE_CAFE)
    files.import_osm(build_node(1, CAFE))
    assert (get_fact(get_place()), get_place().yes_mask) == (None, 0)


def test_correction_id_review_and_saved_item_survive_a_reimport(client, files, moderator):
    files.import_osm(ACCESSIBLE_CAFE)
    place_id, headers = get_place().id, create_auth_headers(moderator)
    create_review(place_id=place_id)
    save_place(client, headers, get_place())
    body = {"placeId": str(place_id), "criterionId": "wheelchair_access", "value": "no"}
    correction_id = client.post("/corrections/values", json=body, headers=headers).json["id"]
    client.post(f"/moderation/corrections/{correction_id}/approve", json={}, headers=headers)

    summary = files.import_osm(build_node(1, CAFE | {"wheelchair": "yes", "name": "Aurora"}))

    (item,) = search_places(client, criteria="wheelchair_access")
    assert (item["id"], item["name"]) == (str(place_id), "Aurora")
    assert (item["unmetCriteriaIds"], summary.overruled_count) == (["wheelchair_access"], 1)
    reviews = client.get("/reviews", query_string={"targetType": "place", "targetId": place_id})
    assert len(reviews.json["items"]) == 1
    assert [place["id"] for place in list_saved_places(client, headers)] == [str(place_id)]


def test_moderators_details_survive_while_the_others_follow_the_source(files, moderator):
    files.import_osm(build_node(1, CAFE | {"opening_hours": "24/7"}))
    place = get_place()
    editing.update_place(place.id, {"name": "Aurora", "opening_hours": None}, author=moderator)
    files.import_osm(build_node(1, CAFE | {"opening_hours": "Mo 9-17", "addr:city": "Paris"}))
    assert (place.name, place.opening_hours, place.city) == ("Aurora", None, "Paris")


def test_import_does_not_reopen_a_closed_place(files, moderator):
    files.import_osm(build_node(1, CAFE))
    editing.close_place(get_place().id, author=moderator)
    files.import_osm(ACCESSIBLE_CAFE)
    assert get_place().status == "closed"


def test_absent_place_leaves_search_and_saved_says_it_is_unlisted(client, files, moderator):
    files.import_osm(ACCESSIBLE_CAFE, *SHOPS)
    headers = create_auth_headers(moderator)
    save_place(client, headers, get_place())

    assert files.import_osm(*SHOPS).removed_count == 1
    assert search_places(client) == []
    assert [place["status"] for place in list_saved_places(client, headers)] == ["unlisted"]


def test_returning_record_gets_its_place_back(files):
    files.import_osm(ACCESSIBLE_CAFE, *SHOPS)
    files.import_osm(*SHOPS)
    files.import_osm(ACCESSIBLE_CAFE, *SHOPS)
    assert get_place().status == "listed"


def test_place_that_another_source_holds_stays_without_the_removed_values(files):
    files.import_osm(ACCESSIBLE_CAFE, *SHOPS)
    files.import_csv(CAFE_ROW)
    files.import_osm(*SHOPS)
    assert (get_place().status, get_fact(get_place())) == ("listed", None)


def test_moderators_place_stays_when_its_record_is_removed(files, moderator):
    editing.create_place(editing.PlaceDetails(**CAFE_ROW), author=moderator)
    files.import_osm(ACCESSIBLE_CAFE, *SHOPS)
    files.import_osm(*SHOPS)
    assert get_place().status == "listed"


def test_node_redrawn_as_a_way_keeps_its_place(files):
    files.import_osm(build_node(1, CAFE))
    place = get_place()
    summary = files.import_osm(build_node(2), build_way(3, [2], CAFE))
    assert (list_places(), summary.updated_count, summary.removed_count) == ([place], 1, 0)


def test_row_without_an_id_keeps_its_place_when_its_position_is_corrected(files):
    files.import_csv(CAFE_ROW)
    place = get_place()
    files.import_csv(CAFE_ROW | {"lat": LAT + 0.0001})
    assert (list_places(), place.lat) == ([place], LAT + 0.0001)


@pytest.mark.parametrize("cells", [{"captions": "maybe"}, {"lat": "north"}])
def test_row_with_a_mistake_does_not_remove_its_place(files, cells):
    files.import_csv(CAFE_ROW)
    summary = files.import_csv(CAFE_ROW | cells)
    assert (summary.removed_count, get_place().status) == (0, "listed")


def test_removing_over_a_fifth_is_refused(files):
    files.import_osm(*SHOPS)
    with pytest.raises(RemovalLimitError, match="remove 1 of the 4 places"):
        files.import_osm(*SHOPS[1:])
    assert len(list_places()) == 4


def test_force_allows_removing_over_a_fifth(files):
    files.import_osm(*SHOPS)
    files.import_osm(SHOPS[0], force=True)
    assert len(list_places()) == 1


def test_dry_run_reports_the_changes_and_writes_nothing(files):
    files.import_osm(*SHOPS)
    summary = files.import_osm(ACCESSIBLE_CAFE, dry_run=True)

    assert (summary.added_count, summary.removed_count) == (1, 4)
    assert summary.exceeds_removal_limit
    assert files.import_osm(*SHOPS).unchanged_count == 4


def test_dataset_keeps_its_source(files):
    files.import_osm(ACCESSIBLE_CAFE, dataset_name="Paris")
    with pytest.raises(ImportFileError, match="holds another kind of file"):
        files.import_csv(CAFE_ROW, dataset_name="Paris")
