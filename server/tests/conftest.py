"""Fixtures for every test: a migrated database of this run's own, emptied after each test."""

from contextlib import contextmanager

import pytest
from flask import has_app_context
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text

from tests.accounts.factories import create_auth_headers, create_user
from tests.databases import create_database
from waywell import create_app
from waywell.config import Settings
from waywell.database import db

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


class CommittingClient(FlaskClient):
    """Commits the test's pending rows, then runs the request with its own session and `g`."""

    def open(self, *args, **kwargs):
        if has_app_context():
            db.session.commit()
            db.session.expire_all()
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def database_url():
    with create_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="https://waywell.test",
        media_directory=tmp_path_factory.mktemp("media"),
        celery_broker_url="memory://",
        database_pool_size=25,
        log_level="WARNING",
    )


@pytest.fixture(scope="session")
def session_app(settings):
    app = create_app(settings)
    app.test_client_class = CommittingClient
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(session_app):
    """The application, inside an application context, on empty tables."""
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            if table.name != "criterion":
                db.session.execute(text(f'DELETE FROM "{table.name}"'))
        db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def headers(user):
    return create_auth_headers(user)


@pytest.fixture
def record_statements(app):
    """`with record_statements() as statements:` collects the SQL that runs in the block."""

    @contextmanager
    def record():
        db.session.commit()
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(db.engine, "before_cursor_execute", append_statement)

    return record
