"""Link a walk-up's interview to their assessment"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column("interview", sa.Column("assessment_id", sa.Uuid(), nullable=True))
