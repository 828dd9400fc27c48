from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field

from fairplanner.core.models import STRING_ARRAY
from fairplanner.user_records.models import UserRecord


class Note(UserRecord, table=True):
    id: UUID = Field(default_factory=uuid4)
    text: str
    # The revision that last wrote `text`. `revision` also advances with `replaced_texts`.
    text_revision: int = Field(default=0, sa_type=BigInteger)
    replaced_texts: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
