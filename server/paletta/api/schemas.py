"""Request and response schemas. The OpenAPI file and the app's types are generated from them."""

from enum import StrEnum
from typing import Any

from marshmallow import Schema, fields, validate

from paletta.domain import Precision, Scope, Sector, Source, StaffGroup, Status

WINDOW_SECTORS = [sector.value for sector in Sector if sector not in (Sector.GENERAL, Sector.OTHER)]


def build_enum_field(enum: type[StrEnum]) -> fields.Enum[StrEnum]:
    return fields.Enum(enum, by_value=fields.String)


class ResponseSchema(Schema):
    """Makes every field required, and its JSON key camelCase."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = (field_obj.data_key or field_name).split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)
        field_obj.required = True


class DateQuerySchema(Schema):
    since = fields.Date(error_messages={"invalid": "must be a date in the format YYYY-MM-DD"})


class CursorQuerySchema(Schema):
    since = fields.Integer(
        validate=validate.Range(min=0, error="must be at least {min}"),
        error_messages={"invalid": "must be an integer cursor"},
    )


class ErrorSchema(ResponseSchema):
    code = fields.Integer(metadata={"description": "The HTTP status code."})
    status = fields.String(metadata={"description": "The HTTP status name."})
    message = fields.String()
    parameter = fields.String(
        allow_none=True, metadata={"description": "The invalid query parameter of a 400."}
    )


class LicenceSchema(ResponseSchema):
    name = fields.String()
    url = fields.Url()


class FetchResultSchema(ResponseSchema):
    list_date = fields.Date(
        allow_none=True, metadata={"description": "The date of the last list that was stored."}
    )
    fetched_at = fields.DateTime(
        allow_none=True, metadata={"description": "The time of the last fetch, also a failed one."}
    )
    ok = fields.Boolean(metadata={"description": "Whether the last fetch succeeded."})
    error = fields.String(allow_none=True, metadata={"description": "A short error code."})


class SnapshotSchema(FetchResultSchema):
    source = build_enum_field(Source)
    source_name = fields.String(attribute="credit.name")
    source_url = fields.Url(attribute="credit.url")
    licence = fields.Nested(LicenceSchema, attribute="credit.licence", allow_none=True)


class AffectedAreaSchema(ResponseSchema):
    region = fields.String()
    province = fields.String(allow_none=True)


class SectorWindowSchema(ResponseSchema):
    sector = fields.String(validate=validate.OneOf(WINDOW_SECTORS))
    start = fields.DateTime(data_key="from")
    end = fields.DateTime(data_key="to", metadata={"description": "Exclusive."})
    precision = build_enum_field(Precision)
    duration_hours = fields.Float(allow_none=True)
    is_local_rail_only = fields.Boolean()
    regions = fields.List(
        fields.String(), allow_none=True, metadata={"description": "Null means everywhere."}
    )


class StrikeSchema(ResponseSchema):
    id = fields.String()
    sector = build_enum_field(Sector)
    is_general_strike = fields.Boolean()
    company = fields.String(allow_none=True)
    companies = fields.List(fields.String())
    staff_group = build_enum_field(StaffGroup)
    location = fields.String(allow_none=True)
    start_date = fields.Date()
    end_date = fields.Date(metadata={"description": "The last Rome day that a window covers."})
    start_time = fields.String(allow_none=True, metadata={"description": "HH:MM in Rome."})
    end_time = fields.String(
        allow_none=True, metadata={"description": "HH:MM in Rome. Midnight is 24:00."}
    )
    scope = build_enum_field(Scope)
    region = fields.String(allow_none=True)
    province = fields.String(allow_none=True)
    affected_areas = fields.List(fields.Nested(AffectedAreaSchema))
    sector_hours = fields.List(fields.Nested(SectorWindowSchema), attribute="windows")
    excluded_sectors = fields.List(build_enum_field(Sector))
    is_virtual = fields.Boolean()
    has_ministry_order = fields.Boolean()
    status = build_enum_field(Status)
    staff_it = fields.String(attribute="row.staff")
    hours_it = fields.String(attribute="row.hours")
    note_it = fields.String(attribute="row.note")
    unions = fields.String(attribute="row.unions")
    first_seen = fields.DateTime()
    last_seen = fields.DateTime()


class StrikeListSchema(ResponseSchema):
    snapshot = fields.Nested(SnapshotSchema)
    cursor = fields.Integer(metadata={"description": "The /changes cursor that the list reflects."})
    strikes = fields.List(fields.Nested(StrikeSchema))


class SchoolStrikeSchema(ResponseSchema):
    id = fields.String()
    date = fields.Date()
    unions = fields.String()
    scope = build_enum_field(Scope)
    region = fields.String(allow_none=True)
    note_it = fields.String(attribute="title", metadata={"description": "The strike's title."})
    staff_it = fields.String(attribute="staff")
    status = build_enum_field(Status)
    affects_classes = fields.Boolean()
    fetched_at = fields.DateTime()


class SchoolStrikeListSchema(ResponseSchema):
    snapshot = fields.Nested(SnapshotSchema)
    strikes = fields.List(fields.Nested(SchoolStrikeSchema))


class ChangesSchema(ResponseSchema):
    cursor = fields.Integer()
    new = fields.List(fields.String())
    updated = fields.List(fields.String())
    cancelled = fields.List(fields.String())
    removed = fields.List(fields.String())


class SourceHealthSchema(FetchResultSchema):
    source = build_enum_field(Source)
    last_success_at = fields.DateTime(allow_none=True)


class HealthSchema(ResponseSchema):
    status = fields.String(validate=validate.OneOf(["ok", "degraded"]))
    database = fields.String(validate=validate.OneOf(["ok"]))
    sources = fields.List(fields.Nested(SourceHealthSchema))
