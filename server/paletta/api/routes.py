"""Assembles the API. Nothing here needs a database until a request arrives."""

import flask_smorest
from flask import Flask, Response

from paletta.api import changes, health, schools, strikes
from paletta.api.caching import init_compression
from paletta.api.errors import register_error_handlers
from paletta.api.schemas import ErrorSchema


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Paletta API", API_VERSION="1.0.0", OPENAPI_VERSION="3.1.0")
    api = Api(app)
    for resource in (strikes, schools, changes, health):
        api.register_blueprint(resource.blueprint)
    register_error_handlers(app)
    init_compression(app)
    app.after_request(_add_common_headers)
    return api


def _add_common_headers(response: Response) -> Response:
    # The data is public and no request carries credentials, so any origin may read it.
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
