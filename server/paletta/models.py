"""The database tables."""

import datetime as dt
from typing import Any, ClassVar
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BigInteger, ForeignKey, Identity, Index, MetaData, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from paletta.column_types import (
    AffectedAreasType,
    MinistryRowType,
    UtcDateTime,
    WindowsType,
    build_enum_type,
)
from paletta.domain import (
    AffectedArea,
    MinistryRow,
    Scope,
    Sector,
    Source,
    StaffGroup,
    Status,
    Window,
)
from paletta.sources.credits import CREDITS, Credit

NOT_FETCHED = "not_fetched"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(column_0_label)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        dt.datetime: UtcDateTime,
        **{enum: build_enum_type(enum) for enum in (Scope, Sector, Source, StaffGroup, Status)},
    }


db = SQLAlchemy(metadata=Base.metadata)


class ListSnapshot(Base):
    """The result of the last fetch of one source."""

    __tablename__ = "list_snapshots"

    source: Mapped[Source] = mapped_column(primary_key=True)
    # Changes with every fetch. The API's response cache is keyed by it.
    revision: Mapped[UUID]
    list_date: Mapped[dt.date | None]
    fetched_at: Mapped[dt.datetime | None]
    last_success_at: Mapped[dt.datetime | None]
    error: Mapped[str | None]

    @property
    def ok(self) -> bool:
        return self.error is None

    @property
    def credit(self) -> Credit:
        return CREDITS[self.source]


class Strike(Base):
    """A transport strike: the latest text of its row, and the fields of `ParsedStrike`."""

    __tablename__ = "strikes"
    # A hash index, because a B-tree rejects values over 2.7 KB and this column is source text.
    __table_args__ = (Index("ix_strikes_received_at", "received_at", postgresql_using="hash"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    row: Mapped[MinistryRow] = mapped_column("source_row", MinistryRowType)
    received_at: Mapped[str]
    status: Mapped[Status]
    first_seen: Mapped[dt.datetime]
    last_seen: Mapped[dt.datetime]

    sector: Mapped[Sector]
    is_general_strike: Mapped[bool]
    listed_start_date: Mapped[dt.date] = mapped_column(index=True)
    listed_end_date: Mapped[dt.date] = mapped_column(index=True)
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date] = mapped_column(index=True)
    start_time: Mapped[str | None]
    end_time: Mapped[str | None]
    windows: Mapped[tuple[Window, ...]] = mapped_column(WindowsType)
    excluded_sectors: Mapped[tuple[Sector, ...]] = mapped_column(
        ARRAY(build_enum_type(Sector), as_tuple=True)
    )
    is_virtual: Mapped[bool]
    has_ministry_order: Mapped[bool]
    scope: Mapped[Scope]
    region: Mapped[str | None]
    province: Mapped[str | None]
    affected_areas: Mapped[tuple[AffectedArea, ...]] = mapped_column(AffectedAreasType)
    companies: Mapped[tuple[str, ...]] = mapped_column(ARRAY(Text, as_tuple=True))
    location: Mapped[str | None]
    staff_group: Mapped[StaffGroup]

    @property
    def company(self) -> str | None:
        return self.companies[0] if self.companies else None


class StrikeChange(Base):
    """One entry of the change log. Its id is the cursor of GET /changes."""

    __tablename__ = "strike_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    strike_id: Mapped[str] = mapped_column(ForeignKey(Strike.id))
    previous_status: Mapped[Status | None]  # None when the strike is first seen
    status: Mapped[Status]
    is_rescheduled: Mapped[bool]
    logged_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


class SchoolStrike(Base):
    """One date of a strike on the schools dashboard."""

    __tablename__ = "school_strikes"

    id: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(index=True)
    title: Mapped[str]
    staff: Mapped[str]
    unions: Mapped[str]
    status: Mapped[Status]
    fetched_at: Mapped[dt.datetime]

    scope: Mapped[Scope]
    region: Mapped[str | None]
    affects_classes: Mapped[bool]


def load_snapshot(source: Source) -> ListSnapshot:
    """Return the stored snapshot of `source`, or an unsaved one before the first fetch."""
    return db.session.get(ListSnapshot, source) or ListSnapshot(source=source, error=NOT_FETCHED)
