"""Record the outcome of mail, and send sign-in codes through its queue"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    status_type = sa.Enum("queued", "sent", "bounced", "expired", native_enum=False, length=32)
    for column in (
        sa.Column("has_code", sa.Boolean(), nullable=False, server_default=sa.false()),
        sa.Column("attachment_name", sa.String(), nullable=True),
        sa.Column("attachment_type", sa.String(), nullable=True),
        sa.Column("attachment_content", sa.LargeBinary(), nullable=True),
        sa.Column("status", status_type, nullable=False, server_default="queued"),
        sa.Column("last_error", sa.String(), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
    ):
        op.add_column("queued_mail", column)
    op.alter_column("queued_mail", "has_code", server_default=None)
    op.alter_column("queued_mail", "status", server_default=None)
    op.drop_index("ix_queued_mail_next_attempt_at")
    op.create_index(op.f("ix_queued_mail_recipient"), "queued_mail", ["recipient"])
    op.create_index(
        "ix_queued_mail_due",
        "queued_mail",
        ["next_attempt_at"],
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        "uq_queued_mail_code",
        "queued_mail",
        ["recipient"],
        unique=True,
        postgresql_where=sa.text("status = 'queued' AND has_code"),
    )
    op.create_table(
        "mail_outage",
        sa.Column("cause", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("cause", name=op.f("pk_mail_outage")),
    )
    op.drop_table("sign_in_code")
    op.create_table(
        "used_sign_in_code",
        sa.Column("mail_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["mail_id"],
            ["queued_mail.id"],
            name=op.f("fk_used_sign_in_code_mail_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("mail_id", name=op.f("pk_used_sign_in_code")),
    )
