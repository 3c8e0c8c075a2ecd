"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

import os
from base64 import urlsafe_b64encode
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.accounts.factories import create_auth_headers, create_moderator
from tests.articles.factories import create_article
from tests.events.factories import create_event
from tests.media.factories import create_place_photo
from tests.places.factories import BRISTOL, create_place
from tests.reviews.factories import create_review
from tests.smtp import receive_mail
from tests.tours.factories import create_tour
from waywell.database import db

# Set the variable for a longer search.
EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "15"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(Path(__file__).parent.parent / "openapi.json")
operations = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def moderator(app):
    return create_moderator()


@pytest.fixture
def existing_values(moderator):
    """Parameter values that reach stored rows, which random values would all miss."""
    place = create_place(certified=True, opening_hours="24/7", criteria={"induction_loop": "yes"})
    create_place_photo(place)
    create_tour(place)
    review = create_review(place_id=place.id, user_id=moderator.id, status="reported")
    return BRISTOL | {
        "place_id": str(place.id),
        "placeId": str(place.id),
        "targetType": "place",
        "targetId": str(place.id),
        "review_id": str(review.id),
        "event_id": str(create_event(proposer_id=moderator.id).id),
        "article_id": str(create_article().id),
    }


@pytest.fixture(autouse=True)
def mail_server(settings, monkeypatch):
    with receive_mail(settings, monkeypatch):
        yield


@pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)
def test_operation_answers_within_its_schema_and_without_a_server_error(
    app, operation, moderator, existing_values
):
    headers = create_auth_headers(moderator)
    db.session.commit()
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(
        case=cases, uses_existing_values=st.booleans(), caller=st.sampled_from([headers] * 3 + [{}])
    )
    def check_case(case, uses_existing_values, caller):
        for values in (case.path_parameters, case.query, case.body):
            if uses_existing_values and isinstance(values, dict):
                values.update(
                    {name: existing_values[name] for name in values.keys() & existing_values}
                )
        # A new application context gives the request its own session and `g`.
        with app.app_context():
            response = case.call(app=app, headers=caller)
        case.validate_response(response, checks=CHECKS)

    check_case()


UNUSABLE_NUMBERS = ["NaN", "-inf", "1e999", "9" * 40]
UNUSABLE_VALUES = {
    "lat": UNUSABLE_NUMBERS,
    "lon": UNUSABLE_NUMBERS,
    "radius": UNUSABLE_NUMBERS,
    "limit": UNUSABLE_NUMBERS,
    "targetId": UNUSABLE_NUMBERS,
    "cursor": [
        "!",
        "é",
        *(urlsafe_b64encode(key).decode() for key in (b"{}", b"[1e999]", b"[" + b"9" * 40 + b"]")),
    ],
}


@pytest.mark.parametrize(
    "operation",
    [operation for operation in operations if operation.method == "get" and list(operation.query)],
    ids=lambda operation: operation.label,
)
def test_nul_characters_unusable_numbers_and_forged_cursors_get_422(
    client, operation, moderator, existing_values
):
    headers = create_auth_headers(moderator)
    valid_query = existing_values | {"q": "cafe"}

    def get_status(**overrides):
        return client.get(
            operation.path, query_string=valid_query | overrides, headers=headers
        ).status_code

    accepted_values = [
        (parameter.name, value)
        for parameter in operation.query
        for value in ["a\x00", *UNUSABLE_VALUES.get(parameter.name, [])]
        if get_status(**{parameter.name: value}) != 422
    ]

    assert (get_status(), accepted_values) == (200, [])
