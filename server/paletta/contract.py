"""Prints the OpenAPI document and the table of regions as one JSON object, for the generator."""

import json
import sys
from typing import Any

from flask import Flask

from paletta.api.routes import register_api
from paletta.geography import REGIONS, Province, Region


def build_contract() -> dict[str, Any]:
    regions = sorted(REGIONS, key=lambda region: region.name)
    openapi = register_api(Flask(__name__)).spec.to_dict()
    # flask-smorest always declares this schema, and no endpoint is paginated.
    del openapi["components"]["schemas"]["PaginationMetadata"]
    return {"openapi": openapi, "regions": [_dump_region(region) for region in regions]}


def _dump_names(area: Region | Province) -> dict[str, Any]:
    return {"code": area.code, "name": area.name, "italianName": area.italian_name}


def _dump_region(region: Region) -> dict[str, Any]:
    provinces = sorted(region.provinces, key=lambda province: province.name)
    return _dump_names(region) | {
        "provinces": [_dump_names(each) | {"capitals": each.capitals} for each in provinces]
    }


if __name__ == "__main__":
    json.dump(build_contract(), sys.stdout)
