"""Keep the ids of requests that repeat a pending Skip The Line request"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "repeated_invite_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("invite_request_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invite_request_id"],
            ["invite_request.id"],
            name=op.f("fk_repeated_invite_request_invite_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_repeated_invite_request")),
    )
    op.create_index(
        op.f("ix_repeated_invite_request_invite_request_id"),
        "repeated_invite_request",
        ["invite_request_id"],
    )
