"""One rule per criterion. Each reads trimmed, lower-case tags and tests no, unknown, then yes."""

from collections.abc import Callable, Mapping
from typing import NamedTuple

from waywell.imports.osm.categories import Tags
from waywell.imports.records import NO, YES, Finding, build_obstacle, build_remark, build_yes

ACCESSIBLE = ("yes", "designated")
FORBIDDEN = ("no", "private")
LOOP_KEYS = ("hearing_loop", "audio_loop", "induction_loop", "hearing_impaired:induction_loop")
BRAILLE_KEY = "tactile_writing:braille"

PARTLY_ACCESSIBLE = build_obstacle(
    "Partly accessible: there may be a step up to 7 cm, or areas you cannot reach"
)
UNRAMPED_STEPS = build_obstacle("Reported as accessible, but has steps and no ramp is recorded")
REVOLVING_DOOR = build_obstacle("Revolving door")
STAFF_OPEN_DOOR = build_obstacle("Staff open the door")
INCOMPLETE_PAVING = build_obstacle("Incomplete or improvised")
NO_PETS = build_remark("Pets are not admitted indoors; assistance dogs are often exempt by law")
GLUTEN_FREE = build_yes("Cross-contamination not recorded")


class Rule(NamedTuple):
    criterion_id: str
    # The tags that state the criterion. Their `:conditional` and `check_date:` variants apply.
    keys: tuple[str, ...]
    evaluate: Callable[[Tags], Finding | None]


def evaluate_wheelchair_access(tags: Tags) -> Finding | None:
    value = tags.get("wheelchair")
    if value == "no":
        return NO
    if value == "limited":
        return PARTLY_ACCESSIBLE
    if value not in ACCESSIBLE:
        return None
    return UNRAMPED_STEPS if has_unramped_steps(tags) else YES


def evaluate_step_free_entrance(tags: Tags) -> Finding | None:
    if tags.get("wheelchair") == "no":
        return build_obstacle("Reported as not wheelchair accessible")
    return evaluate_wheelchair_access(tags)


def evaluate_automatic_door(tags: Tags) -> Finding | None:
    value = tags.get("automatic_door")
    if value == "no":
        return NO
    if value in ("continuous", "slowdown_button") or tags.get("door") == "revolving":
        return REVOLVING_DOOR
    if value in ("serviced_on_request", "serviced_on_button_press"):
        return STAFF_OPEN_DOOR
    return YES if value in ("yes", "motion", "floor", "button") else None


def evaluate_accessible_toilet(tags: Tags) -> Finding | None:
    values = {tags.get("toilets:wheelchair")}
    access_values = {tags.get("toilets:access")}
    if tags.get("amenity") == "toilets":
        values.add(tags.get("wheelchair"))
        access_values.add(tags.get("access"))
    if "no" in values or has_no_toilet(tags):
        return NO
    if "limited" in values:
        return build_obstacle("May lack grab rails or an adapted basin")
    if tags.get("centralkey", "no") != "no" or "key" in access_values:
        return build_obstacle("Key needed")
    if values.isdisjoint(ACCESSIBLE):
        return None
    if tags.get("wheelchair") == "no":
        return build_obstacle("Adapted toilet listed, but the place is not wheelchair accessible")
    return UNRAMPED_STEPS if has_unramped_steps(tags) else YES


def evaluate_adult_changing_table(tags: Tags) -> Finding | None:
    value = tags.get("changing_table:adult")
    if not value:
        return None
    return {"no": NO, "yes": YES}.get(value, build_remark(f"Recorded as “{value}”"))


def evaluate_accessible_parking(tags: Tags) -> Finding | None:
    value = tags.get("capacity:disabled")
    if value in ("0", "no"):
        return NO if tags.get("amenity") == "parking" else build_remark("None on site")
    return YES if value == "yes" or is_positive_integer(value) else None


def evaluate_induction_loop(tags: Tags) -> Finding | None:
    values = {tags[key] for key in LOOP_KEYS if key in tags}
    if values == {"no"}:
        return NO
    if "limited" in values:
        return build_obstacle("Only in some areas")
    if len(values) > 1:
        return build_obstacle("Reports disagree")
    return YES if values == {"yes"} else None


def evaluate_visual_announcements(tags: Tags) -> Finding | None:
    display, board = tags.get("passenger_information_display"), tags.get("departures_board")
    if display == "yes" or board == "realtime":
        return YES
    if display == "no":
        return NO
    return build_remark("May be a printed timetable") if board in ("yes", "timetable") else None


