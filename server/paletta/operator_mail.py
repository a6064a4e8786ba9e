"""Tells the operator when a source starts failing and when it recovers."""

import logging
import ssl
from smtplib import SMTP, SMTP_SSL

from flask import current_app
from flask_mail import Connection, Message

from paletta.domain import Source
from paletta.sources.credits import CREDITS
from paletta.sources.errors import FetchError
from paletta.sources.text import normalize_whitespace

SMTP_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout, and sends the password to any certificate."""

    def configure_host(self) -> SMTP:
        settings, context = self.mail, ssl.create_default_context()
        address = settings.server, settings.port
        host: SMTP
        if settings.use_ssl:
            host = SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.use_tls:
            host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host


def report_failure(source: Source, failure: FetchError) -> None:
    _send_mail(
        f"Paletta: the {source} source is failing ({failure.code})",
        f"The list at {CREDITS[source].url} could not be imported.\n\n"
        f"{normalize_whitespace(failure.detail)}\n\n"
        "The stored strikes are unchanged, and the app does not show NO STRIKE from this source. "
        "The scheduler retries until a fetch succeeds; one more mail reports the recovery.\n",
    )


def report_recovery(source: Source) -> None:
    _send_mail(
        f"Paletta: the {source} source has recovered",
        f"The list at {CREDITS[source].url} was imported.\n",
    )


def _send_mail(subject: str, body: str) -> None:
    """Send plain text. Only `body` may hold source text, so none reaches a header."""
    recipient = current_app.config["OPERATOR_EMAIL"]
    if recipient is None:
        logger.warning("%s. No mail was sent: MAIL_SERVER is not set.", subject)
        return
    try:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[recipient], body=body))
    except OSError as error:  # includes SMTPException, SSLError and TimeoutError
        logger.error("%s. The mail could not be sent: %r", subject, error)
