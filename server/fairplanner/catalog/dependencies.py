from typing import Annotated
from uuid import UUID

from fastapi import Depends

from fairplanner.catalog.models import Fair
from fairplanner.catalog.service import get_fair
from fairplanner.core.database import SessionDep


async def get_path_fair(fair_id: UUID, session: SessionDep) -> Fair:
    return await get_fair(session, fair_id)


# The fair of an admin path's `{fair_id}`, published or not.
FairDep = Annotated[Fair, Depends(get_path_fair)]
