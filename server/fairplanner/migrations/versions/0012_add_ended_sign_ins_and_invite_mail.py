"""Store ended sign-ins and each invite's mail, and revoke the spare codes of revoked invites"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "ended_sign_in",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ended_sign_in")),
    )
    op.add_column("invite_code", sa.Column("mail_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_invite_code_mail_id"),
        "invite_code",
        "queued_mail",
        ["mail_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_index(op.f("ix_invite_code_mail_id"), "invite_code", ["mail_id"])
    op.create_index(op.f("ix_invite_code_email"), "invite_code", ["email"])
    op.execute(
        """
        UPDATE invite_code AS spare SET revoked_at = revoked.revoked_at
        FROM invite_code AS revoked
        WHERE (revoked.exhibitor_id, revoked.email) = (spare.exhibitor_id, spare.email)
          AND revoked.redeemed_at IS NOT NULL AND revoked.revoked_at > spare.created_at
          AND spare.redeemed_at IS NULL AND spare.revoked_at IS NULL
        """
    )
