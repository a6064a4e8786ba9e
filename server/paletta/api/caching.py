"""Serves list responses from memory for as long as their source's revision is unchanged.

A request costs one primary-key query. Every worker therefore shows a refresh as soon as it
commits, and builds and compresses each response once per refresh.
"""

import hashlib
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from threading import Condition, Lock
from typing import Any
from uuid import UUID

from cachetools import LRUCache, cached
from flask import Flask, Response, current_app, g, request
from flask_compress import Compress
from sqlalchemy import bindparam, select
from sqlalchemy.exc import DBAPIError

from paletta.config import AUTOCOMMIT_BIND
from paletta.domain import Source
from paletta.models import ListSnapshot, db

# `since` is chosen by the client, so each cache is bounded by size.
MAX_CACHE_BYTES = 32 * 1024 * 1024
# Phones revalidate every time. A CDN may answer for one minute.
CACHE_CONTROL = "public, max-age=0, s-maxage=60, must-revalidate"

_REVISION_QUERY = select(ListSnapshot.revision).where(ListSnapshot.source == bindparam("source"))

BodyLoader = Callable[[Any], dict[str, Any]]


@dataclass(frozen=True, slots=True)
class _Body:
    content: bytes
    etag: str


def _get_entry_size(content: bytes) -> int:
    """Return the length of `content` plus an allowance for the entry's key and objects."""
    return len(content) + 1024


class _CompressedBodyCache:
    """Flask-Compress's cache backend, keyed by encoding and ETag."""

    def __init__(self) -> None:
        self._entries = LRUCache[str, bytes](MAX_CACHE_BYTES, getsizeof=_get_entry_size)
        self._lock = Lock()

    def get(self, key: str) -> bytes | None:
        with self._lock:
            return self._entries.get(key)

    def set(self, key: str, value: bytes) -> None:
        with self._lock:
            self._entries[key] = value


compress = Compress()


def init_compression(app: Flask) -> None:
    app.config.update(
        COMPRESS_REGISTER=False,
        COMPRESS_ALGORITHM=["br", "gzip"],
        COMPRESS_BR_LEVEL=6,
        COMPRESS_CACHE_BACKEND=_CompressedBodyCache,
        COMPRESS_CACHE_KEY=lambda _request: g.etag,
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )
    compress.init_app(app)


def build_cached_response(source: Source, load_body: BodyLoader, since: Hashable) -> Response:
    """Return `load_body(since)` as JSON, or a 304. The body must depend on `source` alone."""
    body = _build_body(_load_revision(source), load_body, since)
    g.etag = body.etag
    # The ETag is weak because it stands for every encoding of the body.
    headers = {"ETag": f'W/"{body.etag}"', "Cache-Control": CACHE_CONTROL}
    if request.if_none_match.contains_weak(body.etag):
        return Response(status=304, headers=headers)
    return Response(body.content, headers=headers, content_type="application/json")


def _load_revision(source: Source) -> UUID | None:
    try:
        return _query_revision(source)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
    return _query_revision(source)  # The database restarted, and the pool now reconnects.


def _query_revision(source: Source) -> UUID | None:
    with db.engines[AUTOCOMMIT_BIND].connect() as connection:
        return connection.scalar(_REVISION_QUERY, {"source": source})


# The condition makes concurrent requests for one missing entry wait for a single build.
@cached(
    LRUCache[Hashable, _Body](
        MAX_CACHE_BYTES, getsizeof=lambda body: _get_entry_size(body.content)
    ),
    condition=Condition(),
)
def _build_body(_revision: UUID | None, load_body: BodyLoader, since: Hashable) -> _Body:
    # One database snapshot for all queries, so that a refresh cannot commit between them.
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    content = current_app.json.dumps(
        load_body(since), ensure_ascii=False, separators=(",", ":")
    ).encode()
    return _Body(content, hashlib.blake2b(content, digest_size=12).hexdigest())
