"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "list_snapshots",
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column("list_date", sa.Date(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("source", name=op.f("pk_list_snapshots")),
    )
    op.create_table(
        "school_strikes",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("staff", sa.Text(), nullable=False),
        sa.Column("unions", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scope", sa.String(32), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("affects_classes", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school_strikes")),
    )
    op.create_index(op.f("ix_school_strikes_date"), "school_strikes", ["date"])
    op.create_table(
        "strikes",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("source_row", postgresql.JSONB(), nullable=False),
        sa.Column("received_at", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("first_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sector", sa.String(32), nullable=False),
        sa.Column("is_general_strike", sa.Boolean(), nullable=False),
        sa.Column("listed_start_date", sa.Date(), nullable=False),
        sa.Column("listed_end_date", sa.Date(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Text(), nullable=True),
        sa.Column("end_time", sa.Text(), nullable=True),
        sa.Column("windows", postgresql.JSONB(), nullable=False),
        sa.Column("excluded_sectors", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("is_virtual", sa.Boolean(), nullable=False),
        sa.Column("has_ministry_order", sa.Boolean(), nullable=False),
        sa.Column("scope", sa.String(32), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("province", sa.Text(), nullable=True),
        sa.Column("affected_areas", postgresql.JSONB(), nullable=False),
        sa.Column("companies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("staff_group", sa.String(32), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_strikes")),
    )
    op.create_index(op.f("ix_strikes_end_date"), "strikes", ["end_date"])
    op.create_index(op.f("ix_strikes_listed_end_date"), "strikes", ["listed_end_date"])
    op.create_index(op.f("ix_strikes_listed_start_date"), "strikes", ["listed_start_date"])
    op.create_index("ix_strikes_received_at", "strikes", ["received_at"], postgresql_using="hash")
    op.create_table(
        "strike_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("strike_id", sa.Text(), nullable=False),
        sa.Column("previous_status", sa.String(32), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_rescheduled", sa.Boolean(), nullable=False),
        sa.Column(
            "logged_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["strike_id"], ["strikes.id"], name=op.f("fk_strike_changes_strike_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_strike_changes")),
    )


def downgrade() -> None:
    op.drop_table("strike_changes")
    op.drop_table("strikes")
    op.drop_table("school_strikes")
    op.drop_table("list_snapshots")
