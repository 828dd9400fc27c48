from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from fairplanner.api_docs.tags import ApiTag
from fairplanner.core.database import DatabaseDep
from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.models import DatabaseEpoch

router = APIRouter(tags=[ApiTag.APP])


class Health(ApiSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(database: DatabaseDep) -> Health:
    """Answer 200 when the database does."""
    await database.execute_autocommit(select(DatabaseEpoch.epoch))
    return Health()
