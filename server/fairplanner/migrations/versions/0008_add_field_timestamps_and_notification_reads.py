"""Add per-field timestamps and notification reads"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"

_BACKFILL_VISITS = """
UPDATE visit
SET field_updated_at = jsonb_build_object('isVisited', updated_at, 'isFollowedUp', updated_at)
"""

# A phone sends only fields that have a timestamp, also after a restore.
_BACKFILL_USERS = """
UPDATE user_account
SET field_updated_at = (
    SELECT coalesce(jsonb_object_agg(field.name, user_account.created_at), '{}')
    FROM (SELECT) AS account
    LEFT JOIN seeker_profile ON seeker_profile.user_id = user_account.id
    CROSS JOIN LATERAL (
        VALUES
            ('displayName', display_name <> ''),
            ('certArea', cert_area <> ''),
            ('gradePrefs', cardinality(grade_prefs) > 0),
            ('resumeUrl', resume_url IS NOT NULL)
    ) AS field (name, is_filled)
    WHERE field.is_filled
)
"""


def upgrade() -> None:
    for table_name, backfill in (("visit", _BACKFILL_VISITS), ("user_account", _BACKFILL_USERS)):
        op.add_column(
            table_name, sa.Column("field_updated_at", JSONB(), nullable=False, server_default="{}")
        )
        op.execute(backfill)
    op.create_table(
        "notification_read",
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("user_account.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "notification_id",
            sa.Uuid(),
            sa.ForeignKey("notification.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
    )
