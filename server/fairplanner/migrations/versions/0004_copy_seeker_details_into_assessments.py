"""Copy the seeker's details into each assessment, and record edit and deletion times"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("assessment", sa.Column("seeker_details", postgresql.JSONB(), nullable=True))
    op.execute(
        """
        UPDATE assessment
        SET seeker_details = jsonb_build_object(
            'display_name', seeker.display_name,
            'email', seeker.email,
            'cert_area', profile.cert_area,
            'grade_prefs', profile.grade_prefs,
            'resume_url', profile.resume_url,
            'phone', profile.phone,
            'university', profile.university
        )
        FROM seeker_profile AS profile
        JOIN user_account AS seeker ON seeker.id = profile.user_id
        WHERE profile.profile_code = assessment.seeker_code AND NOT assessment.is_code_unknown
        """
    )
    op.add_column(
        "assessment",
        sa.Column("field_updated_at", postgresql.JSONB(), nullable=False, server_default="{}"),
    )
    op.alter_column("assessment", "field_updated_at", server_default=None)
    op.add_column(
        "deleted_account",
        sa.Column(
            "deleted_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    op.alter_column("deleted_account", "deleted_at", server_default=None)
