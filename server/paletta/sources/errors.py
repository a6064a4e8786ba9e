"""The ways in which a fetch fails."""

from enum import StrEnum


class ErrorCode(StrEnum):
    """The public `snapshot.error` values."""

    CONNECTION_ERROR = "connection_error"
    TIMEOUT = "timeout"
    HTTP_ERROR = "http_error"
    TOO_LARGE = "too_large"
    INVALID_FORMAT = "invalid_format"
    INCOMPLETE_LIST = "incomplete_list"
    MASS_REMOVAL = "mass_removal"
    INTERNAL_ERROR = "internal_error"


class FetchError(Exception):
    """A list cannot be trusted. `code` is public; `detail` is for the log and the operator."""

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(f"{code}: {detail}")
        self.code = code
        self.detail = detail
