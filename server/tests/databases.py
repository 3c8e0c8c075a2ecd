"""Temporary databases on the PostgreSQL server that `DATABASE_URL` names."""

import os
import uuid
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/postgres"


@contextmanager
def create_database():
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    database_name = f"waywell_test_{uuid.uuid4().hex[:12]}"
    with psycopg.connect(server_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        yield make_url(server_url).set(database=database_name).render_as_string(False)
        connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
