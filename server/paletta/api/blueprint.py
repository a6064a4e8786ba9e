"""The base class of every resource's blueprint."""

import flask_smorest

from paletta.api.errors import QueryParser


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = QueryParser()
