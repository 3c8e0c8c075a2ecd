from datetime import date

import pytest

from tests.imports.files import CAFE, LAT, LON, build_node, find_statement, search_places
from waywell.imports.osm.elements import convert_element

PARTLY = "Partly accessible: there may be a step up to 7 cm, or areas you cannot reach"


def convert_tags(tag_text):
    tags = dict(tag.split("=") for tag in tag_text.split("|"))
    return convert_element("node/1", CAFE | tags, (LAT, LON))


@pytest.mark.parametrize(
    ("tags", "criterion_id", "expected"),
    [
        ("wheelchair=yes", "wheelchair_access", "yes"),
        ("wheelchair= YES ", "wheelchair_access", "yes"),
        ("wheelchair=designated", "step_free_entrance", "yes"),
        ("wheelchair=yes", "accessible_toilet", "unknown"),
        ("wheelchair=yes", "wide_entrance", "unknown"),
        ("wheelchair=yes;limited", "wheelchair_access", "unknown"),
        ("wheelchair=yes|step_count=2", "wheelchair_access", "unknown"),
        ("wheelchair=yes|step_count=2|ramp=yes", "step_free_entrance", "unknown"),
        ("wheelchair=yes|step_count=2|ramp:wheelchair=yes", "wheelchair_access", "yes"),
        ("wheelchair=yes|step_count=2;3", "wheelchair_access", "unknown"),
        ("wheelchair=yes|step_count=0", "wheelchair_access", "yes"),
        ("wheelchair=no", "step_free_entrance", "unknown"),
        ("wheelchair:entrance_width=120", "wide_entrance", "unknown"),
        ("automatic_door=motion", "automatic_door", "yes"),
        ("automatic_door=yes|door=revolving", "automatic_door", "unknown"),
        ("automatic_door=serviced_on_request", "automatic_door", "unknown"),
        ("toilets:wheelchair=yes", "accessible_toilet", "yes"),
        ("toilets:wheelchair=yes", "visitor_toilet", "yes"),
        ("toilets:wheelchair=yes|wheelchair=no", "accessible_toilet", "unknown"),
        ("toilets:wheelchair=yes|toilets:access=private", "accessible_toilet", "no"),
        ("amenity=toilets|wheelchair=yes", "accessible_toilet", "yes"),
        ("amenity=toilets|wheelchair=yes|step_count=2", "accessible_toilet", "unknown"),
        ("amenity=toilets|wheelchair=yes|access=key", "accessible_toilet", "unknown"),
        ("changing_table=yes", "adult_changing_table", "unknown"),
        ("changing_table:adult=yes", "adult_changing_table", "yes"),
        ("amenity=parking|capacity:disabled=0", "accessible_parking", "no"),
        ("capacity:disabled=0", "accessible_parking", "unknown"),
        ("capacity:disabled=3", "accessible_parking", "yes"),
        ("audio_loop=yes", "induction_loop", "yes"),
        ("audio_loop=yes|hearing_loop=no", "induction_loop", "unknown"),
        ("passenger_information_display=no", "visual_announcements", "no"),
        ("departures_board=realtime", "visual_announcements", "yes"),
        ("departures_board=timetable", "visual_announcements", "unknown"),
        ("tactile_paving=incorrect", "tactile_paving", "no"),
        ("tactile_paving=contrasted", "tactile_paving", "yes"),
        ("tactile_writing:braille:fr=yes", "braille_information", "yes"),
        ("tactile_writing=yes", "braille_information", "unknown"),
        ("dog=no", "assistance_dogs", "unknown"),
        ("dog=leashed", "assistance_dogs", "yes"),
        ("quiet_hours=yes", "quiet_hours", "unknown"),
        ("bench=no", "rest_seating", "unknown"),
        ("highway=bus_stop|bench=no", "rest_seating", "no"),
        ("diet:gluten_free=only", "gluten_free_food", "yes"),
        ("air_conditioning=no", "air_conditioning", "no"),
    ],
)
def test_tags_give_the_mapped_value(tags, criterion_id, expected):
    assert find_statement(convert_tags(tags), criterion_id)[0] == expected


def test_condition_lowers_yes_to_unknown():
    record = convert_tags("wheelchair=yes|wheelchair:conditional=no @ (20:00-06:00)")
    expected = ("unknown", "Not at all times: no @ (20:00-06:00)")
    assert find_statement(record, "wheelchair_access") == expected


def test_description_goes_into_the_note_and_sets_no_value():
    record = convert_tags("wheelchair:description:fi=Luiska|wheelchair:description:en=Has a ramp")
    assert find_statement(record, "wheelchair_access") == ("unknown", "Has a ramp")


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("check_date=2024-05-06|check_date:wheelchair=2023-01-02", date(2023, 1, 2)),
        ("check_date=2024-05", date(2024, 5, 1)),
        ("check_date=2024-02-31", None),
        ("check_date=2999-01-01", None),
        ("survey=recent", None),
    ],
)
def test_survey_date_comes_only_from_a_valid_check_date(tags, expected):
    assert convert_tags(f"wheelchair=yes|{tags}").statements[0].checked_at == expected


@pytest.mark.parametrize(("amenity", "expected"), [("cafe", None), ("toilets", date(2024, 5, 6))])
def test_check_of_the_wheelchair_tag_dates_only_a_public_toilet(amenity, expected):
    record = convert_tags(
        f"amenity={amenity}|toilets:wheelchair=yes|check_date:wheelchair=2024-05-06"
    )
    survey_dates = {statement.criterion_id: statement.checked_at for statement in record.statements}
    assert survey_dates["accessible_toilet"] == expected


def test_statement_keeps_the_raw_tags():
    assert convert_tags("wheelchair=Designated").statements[0].raw_value == "wheelchair=Designated"


def import_and_search(client, files, tags, criterion_id):
    files.import_osm(build_node(1, CAFE | tags))
    (item,) = search_places(client, criteria=criterion_id)
    facts = client.get(f"/places/{item['id']}").json["criteria"]
    (fact,) = (fact for fact in facts if fact["criterionId"] == criterion_id)
    return fact["value"], fact["note"], item["metCriteriaIds"]


def test_wheelchair_no_is_shown_as_no_and_is_not_met(client, files):
    result = import_and_search(client, files, {"wheelchair": "no"}, "wheelchair_access")
    assert result == ("no", None, [])


def test_limited_wheelchair_access_is_unknown_with_a_note_and_is_not_met(client, files):
    result = import_and_search(client, files, {"wheelchair": "limited"}, "wheelchair_access")
    assert result == ("unknown", PARTLY, [])


def test_toilet_that_needs_a_key_says_so_and_is_not_met(client, files):
    tags = {"amenity": "toilets", "wheelchair": "yes", "centralkey": "eurokey"}
    result = import_and_search(client, files, tags, "accessible_toilet")
    assert result == ("unknown", "Key needed", [])
