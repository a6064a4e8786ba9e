import ssl
import subprocess
from contextlib import contextmanager
from email import message_from_bytes, policy
from threading import Event

import pytest
from aiosmtpd.controller import Controller
from werkzeug import Response

from paletta import operator_mail
from paletta.domain import Source
from paletta.sources.errors import ErrorCode, FetchError
from tests.support.database import open_app
from tests.support.sockets import find_free_port, serve_tcp


class Inbox(list):
    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def serve_smtp(inbox, **options):
    controller = Controller(inbox, "127.0.0.1", find_free_port(), ready_timeout=30, **options)
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()


def build_mail_settings(port):
    return {
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(port),
        "MAIL_SECURITY": "none",
        "MAIL_SENDER": "paletta@example.org",
        "OPERATOR_EMAIL": "operator@example.org",
    }


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def settings(inbox):
    with serve_smtp(inbox) as port:
        yield build_mail_settings(port)


def test_one_mail_on_failing_and_one_on_recovery(source, refresh, inbox):
    for status in (200, 404, 404, 403, 200, 200):
        source.fault = lambda _request, body, status=status: Response(body, status)
        refresh()
    assert [(message["To"], message["Subject"]) for message in inbox] == [
        ("operator@example.org", "Paletta: the transport source is failing (http_error)"),
        ("operator@example.org", "Paletta: the transport source has recovered"),
    ]


def test_failure_of_the_first_fetch_is_reported(source, refresh, inbox):
    source.school_strikes = []
    refresh(Source.SCHOOLS)
    assert "schools source is failing" in inbox[0]["Subject"]


def test_source_text_stays_plain_text_in_the_body(app, inbox):
    failure = FetchError(ErrorCode.INVALID_FORMAT, "<b>à</b>\r\nBcc: other@example.org\x00\x1b")
    with app.app_context():
        operator_mail.report_failure(Source.TRANSPORT, failure)
    [message] = inbox
    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)
    assert "<b>à</b> Bcc: other@example.org" in message.get_content().splitlines()


def test_without_mail_settings_a_line_is_logged(database_url, caplog):
    with open_app(database_url) as app, app.app_context():
        operator_mail.report_recovery(Source.TRANSPORT)
    assert "has recovered. No mail was sent" in caplog.text


def test_hanging_mail_server_is_logged_and_blocks_nothing(database_url, caplog, monkeypatch):
    monkeypatch.setattr(operator_mail, "SMTP_TIMEOUT_SECONDS", 0.2)
    has_finished = Event()
    with (
        serve_tcp(lambda _connection: has_finished.wait()) as port,
        open_app(database_url, **build_mail_settings(port)) as app,
        app.app_context(),
    ):
        operator_mail.report_recovery(Source.TRANSPORT)
        has_finished.set()
    assert "could not be sent" in caplog.text


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "localhost.pem"
    key_path = path.with_suffix(".key")
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=localhost"]
    subprocess.run([*command, "-keyout", key_path, "-out", path], check=True, capture_output=True)
    return path


@pytest.mark.parametrize(
    ("security", "option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
@pytest.mark.parametrize("is_trusted", [True, False])
def test_mail_is_sent_only_to_a_trusted_certificate(
    database_url, inbox, certificate_path, monkeypatch, security, option, is_trusted
):
    if is_trusted:
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))
    overrides = {"MAIL_SERVER": "localhost", "MAIL_SECURITY": security}
    with (
        serve_smtp(inbox, **{option: context}) as port,
        open_app(database_url, **build_mail_settings(port) | overrides) as app,
        app.app_context(),
    ):
        operator_mail.report_recovery(Source.TRANSPORT)
    assert bool(inbox) is is_trusted
