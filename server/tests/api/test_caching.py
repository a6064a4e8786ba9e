import gzip

import pytest
from werkzeug import Response

from paletta.api import strikes as strikes_module
from paletta.change_log import load_cursor
from tests.support.factories import build_row, build_rows

PATHS = ["/strikes", "/schools", "/changes"]
GZIP = {"Accept-Encoding": "gzip"}


@pytest.mark.parametrize("path", PATHS)
def test_unchanged_response_is_a_304(import_rows, client, path):
    import_rows(build_rows(3))
    etag = client.get(path, headers=GZIP).headers["ETag"]
    response = client.get(path, headers=GZIP | {"If-None-Match": etag})
    assert (response.status_code, response.data, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize("path", PATHS)
def test_only_a_shared_cache_may_answer_without_revalidating(client, path):
    response = client.get(path)
    assert (response.cache_control.max_age, response.cache_control.s_maxage) == (0, 60)
    assert response.headers["Vary"] == "Accept-Encoding"


def test_refresh_replaces_the_compressed_response_at_once(import_rows, client):
    import_rows(build_rows(3))
    etag = client.get("/strikes", headers=GZIP).headers["ETag"]
    import_rows(build_rows(4))
    response = client.get("/strikes", headers=GZIP | {"If-None-Match": etag})
    assert gzip.decompress(response.data).count(b'"staffIt"') == 4


def test_failed_refresh_replaces_the_response_at_once(import_rows, source, client):
    import_rows([])
    assert client.get("/strikes").json["snapshot"]["ok"] is True
    source.fault = lambda *_: Response(status=404)
    import_rows([])
    assert client.get("/strikes").json["snapshot"]["ok"] is False


def test_compressed_body_equals_the_plain_one(import_rows, client):
    import_rows(build_rows(3))
    compressed = client.get("/strikes", headers=GZIP)
    assert compressed.headers["Content-Encoding"] == "gzip"
    assert gzip.decompress(compressed.data) == client.get("/strikes").data


def test_refresh_during_a_request_does_not_pair_old_strikes_with_a_new_cursor(
    source, refresh, client, monkeypatch
):
    def refresh_and_load_cursor():
        source.rows = [build_row()]
        refresh()
        return load_cursor()

    refresh()
    monkeypatch.setattr(strikes_module, "load_cursor", refresh_and_load_cursor)
    body = client.get("/strikes").json
    assert (body["strikes"], body["cursor"]) == ([], 0)
