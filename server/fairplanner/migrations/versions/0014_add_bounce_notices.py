"""Let a message name whom to tell if it bounces"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("queued_mail", sa.Column("bounce_recipient", sa.String(), nullable=True))
    op.add_column("queued_mail", sa.Column("bounce_notice", sa.String(), nullable=True))
