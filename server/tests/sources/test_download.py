import gzip
import time
from threading import Event

import pytest
from werkzeug import Response

from paletta.sources.download import MAX_PAGE_BYTES, Downloader
from paletta.sources.errors import FetchError
from tests.support.sockets import find_free_port, serve_tcp

DEADLINE_SECONDS = 30
SHORT_DEADLINE_SECONDS = 0.3


def download_page(origin, deadline_seconds=DEADLINE_SECONDS):
    return Downloader(f"{origin}/ministry", deadline_seconds).download_page(
        {"page": 1}, "text/html"
    )


def get_error_code(origin, deadline_seconds=DEADLINE_SECONDS):
    with pytest.raises(FetchError) as raised:
        download_page(origin, deadline_seconds)
    return raised.value.code


def test_user_agent_names_the_app(source):
    download_page(source.origin)
    assert source.requests[0].headers["User-Agent"].startswith("Paletta/")


def test_body_is_decoded_as_utf8_without_a_declared_charset(source):
    source.fault = lambda *_: Response("Modalità".encode(), content_type="text/html")
    assert download_page(source.origin) == "Modalità"


def test_third_attempt_can_succeed_after_two_server_errors(source):
    source.fault = lambda *_: Response("ok", 200 if len(source.requests) == 3 else 502)
    assert download_page(source.origin) == "ok"


@pytest.mark.parametrize(("status", "request_count"), [(503, 3), (404, 1), (403, 1), (204, 1)])
def test_only_server_errors_are_retried(source, status, request_count):
    source.fault = lambda *_: Response(status=status, headers={"Retry-After": "3600"})
    assert get_error_code(source.origin) == "http_error"
    assert len(source.requests) == request_count


def test_closed_connection_is_retried_twice():
    connections = []
    with serve_tcp(connections.append) as port:
        assert get_error_code(f"http://127.0.0.1:{port}") == "connection_error"
    assert len(connections) == 3


def test_refused_connection_is_a_connection_error():
    assert get_error_code(f"http://127.0.0.1:{find_free_port()}") == "connection_error"


def test_body_shorter_than_content_length_fails():
    def send_short_body(connection):
        connection.recv(65536)
        connection.sendall(b"HTTP/1.1 200 OK\r\nContent-Length: 100\r\n\r\n<html>")

    with serve_tcp(send_short_body) as port:
        assert get_error_code(f"http://127.0.0.1:{port}") == "connection_error"


@pytest.mark.parametrize(
    ("prefix", "repeated_bytes"),
    [
        pytest.param(b"", b"", id="hangs"),
        pytest.param(b"HTTP/1.1 200 OK\r\nX-Padding: ", b"x", id="drips headers"),
        pytest.param(b"HTTP/1.1 200 OK\r\n\r\n", b"x", id="drips body"),
    ],
)
def test_endless_response_fails_at_the_deadline(prefix, repeated_bytes):
    has_finished = Event()

    def send_slowly(connection):
        connection.sendall(prefix)
        while not has_finished.wait(0.02):
            connection.sendall(repeated_bytes)

    with serve_tcp(send_slowly) as port:
        error_code = get_error_code(f"http://127.0.0.1:{port}", SHORT_DEADLINE_SECONDS)
        has_finished.set()
    assert error_code == "timeout"


def test_deadline_is_shared_by_all_pages(source):
    downloader = Downloader(f"{source.origin}/ministry", SHORT_DEADLINE_SECONDS)
    time.sleep(SHORT_DEADLINE_SECONDS)
    with pytest.raises(FetchError, match="timeout"):
        downloader.download_page({"page": 2}, "text/html")


def test_body_at_the_size_limit_is_accepted(source):
    source.fault = lambda *_: Response(b"x" * MAX_PAGE_BYTES)
    assert len(download_page(source.origin)) == MAX_PAGE_BYTES


def test_oversized_body_fails(source):
    source.fault = lambda *_: Response(b"x" * (MAX_PAGE_BYTES + 1))
    assert get_error_code(source.origin) == "too_large"


def test_size_limit_applies_after_decompression(source):
    body = gzip.compress(b"x" * (MAX_PAGE_BYTES + 1))
    source.fault = lambda *_: Response(body, headers={"Content-Encoding": "gzip"})
    assert get_error_code(source.origin) == "too_large"


def test_redirect_is_followed_without_reading_its_endless_body(source):
    def redirect_once(request, _body):
        if "moved" in request.args:
            return Response("ok")
        return Response(iter(lambda: b"x", None), 302, {"Location": "/ministry?page=1&moved"})

    source.fault = redirect_once
    assert download_page(source.origin) == "ok"
