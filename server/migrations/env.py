"""Runs migrations on the app's database, for `flask db`."""

from alembic import context

from paletta.cli import explain_database_errors
from paletta.models import db

with explain_database_errors(), db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
