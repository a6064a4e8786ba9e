"""Creates and drops a database of its own, for the tests and the benchmark."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import NullPool, create_engine, text

from paletta.app import create_app
from paletta.cli import explain_database_errors
from paletta.config import parse_database_url
from paletta.models import db

DEFAULT_ADMIN_URL = "postgresql://localhost/postgres"
# Port 1 refuses connections, so a source that a test does not set is never the official one.
UNREACHABLE_URL = "http://127.0.0.1:1/"


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database. DATABASE_URL is used only to create and drop it."""
    admin_url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_ADMIN_URL)
    engine = create_engine(admin_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    name = f"paletta_test_{uuid4().hex}"
    with explain_database_errors(), engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    try:
        url = admin_url.set(drivername="postgresql", database=name)
        yield url.render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def build_environment(database_url: str, **overrides: str) -> dict[str, str]:
    """Return server settings that reach no real source and no real mail server."""
    return {
        "DATABASE_URL": database_url,
        "MINISTRY_URL": UNREACHABLE_URL,
        "SCHOOLS_URL": UNREACHABLE_URL,
        "MAIL_SERVER": "",
    } | overrides


@contextmanager
def open_app(database_url: str, **overrides: str) -> Iterator[Flask]:
    app = create_app(build_environment(database_url, **overrides))
    try:
        yield app
    finally:
        with app.app_context():
            for engine in db.engines.values():
                engine.dispose()


def migrate_database(database_url: str) -> None:
    with open_app(database_url) as app, app.app_context():
        upgrade()


def delete_all_rows(app: Flask) -> None:
    with app.app_context(), db.session.begin():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
