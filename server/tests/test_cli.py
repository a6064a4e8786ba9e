import os
import subprocess
import sys
from pathlib import Path

import pytest
from werkzeug import Response

from tests.support.database import build_environment
from tests.support.factories import build_rows

SERVER_DIRECTORY = Path(__file__).parent.parent
FLASK = "flask --app paletta.app"
DATABASE_COMMANDS = [f"{FLASK} db upgrade", f"{FLASK} refresh", f"{FLASK} scheduler"]


def get_error_line(command, database_url):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=os.environ | build_environment(database_url),
        capture_output=True,
        text=True,
        timeout=60,
    )
    assert result.returncode == 1
    [line] = result.stderr.splitlines()
    return line


@pytest.mark.parametrize("command", [f"{FLASK} refresh", "gunicorn"])
def test_missing_database_url_gives_one_line(command):
    assert "Set DATABASE_URL" in get_error_line(command, "")


@pytest.mark.parametrize("command", DATABASE_COMMANDS)
def test_unreachable_database_gives_one_line_without_the_password(command):
    line = get_error_line(command, "postgresql://user:secret@127.0.0.1:1/paletta")
    assert "start PostgreSQL" in line
    assert "secret" not in line


def test_unmigrated_database_gives_one_line(empty_database_url):
    assert "npm run server:migrate" in get_error_line(f"{FLASK} refresh", empty_database_url)


def test_refresh_fetches_both_sources(app, client):
    assert app.test_cli_runner().invoke(args=["refresh"]).exit_code == 0
    assert [each["ok"] for each in client.get("/health").json["sources"]] == [True, True]


def test_one_failing_source_does_not_stop_the_other(app, source, client):
    source.fault = lambda request, body: Response(body, 404 if "ministry" in request.path else 200)
    assert app.test_cli_runner().invoke(args=["refresh"]).exit_code == 1
    assert [each["ok"] for each in client.get("/health").json["sources"]] == [False, True]


@pytest.mark.parametrize(("options", "exit_code"), [([], 1), (["--force"], 0)])
def test_mass_removal_needs_force(app, source, import_rows, options, exit_code):
    import_rows(build_rows(5))
    source.rows = []
    assert app.test_cli_runner().invoke(args=["refresh", *options]).exit_code == exit_code
