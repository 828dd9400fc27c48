from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from fairplanner.sync.models import Revisioned


class UserRecord(Revisioned):
    """A user's private row about one exhibitor, in the user's revision scope."""

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    exhibitor_id: UUID = Field(primary_key=True, foreign_key="exhibitor.id", index=True)
    updated_at: datetime