def evaluate_braille_information(tags: Tags) -> Finding | None:
    values = {
        value for key, value in tags.items() if key == "braille" or key.startswith(BRAILLE_KEY)
    }
    if values == {"no"}:
        return NO
    if not values and tags.get("tactile_writing") == "yes":
        return build_remark("Raised text, may not be braille")
    return YES if "yes" in values else None


def evaluate_visitor_toilet(tags: Tags) -> Finding | None:
    if has_no_toilet(tags):
        return NO
    has_toilet = (
        tags.get("toilets") == "yes"
        or tags.get("amenity") == "toilets"
        or tags.get("toilets:wheelchair") in ACCESSIBLE
    )
    return YES if has_toilet else None


def evaluate_rest_seating(tags: Tags) -> Finding | None:
    is_stop = (
        tags.get("highway") == "bus_stop"
        or tags.get("railway") in ("tram_stop", "halt")
        or tags.get("public_transport") == "platform"
    )
    if tags.get("bench") == "no" and is_stop:
        return NO
    if tags.get("indoor_seating") == "no":
        return build_obstacle("No seats indoors")
    return YES if "yes" in (tags.get("bench"), tags.get("indoor_seating")) else None


def has_unramped_steps(tags: Tags) -> bool:
    """A count that is not a number, such as `2;3` or `1-2`, still reports steps."""
    has_steps = tags.get("step_count", "") not in ("", "0", "no", "none")
    return has_steps and tags.get("ramp:wheelchair") != "yes"


def has_no_toilet(tags: Tags) -> bool:
    return tags.get("toilets") == "no" or tags.get("toilets:access") in FORBIDDEN


def is_positive_integer(value: str | None) -> bool:
    return value is not None and value.isdecimal() and int(value) > 0


def build_lookup_rule(criterion_id: str, key: str, findings: Mapping[str, Finding]) -> Rule:
    return Rule(criterion_id, (key,), lambda tags: findings.get(tags.get(key, "")))


def build_quoting_rule(criterion_id: str, key: str, label: str) -> Rule:
    """A rule for a tag without a settled meaning: it quotes the value and sets none."""
    return Rule(
        criterion_id,
        (key,),
        lambda tags: build_remark(f"{label} recorded as “{tags[key]}”") if tags.get(key) else None,
    )


TOILET_KEYS = ("toilets", "toilets:access", "toilets:wheelchair")
RULES = (
    Rule("wheelchair_access", ("wheelchair",), evaluate_wheelchair_access),
    Rule("step_free_entrance", ("wheelchair",), evaluate_step_free_entrance),
    build_quoting_rule("wide_entrance", "wheelchair:entrance_width", "Width"),
    Rule("automatic_door", ("automatic_door", "door"), evaluate_automatic_door),
    Rule(
        "accessible_toilet", (*TOILET_KEYS, "centralkey", "wheelchair"), evaluate_accessible_toilet
    ),
    Rule("adult_changing_table", ("changing_table:adult",), evaluate_adult_changing_table),
    Rule("accessible_parking", ("capacity:disabled",), evaluate_accessible_parking),
    Rule("induction_loop", LOOP_KEYS, evaluate_induction_loop),
    Rule(
        "visual_announcements",
        ("passenger_information_display", "departures_board"),
        evaluate_visual_announcements,
    ),
    build_lookup_rule(
        "tactile_paving",
        "tactile_paving",
        dict.fromkeys(("no", "incorrect"), NO)
        | dict.fromkeys(("partial", "primitive"), INCOMPLETE_PAVING)
        | dict.fromkeys(("yes", "contrasted"), YES),
    ),
    Rule(
        "braille_information",
        (BRAILLE_KEY, "braille", "tactile_writing"),
        evaluate_braille_information,
    ),
    build_lookup_rule(
        "assistance_dogs",
        "dog",
        dict.fromkeys(("no", "outside"), NO_PETS)
        | dict.fromkeys(("yes", "leashed", "unleashed", "designated"), YES),
    ),
    build_quoting_rule("quiet_hours", "quiet_hours", "Quiet hours"),
    Rule("visitor_toilet", (*TOILET_KEYS, "amenity"), evaluate_visitor_toilet),
    Rule("rest_seating", ("bench", "indoor_seating"), evaluate_rest_seating),
    build_lookup_rule(
        "gluten_free_food",
        "diet:gluten_free",
        {"no": NO, "limited": build_obstacle("Small choice")}
        | dict.fromkeys(("yes", "only"), GLUTEN_FREE),
    ),
    build_lookup_rule("air_conditioning", "air_conditioning", {"no": NO, "yes": YES}),
)
