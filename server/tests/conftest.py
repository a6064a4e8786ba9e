"""Fixtures for the tests that need PostgreSQL or a source. None of them is automatic."""

from contextlib import contextmanager

import pytest

from paletta.domain import Source
from paletta.ingest.refresh import refresh_source
from tests.support.database import (
    create_temporary_database,
    delete_all_rows,
    migrate_database,
    open_app,
)
from tests.support.factories import LIST_DATE
from tests.support.source_server import start_source_server


@contextmanager
def create_database_or_exit():
    try:
        with create_temporary_database() as url:
            yield url
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def database_url():
    with create_database_or_exit() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def empty_database_url():
    with create_database_or_exit() as url:
        yield url


@pytest.fixture
def source():
    with start_source_server() as server:
        yield server


@pytest.fixture
def settings():
    """Environment variables for the app. A test module overrides this fixture to add some."""
    return {}


@pytest.fixture
def app(database_url, source, settings):
    # Refreshes commit and run concurrently, so rows are deleted rather than rolled back.
    with open_app(database_url, **source.get_environment(), **settings) as app:
        yield app
        delete_all_rows(app)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def refresh(app):
    def run_refresh(source=Source.TRANSPORT, *, force=False):
        with app.app_context():
            return refresh_source(source, force=force)

    return run_refresh


@pytest.fixture
def import_rows(source, refresh, client):
    """Publish `rows`, refresh, and return every stored strike as the API shows it."""

    def run_import(rows, list_date=LIST_DATE, *, force=False):
        source.rows, source.list_date = rows, list_date
        refresh(force=force)
        return client.get("/strikes?since=2000-01-01").json["strikes"]

    return run_import
