from typing import Annotated
from uuid import UUID

from fastapi import Depends

from fairplanner.catalog.models import Fair
from fairplanner.catalog.service import get_fair
from fairplanner.core.database import DatabaseDep


async def get_path_fair(fair_id: UUID, database: DatabaseDep) -> Fair:
    async with database.create_read_session() as session:
        return await get_fair(session, fair_id)


# The fair of an admin path's `{fair_id}`, published or not. It is detached from any session.
FairDep = Annotated[Fair, Depends(get_path_fair)]
