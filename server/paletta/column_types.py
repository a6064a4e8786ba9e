"""Column types that convert between PostgreSQL values and the domain's value types."""

from dataclasses import asdict
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import DateTime, Dialect, Enum, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from paletta.domain import ROME, AffectedArea, MinistryRow, Precision, Sector, Window

JsonObject = dict[str, Any]


def build_enum_type(enum: type[StrEnum]) -> Enum:
    """Store `enum` as text, so that a new member needs no migration."""
    values = [member.value for member in enum]
    return Enum(enum, native_enum=False, length=32, values_callable=lambda _enum: values)


class UtcDateTime(TypeDecorator[datetime]):
    """Reads instants in UTC, whatever the time zone of the database session."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_result_value(self, value: datetime | None, _dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC) if value else None


class MinistryRowType(TypeDecorator[MinistryRow]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: Any, _dialect: Dialect) -> JsonObject:
        return asdict(value)

    def process_result_value(self, value: Any, _dialect: Dialect) -> MinistryRow:
        return MinistryRow(**value)


class AffectedAreasType(TypeDecorator[tuple[AffectedArea, ...]]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: Any, _dialect: Dialect) -> list[JsonObject]:
        return [asdict(area) for area in value]

    def process_result_value(self, value: Any, _dialect: Dialect) -> tuple[AffectedArea, ...]:
        return tuple(AffectedArea(**area) for area in value)


class WindowsType(TypeDecorator[tuple[Window, ...]]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: Any, _dialect: Dialect) -> list[JsonObject]:
        return [_dump_window(window) for window in value]

    def process_result_value(self, value: Any, _dialect: Dialect) -> tuple[Window, ...]:
        return tuple(_load_window(window) for window in value)


def _dump_window(window: Window) -> JsonObject:
    return {
        "sector": window.sector,
        "start": window.start.isoformat(),
        "end": window.end.isoformat(),
        "precision": window.precision,
        "duration_hours": window.duration_hours,
        "is_local_rail_only": window.is_local_rail_only,
        "regions": window.regions,
    }


def _load_window(stored: JsonObject) -> Window:
    return Window(
        sector=Sector(stored["sector"]),
        start=datetime.fromisoformat(stored["start"]).astimezone(ROME),
        end=datetime.fromisoformat(stored["end"]).astimezone(ROME),
        precision=Precision(stored["precision"]),
        duration_hours=stored["duration_hours"],
        is_local_rail_only=stored["is_local_rail_only"],
        regions=None if stored["regions"] is None else tuple(stored["regions"]),
    )
