"""Let the organizer's inbox hold bounce notices"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column(
        "feedback",
        sa.Column("is_bounce_notice", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
