"""The `flask refresh` and `flask scheduler` commands."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import click
from apscheduler.schedulers.blocking import BlockingScheduler
from flask.cli import ScriptInfo, pass_script_info, with_appcontext
from psycopg2.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError

from paletta.domain import ROME, Source
from paletta.ingest.refresh import refresh_source
from paletta.models import db, load_snapshot
from paletta.scheduler import schedule_refreshes


@contextmanager
def explain_database_errors() -> Iterator[None]:
    """Exit with one line that says what to do when the database is unreachable or unmigrated."""
    try:
        yield
    except OperationalError as error:
        reason = str(error.orig).strip().partition("\n")[0]
        sys.exit(f"Cannot use the database: start PostgreSQL, or correct DATABASE_URL ({reason}).")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        sys.exit("The database has no tables. Run: npm run server:migrate")


@click.command("refresh")
@click.option("--force", is_flag=True, help="Accept a list that removes most upcoming strikes.")
@with_appcontext
def refresh_sources(force: bool) -> None:
    """Fetch both sources once. The exit status is 1 when either fails."""
    with explain_database_errors():
        results = [refresh_source(source, force=force) for source in Source]
    if not all(results):
        sys.exit(1)


@click.command("scheduler")
@pass_script_info
@with_appcontext
def run_scheduler(script_info: ScriptInfo) -> None:
    """Fetch both sources now, every 6 hours, and daily at 05:30 Rome time."""
    with explain_database_errors(), db.session.begin():
        load_snapshot(Source.TRANSPORT)  # A wrong setting fails at start, not in the first job.
    scheduler = BlockingScheduler(timezone=ROME)
    schedule_refreshes(scheduler, script_info.load_app())
    scheduler.start()
