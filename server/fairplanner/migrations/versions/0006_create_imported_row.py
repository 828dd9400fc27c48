"""Remember what the exhibitor list last said about each exhibitor"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

# The files of earlier imports are gone, so the stored values stand in for them.
_COPY_STORED_VALUES = """
INSERT INTO imported_row (exhibitor_id, is_removed, cells)
SELECT exhibitor.id, false, jsonb_build_object(
    'name', name, 'type', type, 'city', city, 'state', state, 'booth_label', booth.label,
    'grade_levels', grade_levels, 'subjects', subjects, 'regions', regions,
    'incentives', incentives, 'open_positions', open_positions,
    'starting_salary', starting_salary, 'website', website, 'application_url', application_url,
    'contact_email', contact_email, 'description', description
)
FROM exhibitor LEFT JOIN booth ON booth.id = exhibitor.booth_id
"""


def upgrade() -> None:
    op.create_table(
        "imported_row",
        sa.Column("exhibitor_id", sa.Uuid(), nullable=False),
        sa.Column("cells", postgresql.JSONB(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exhibitor_id"],
            ["exhibitor.id"],
            name=op.f("fk_imported_row_exhibitor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("exhibitor_id", name=op.f("pk_imported_row")),
    )
    op.execute(_COPY_STORED_VALUES)
