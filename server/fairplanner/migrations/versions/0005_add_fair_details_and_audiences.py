"""Add the fair's description and interview grid, audiences, and the recruiters' starter tips"""

from typing import Any

import sqlalchemy as sa
from alembic import op

from fairplanner.catalog.audience import Audience
from fairplanner.tips.default_articles import read_default_articles

revision = "0005"
down_revision = "0004"

# Phones pull only the rows whose revision is above their cursor.
INCREMENT_FAIR_REVISIONS = """
    INSERT INTO revision_counter (scope_id, revision) SELECT id, 1 FROM fair
    ON CONFLICT (scope_id) DO UPDATE SET revision = revision_counter.revision + 1
"""
RESTRICT_TIP_TO_SEEKERS = """
    UPDATE tip_article SET audience = 'seekers', revision = revision_counter.revision
    FROM revision_counter
    WHERE scope_id = fair_id AND (title = :title OR body_markdown = :body_markdown)
"""
INSERT_RECRUITER_TIP = """
    INSERT INTO tip_article
        (id, fair_id, revision, is_deleted, audience, category, title, body_markdown, "order")
    SELECT gen_random_uuid(), fair.id, revision_counter.revision, false, 'recruiters',
        :category, :title, :body_markdown, :order
    FROM fair JOIN revision_counter ON scope_id = fair.id
"""


def add_filled_column(
    table_name: str, column_name: str, column_type: sa.types.TypeEngine[Any], value: str
) -> None:
    op.add_column(
        table_name, sa.Column(column_name, column_type, nullable=False, server_default=value)
    )
    op.alter_column(table_name, column_name, server_default=None)


def upgrade() -> None:
    add_filled_column("fair", "about", sa.String(), "")
    add_filled_column("fair", "has_interviews", sa.Boolean(), "true")
    add_filled_column("fair", "interview_slot_minutes", sa.Integer(), "30")
    op.add_column("fair", sa.Column("interviews_start_at", sa.DateTime(timezone=True)))
    op.add_column("fair", sa.Column("interviews_end_at", sa.DateTime(timezone=True)))
    add_filled_column("notification", "audience", sa.String(32), "all")
    add_filled_column("tip_article", "audience", sa.String(32), "all")

    op.execute(INCREMENT_FAIR_REVISIONS)
    for statement, audience in (
        (RESTRICT_TIP_TO_SEEKERS, Audience.SEEKERS),
        (INSERT_RECRUITER_TIP, Audience.RECRUITERS),
    ):
        for article in read_default_articles(audience):
            parameters = article.model_dump(mode="json", by_alias=False)
            op.get_bind().execute(sa.text(statement), parameters)
