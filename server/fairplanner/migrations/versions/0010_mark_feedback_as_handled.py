"""Let organizers mark feedback as handled"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column(
        "feedback", sa.Column("is_handled", sa.Boolean(), nullable=False, server_default="false")
    )
    op.alter_column("feedback", "is_handled", server_default=None)
