"""The application factory."""

import logging
import os
import sys
from collections.abc import Mapping
from pathlib import Path

from flask import Flask
from flask_mail import Mail
from flask_migrate import Migrate

from paletta.api.routes import register_api
from paletta.cli import refresh_sources, run_scheduler
from paletta.config import ConfigError, load_config
from paletta.models import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Build the app without connecting to the database or to a source."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("paletta").setLevel(logging.INFO)
    app = Flask(__name__, static_folder=None)
    try:
        app.config.update(load_config(environment))
    except ConfigError as error:
        sys.exit(str(error))
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    register_api(app)
    app.cli.add_command(refresh_sources)
    app.cli.add_command(run_scheduler)
    return app
