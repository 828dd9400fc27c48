"""Create the interview table"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

SLOT_INDEXES = {
    "uq_interview_seeker_slot": ["seeker_id", "starts_at"],
    "uq_interview_interviewer_slot": ["interviewer_id", "starts_at"],
    "uq_interview_seeker_exhibitor": ["seeker_id", "exhibitor_id", "is_private"],
}


def _build_foreign_key(
    column_name: str, table_name: str, ondelete: str | None = None
) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        [column_name], [f"{table_name}.id"], name=f"fk_interview_{column_name}", ondelete=ondelete
    )


def upgrade() -> None:
    op.create_table(
        "interview",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fair_id", sa.Uuid(), nullable=False),
        sa.Column("exhibitor_id", sa.Uuid(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("seeker_id", sa.Uuid(), nullable=True),
        sa.Column("seeker_code", sa.String(), nullable=True),
        sa.Column("candidate_name", sa.String(), nullable=False),
        sa.Column("interviewer_id", sa.Uuid(), nullable=True),
        sa.Column("interviewer_name", sa.String(), nullable=False),
        sa.Column("interviewer_email", sa.String(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("status", sa.Enum(native_enum=False, length=32), nullable=False),
        sa.Column("cancel_reason", sa.Enum(native_enum=False, length=32), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("calendar_sequence", sa.Integer(), nullable=False),
        sa.Column("exhibitor_revision", sa.BigInteger(), nullable=False),
        sa.Column("seeker_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_interview"),
        _build_foreign_key("fair_id", "fair"),
        _build_foreign_key("exhibitor_id", "exhibitor"),
        _build_foreign_key("seeker_id", "user_account", "SET NULL"),
        _build_foreign_key("interviewer_id", "user_account", "SET NULL"),
    )
    for column_name in ("fair_id", "exhibitor_id", "seeker_id", "interviewer_id"):
        op.create_index(f"ix_interview_{column_name}", "interview", [column_name])
    holds_slot = sa.text("status IN ('offered', 'accepted')")
    for index_name, column_names in SLOT_INDEXES.items():
        op.create_index(
            index_name, "interview", column_names, unique=True, postgresql_where=holds_slot
        )
