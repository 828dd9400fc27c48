"""Add top choices and stop numbers"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "visit", sa.Column("is_top_choice", sa.Boolean(), nullable=False, server_default="false")
    )
    op.add_column(
        "visit", sa.Column("stop_number", sa.Integer(), nullable=False, server_default="0")
    )
    for column_name in ("is_top_choice", "stop_number"):
        op.alter_column("visit", column_name, server_default=None)
