import asyncio
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.logos.schemas import LogoPublic
from fairplanner.logos.thumbnails import build_thumbnail_uri
from fairplanner.media.storage import get_image_path
from fairplanner.sync.deltas import Delta, DeltaRange


def _build_logo_delta(
    upload_directory: Path, delta_range: DeltaRange, rows: Sequence[tuple[UUID, str | None]]
) -> Delta[LogoPublic]:
    logos, deleted_ids = [], []
    for exhibitor_id, logo_url in rows:
        if data_uri := logo_url and build_thumbnail_uri(get_image_path(upload_directory, logo_url)):
            logos.append(LogoPublic(id=exhibitor_id, data_uri=data_uri))
        else:
            deleted_ids.append(exhibitor_id)
    return delta_range.build_delta(logos, deleted_ids)


async def load_logo_delta(
    upload_directory: Path, session: AsyncSession, delta_range: DeltaRange
) -> Delta[LogoPublic]:
    result = await session.exec(
        select(Exhibitor.id, Exhibitor.logo_url)
        .where(Exhibitor.fair_id == delta_range.cursor.scope_id)
        .where(delta_range.filter_revision(Exhibitor.logo_revision))
    )
    return await asyncio.to_thread(_build_logo_delta, upload_directory, delta_range, result.all())
