"""Downloads the pages of one list within one deadline."""

import time
from collections.abc import Mapping
from typing import Any

import requests
import urllib3
from requests.adapters import HTTPAdapter

from paletta.sources.deadline import call_with_deadline
from paletta.sources.errors import ErrorCode, FetchError

USER_AGENT = "Paletta/1.0 (independent strike information app)"
CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 20
MAX_PAGE_BYTES = 5 * 1024 * 1024
READ_SIZE_BYTES = 64 * 1024

_RETRY = urllib3.Retry(
    total=2,
    status_forcelist=range(500, 600),
    backoff_factor=0.5,
    raise_on_status=False,
    respect_retry_after_header=False,
)

Query = Mapping[str, str | int]


class Downloader:
    """Downloads pages of `url`. The deadline starts on construction and covers every page."""

    def __init__(self, url: str, deadline_seconds: float) -> None:
        self._url = url
        self._deadline_seconds = deadline_seconds
        self._expires_at = time.monotonic() + deadline_seconds

    def download_page(self, query: Query, media_type: str) -> str:
        """Return the body of a 200 response, or raise FetchError."""
        try:
            body = call_with_deadline(
                lambda: self._request_page(query, media_type), self._get_remaining_seconds()
            )
        except TimeoutError:
            detail = f"fetch exceeded deadline_seconds={self._deadline_seconds}"
            raise FetchError(ErrorCode.TIMEOUT, detail) from None
        except (requests.Timeout, urllib3.exceptions.ReadTimeoutError) as error:
            raise FetchError(ErrorCode.TIMEOUT, str(error)) from error
        except (requests.RequestException, urllib3.exceptions.HTTPError) as error:
            raise FetchError(ErrorCode.CONNECTION_ERROR, str(error)) from error
        return body.decode(errors="replace")

    def _get_remaining_seconds(self) -> float:
        return self._expires_at - time.monotonic()

    def _request_page(self, query: Query, media_type: str) -> bytes:
        with requests.Session() as session:
            for scheme in ("http://", "https://"):
                session.mount(scheme, HTTPAdapter(max_retries=_RETRY))
            with session.get(
                self._url,
                params=query,
                headers={"User-Agent": USER_AGENT, "Accept": media_type},
                timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS),
                hooks={"response": _discard_redirect_body},
                stream=True,
            ) as response:
                if response.status_code != requests.codes.ok:
                    detail = f"status={response.status_code} from {response.url}"
                    raise FetchError(ErrorCode.HTTP_ERROR, detail)
                return self._read_body(response)

    def _read_body(self, response: requests.Response) -> bytes:
        body = bytearray()
        # read1 returns whatever has arrived, so an abandoned download also ends at the deadline.
        while chunk := response.raw.read1(READ_SIZE_BYTES, decode_content=True):
            body += chunk
            if len(body) > MAX_PAGE_BYTES:
                raise FetchError(ErrorCode.TOO_LARGE, f"page exceeds {MAX_PAGE_BYTES=}")
            if self._get_remaining_seconds() <= 0:
                raise TimeoutError
        return bytes(body)


def _discard_redirect_body(response: requests.Response, **_options: Any) -> None:
    """Keep requests from reading the body of a redirect, which it does with no size limit."""
    if response.is_redirect:
        response.close()
