"""Applies the rules to an element's tags, with their conditions, descriptions and survey dates."""

import re
from datetime import date

from waywell.database import get_current_time
from waywell.imports.osm.categories import Tags
from waywell.imports.osm.rules import RULES, TOILET_KEYS, Rule
from waywell.imports.records import (
    Finding,
    Statement,
    build_obstacle,
    build_remark,
    clean_text,
    join_notes,
)
from waywell.places.criteria import CriterionValue

# Free text goes into the note of the first criterion of the group that it is written for.
DESCRIPTION_KEYS = {
    "wheelchair_access": "wheelchair:description",
    "tactile_paving": "blind:description",
    "induction_loop": "deaf:description",
}
PARTIAL_DATE = re.compile(r"(\d{4})(?:-(\d\d))?(?:-(\d\d))?")


def build_statements(tags: Tags) -> list[Statement]:
    folded_tags = {key: value.strip().lower() for key, value in tags.items()}
    description_tags = {key: value for key, value in tags.items() if ":description" in key}
    statements = []
    for rule in RULES:
        finding = rule.evaluate(folded_tags)
        if finding and finding.value == CriterionValue.YES:
            finding = find_condition(rule, tags) or finding
        if description_tags and (description := find_description(rule, description_tags)):
            finding = append_description(finding, description)
        if finding:
            raw_value = "; ".join(
                f"{key}={value}" for key, value in sorted(tags.items()) if key.startswith(rule.keys)
            )
            checked_at = find_survey_date(rule, tags)
            statements.append(Statement(rule.criterion_id, *finding, raw_value, checked_at))
    return statements


def find_condition(rule: Rule, tags: Tags) -> Finding | None:
    for key in rule.keys:
        if condition := clean_text(tags.get(f"{key}:conditional")):
            return build_obstacle(f"Not at all times: {condition}")
    return None


def find_description(rule: Rule, description_tags: Tags) -> str | None:
    """Prefer English, then the local language, then any other."""
    key = DESCRIPTION_KEYS.get(rule.criterion_id)
    if key is None:
        return None
    translated_keys = sorted(name for name in description_tags if name.startswith(f"{key}:"))
    texts = (
        clean_text(description_tags.get(name)) for name in (f"{key}:en", key, *translated_keys)
    )
    return next(filter(None, texts), None)


def append_description(finding: Finding | None, description: str) -> Finding:
    if finding is None:
        return build_remark(description)
    return finding._replace(note=join_notes(finding.note, description))


def find_survey_date(rule: Rule, tags: Tags) -> date | None:
    # A check of a café's `wheelchair` tag says nothing about its toilet.
    is_inner_toilet = rule.criterion_id == "accessible_toilet" and tags.get("amenity") != "toilets"
    surveyed_keys = TOILET_KEYS if is_inner_toilet else rule.keys
    keys = (*(f"check_date:{key}" for key in surveyed_keys), "check_date")
    return next(filter(None, (parse_survey_date(tags[key]) for key in keys if key in tags)), None)


def parse_survey_date(text: str) -> date | None:
    """Read a year or a month as its first day. An impossible or future date is `None`."""
    match = PARTIAL_DATE.fullmatch(text.strip())
    if match is None:
        return None
    year, month, day = (int(part or 1) for part in match.groups())
    try:
        survey_date = date(year, month, day)
    except ValueError:
        return None
    return survey_date if survey_date <= get_current_time().date() else None
