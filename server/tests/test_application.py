import json
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select, text

from waywell.config import load_settings
from waywell.database import db, is_migrated_object, run_after_commit
from waywell.places.criteria import CRITERIA
from waywell.places.models import Criterion


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_name": is_migrated_object}
    )
    assert compare_metadata(context, db.metadata) == []


def test_migrations_load_the_criteria_catalogue(app):
    stored_bit_indexes = {row.id: row.bit_index for row in db.session.scalars(select(Criterion))}
    assert stored_bit_indexes == {criterion.id: criterion.bit_index for criterion in CRITERIA}


@pytest.mark.parametrize("secret_key", ["", "short"])
def test_missing_or_short_secret_key_stops_the_server(monkeypatch, secret_key):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/waywell")
    monkeypatch.setenv("SECRET_KEY", secret_key)
    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings()


def test_unknown_api_route_gives_a_json_error(client):
    response = client.get("/missing")
    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "We could not find that."}


def test_response_carries_a_request_id(client):
    assert len(client.get("/missing").headers["X-Request-Id"]) == 16


def test_statement_in_a_request_has_a_timeout(app):
    with app.test_request_context():
        assert db.session.scalar(text("SHOW statement_timeout")) == "8s"


def test_statement_outside_a_request_has_no_timeout(app):
    assert db.session.scalar(text("SHOW statement_timeout")) == "0"


def test_after_commit_callback_runs_on_commit(app):
    calls = []
    db.session.execute(text("SELECT 1"))
    run_after_commit(lambda: calls.append("called"))
    db.session.commit()
    assert calls == ["called"]


def test_rollback_discards_after_commit_callback(app):
    calls = []
    db.session.execute(text("SELECT 1"))
    run_after_commit(lambda: calls.append("called"))
    db.session.rollback()
    db.session.commit()
    assert calls == []


def test_committed_openapi_file_is_current(app):
    committed_spec = json.loads((Path(__file__).parent.parent / "openapi.json").read_text())
    assert committed_spec == app.spec, "Run `npm run generate`"


def count_prepared_statements():
    return db.session.scalar(
        text("SELECT count(*) FROM pg_prepared_statements WHERE statement = 'SELECT 42'")
    )


def test_repeated_statement_is_not_prepared(app):
    for _ in range(10):
        db.session.execute(text("SELECT 42"))
    assert count_prepared_statements() == 0


def test_statement_is_prepared_on_request(app):
    assert db.session.scalar(text("SELECT 42").execution_options(prepare=True)) == 42
    assert count_prepared_statements() == 1
