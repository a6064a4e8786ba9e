import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from paletta.models import db
from tests.support.database import open_app


@pytest.fixture(autouse=True)
def _enter_app_context(empty_database_url):
    with open_app(empty_database_url) as app, app.app_context():
        yield


def test_migrations_apply_to_an_empty_database_and_match_the_models():
    upgrade()
    with db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        assert compare_metadata(context, db.metadata) == []


def test_downgrade_drops_every_table():
    upgrade()
    downgrade(revision="base")
    assert inspect(db.engine).get_table_names() == ["alembic_version"]
