"""Add the revisions of fairs, users and logos"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

NEW_COLUMNS = [("fair", "revision"), ("user_account", "revision"), ("exhibitor", "logo_revision")]


def upgrade() -> None:
    for table_name, column_name in NEW_COLUMNS:
        op.add_column(
            table_name, sa.Column(column_name, sa.BigInteger(), nullable=False, server_default="0")
        )
        op.alter_column(table_name, column_name, server_default=None)
