"""Gives every failed request the same JSON shape."""

import logging
from typing import Any, NoReturn, cast

from flask import Flask, Response, jsonify
from marshmallow import ValidationError
from sqlalchemy import exc
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest, HTTPException, ServiceUnavailable

from paletta.api.schemas import ErrorSchema

RETRY_AFTER_SECONDS = 30

logger = logging.getLogger(__name__)


class InvalidParameterError(BadRequest):
    def __init__(self, parameter: str, reason: str) -> None:
        super().__init__(f"Query parameter '{parameter}' {reason}.")
        self.parameter = parameter


class QueryParser(FlaskParser):
    DEFAULT_VALIDATION_STATUS = 400

    def handle_error(self, error: ValidationError, *_args: Any, **_kwargs: Any) -> NoReturn:
        reasons_by_parameter = cast(dict[str, list[str]], error.messages_dict["query"])
        parameter, reasons = next(iter(reasons_by_parameter.items()))
        raise InvalidParameterError(parameter, reasons[0])


def register_error_handlers(app: Flask) -> None:
    # Flask passes an unhandled exception to the HTTPException handler as a generic 500.
    app.register_error_handler(HTTPException, _handle_http_error)
    for error_class in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(error_class, _handle_database_error)


def _handle_http_error(error: HTTPException) -> Response:
    body = {
        "code": error.code,
        "status": error.name,
        "message": error.description,
        "parameter": error.parameter if isinstance(error, InvalidParameterError) else None,
    }
    response = jsonify(ErrorSchema().dump(body))
    response.status_code = error.code or 500
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    response.cache_control.no_store = True
    return response


def _handle_database_error(error: Exception) -> Response:
    logger.error("Database unavailable: %s", str(error).partition("\n")[0])
    return _handle_http_error(
        ServiceUnavailable("The database is unavailable.", retry_after=RETRY_AFTER_SECONDS)
    )
