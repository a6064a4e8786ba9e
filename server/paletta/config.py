"""Reads the server's settings from environment variables."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

OFFICIAL_MINISTRY_URL = "https://scioperi.mit.gov.it/scioperi"
OFFICIAL_SCHOOLS_URL = "https://gepas-api.perlapa.gov.it/api/Public/Scioperi/Pubblicati"
FETCH_DEADLINE_SECONDS = 45
DEFAULT_MAIL_PORT = 587
MAIL_SECURITY_MODES = ("starttls", "tls", "none")
# A second engine on the same database, on which a query is one round trip: no ping, BEGIN or
# ROLLBACK. Every list request uses it.
AUTOCOMMIT_BIND = "autocommit"

# Without these timeouts, a request waits for minutes on a database host that drops packets.
_CONNECT_ARGUMENTS = {"connect_timeout": 3, "tcp_user_timeout": 5000}


class ConfigError(Exception):
    """An environment variable is missing or invalid. The message is one line."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration for `environment`. An empty value counts as unset."""
    settings = {name: value.strip() for name, value in environment.items() if value.strip()}
    database_url = parse_database_url(settings.get("DATABASE_URL", ""))
    return {
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {"connect_args": _CONNECT_ARGUMENTS, "pool_pre_ping": True},
        "SQLALCHEMY_BINDS": {
            AUTOCOMMIT_BIND: {
                "url": database_url,
                "connect_args": _CONNECT_ARGUMENTS,
                "isolation_level": "AUTOCOMMIT",
                "skip_autocommit_rollback": True,
            }
        },
        "MINISTRY_URL": settings.get("MINISTRY_URL", OFFICIAL_MINISTRY_URL),
        "SCHOOLS_URL": settings.get("SCHOOLS_URL", OFFICIAL_SCHOOLS_URL),
        "FETCH_DEADLINE_SECONDS": FETCH_DEADLINE_SECONDS,
        **_load_mail_config(settings),
    }


def parse_database_url(text: str) -> URL:
    """Return the engine URL, with the psycopg2 driver, for a plain PostgreSQL URL."""
    error = ConfigError("Set DATABASE_URL to a URL such as postgresql://localhost/paletta.")
    if not text.startswith(("postgresql://", "postgres://")):
        raise error
    try:
        return make_url(text).set(drivername="postgresql+psycopg2")
    except (ArgumentError, ValueError):
        raise error from None


def _load_mail_config(settings: Mapping[str, str]) -> dict[str, Any]:
    if "MAIL_SERVER" not in settings:
        return {"OPERATOR_EMAIL": None}
    for name in ("MAIL_SENDER", "OPERATOR_EMAIL"):
        if name not in settings:
            raise ConfigError(f"Set {name} to a mail address, or unset MAIL_SERVER.")
    port = settings.get("MAIL_PORT", str(DEFAULT_MAIL_PORT))
    if not port.isdecimal():
        raise ConfigError(f"Set MAIL_PORT to a port number, not {port!r}.")
    security = settings.get("MAIL_SECURITY", "starttls").lower()
    if security not in MAIL_SECURITY_MODES:
        raise ConfigError(f"Set MAIL_SECURITY to one of {MAIL_SECURITY_MODES}, not {security!r}.")
    return {
        "OPERATOR_EMAIL": settings["OPERATOR_EMAIL"],
        "MAIL_DEFAULT_SENDER": settings["MAIL_SENDER"],
        "MAIL_SERVER": settings["MAIL_SERVER"],
        "MAIL_PORT": int(port),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": settings.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": settings.get("MAIL_PASSWORD"),
    }
