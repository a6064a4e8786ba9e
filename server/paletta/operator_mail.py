"""Tells the operator when a source starts failing and when it recovers."""

import logging

from flask import current_app
from flask_mail import Mail, Message

from paletta.deadline import call_with_deadline
from paletta.domain import Source
from paletta.sources.credits import CREDITS
from paletta.sources.errors import FetchError
from paletta.sources.text import normalize_whitespace

SEND_DEADLINE_SECONDS = 15

logger = logging.getLogger(__name__)
mail = Mail()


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
    message = Message(subject, recipients=[recipient], body=body)
    context = current_app.app_context()

    def send_message() -> None:
        with context:
            mail.send(message)

    try:
        # Flask-Mail sets no socket timeout.
        call_with_deadline(send_message, SEND_DEADLINE_SECONDS)
    except OSError as error:  # includes SMTPException and TimeoutError
        logger.error("%s. The mail could not be sent: %r", subject, error)
