from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from fairplanner.core.clock import get_current_time
from fairplanner.core.models import Entity


class Membership(Entity, table=True):
    __table_args__ = (UniqueConstraint("user_id", "fair_id"),)

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    exhibitor_id: UUID = Field(foreign_key="exhibitor.id", index=True)
    fair_id: UUID = Field(foreign_key="fair.id")
    invite_code_id: UUID | None = Field(
        default=None, foreign_key="invite_code.id", ondelete="SET NULL"
    )
    created_at: datetime = Field(default_factory=get_current_time)
