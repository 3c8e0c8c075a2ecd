"""The SQLAlchemy extension, the model base class and transaction hooks."""

import logging
import sys
from collections.abc import Callable
from datetime import UTC, datetime
from enum import StrEnum
from pathlib import Path
from typing import Annotated, Any, ClassVar

from flask import Flask, has_request_context
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from psycopg import Cursor
from sqlalchemy import BigInteger, DateTime, Double, Enum, Identity, MetaData, Text, event
from sqlalchemy.engine import Connection
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column

from waywell.config import Settings, get_settings

logger = logging.getLogger(__name__)

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
AFTER_COMMIT_KEY = "after_commit_callbacks"


def get_current_time() -> datetime:
    return datetime.now(UTC)


PrimaryKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "pool_timeout": settings.database_pool_timeout_seconds,
        "pool_pre_ping": True,
        # Parameters hold e-mail addresses, positions and needs, which must not reach a log.
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": 5,
            # Prepare only on request: a generic plan slows down text search, as does JIT.
            "prepare_threshold": sys.maxsize,
            "options": "-c jit=off -c timezone=UTC",
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), include_name=is_migrated_object)
    with app.app_context():
        event.listen(db.engine, "begin", apply_statement_timeout)
        event.listen(db.engine, "do_execute", execute_prepared_statement)


def is_migrated_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the broker's tables, which kombu creates itself."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def apply_statement_timeout(connection: Connection) -> None:
    """Limit statements in a request; commands and jobs run without a timeout."""
    timeout_seconds = get_settings().statement_timeout_seconds if has_request_context() else 0
    if connection.info.get("statement_timeout_seconds") == timeout_seconds:
        return
    # Set outside the transaction so that the value persists on the pooled connection.
    driver_connection = connection.connection.driver_connection
    assert driver_connection is not None
    driver_connection.execute(f"SET statement_timeout = '{timeout_seconds}s'")
    driver_connection.commit()
    connection.info["statement_timeout_seconds"] = timeout_seconds


def execute_prepared_statement(
    cursor: Cursor, statement: str, parameters: Any, context: DefaultExecutionContext | None
) -> bool:
    """Prepare a statement that has the execution option `prepare`. True means that it has run."""
    if context is None or not context.execution_options.get("prepare"):
        return False
    cursor.execute(statement, parameters, prepare=True)
    return True


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it.

    The callback must not use `db.session`. Its failure is logged and does not fail the request,
    whose write is already durable.
    """
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")


@event.listens_for(Session, "after_transaction_end")
def discard_commit_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(AFTER_COMMIT_KEY, None)
