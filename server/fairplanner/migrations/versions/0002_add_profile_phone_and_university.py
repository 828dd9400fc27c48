"""Add the profile's phone and university"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    for column_name in ("phone", "university"):
        op.add_column(
            "seeker_profile", sa.Column(column_name, sa.String(), nullable=False, server_default="")
        )
        op.alter_column("seeker_profile", column_name, server_default=None)
