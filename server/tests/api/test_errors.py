from unittest.mock import ANY

import pytest
from sqlalchemy import make_url

from tests.support.database import open_app
from tests.support.sockets import TcpProxy, serve_tcp

PATHS = ["/strikes", "/schools", "/changes", "/health"]


def assert_error(response, code, parameter=None):
    assert response.status_code == code
    assert response.json == {"code": code, "status": ANY, "message": ANY, "parameter": parameter}
    assert response.cache_control.no_store


@pytest.mark.parametrize(
    "url",
    [
        "/strikes?since=tomorrow",
        "/strikes?since=2027-02-30",
        "/strikes?since=",
        "/schools?since=%00",
        "/changes?since=-1",
        "/changes?since=1.5",
        "/changes?since=2027-03-10",
        pytest.param("/changes?since=" + "9" * 5000, id="5000 digits"),
    ],
)
def test_invalid_since_is_a_400_that_names_the_parameter(client, url):
    response = client.get(url)
    assert_error(response, 400, "since")
    assert "'since' must be" in response.json["message"]


def test_unknown_parameter_is_ignored(client):
    assert client.get("/strikes?other=1").status_code == 200


def test_unknown_path_is_a_404(client):
    assert_error(client.get("/unknown"), 404)


def test_write_method_is_a_405_that_lists_the_allowed_ones(client):
    response = client.post("/strikes")
    assert_error(response, 405)
    assert "GET" in response.allow


def test_unexpected_exception_is_a_500_without_its_text(app, client):
    @app.get("/failing")
    def raise_error():
        raise RuntimeError("internal detail")

    response = client.get("/failing")
    assert_error(response, 500)
    assert "internal detail" not in response.text


@pytest.mark.parametrize("path", [*PATHS, "/unknown"])
def test_any_origin_may_read_the_response(client, path):
    assert client.get(path).headers["Access-Control-Allow-Origin"] == "*"


@pytest.fixture
def proxy(database_url):
    url = make_url(database_url)
    return TcpProxy((url.host or "127.0.0.1", url.port or 5432))


@pytest.fixture
def proxied_client(database_url, proxy):
    with serve_tcp(proxy.forward_connection) as port:
        url = make_url(database_url).set(host="127.0.0.1", port=port)
        with open_app(url.render_as_string(hide_password=False)) as app:
            yield app.test_client()


@pytest.mark.parametrize("path", PATHS)
def test_database_outage_is_a_503_until_the_database_returns(proxied_client, proxy, path):
    assert proxied_client.get(path).status_code == 200
    proxy.disable()
    assert_error(proxied_client.get(path), 503)
    proxy.enable()
    assert proxied_client.get(path).status_code == 200


@pytest.mark.parametrize("path", PATHS)
def test_database_restart_between_requests_fails_none(proxied_client, proxy, path):
    proxied_client.get(path)
    proxy.disable()
    proxy.enable()
    assert proxied_client.get(path).status_code == 200
