from fastapi import APIRouter

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, LockedUser
from fairplanner.core.clock import clamp_to_current_time
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.favorites.models import Favorite
from fairplanner.favorites.schemas import FavoriteBatch, FavoritePublic, FavoriteWrite
from fairplanner.sync.batches import BatchResponse, parse_items
from fairplanner.sync.deltas import Delta, SinceQuery
from fairplanner.user_records.service import merge_records, read_record_delta

router = APIRouter(prefix="/favorites", tags=[ApiTag.APP])


@router.get("")
async def list_favorites(
    user: CurrentUser, session: ReadSession, since: SinceQuery = None
) -> Delta[FavoritePublic]:
    """An unstarred exhibitor is an item whose `isFavorite` is false."""
    return await read_record_delta(session, user.id, since, Favorite, FavoritePublic)


def _merge_favorite(favorite: Favorite, write: FavoriteWrite) -> bool:
    if clamp_to_current_time(write.updated_at) <= favorite.updated_at:
        return False
    favorite.is_favorite = write.is_favorite
    return True


@router.put("")
async def put_favorites(
    body: FavoriteBatch, user: LockedUser, session: WriteSession
) -> BatchResponse[FavoritePublic]:
    """Merge per exhibitor: the later `updatedAt` wins. A result's `id` is the exhibitor's."""
    items = parse_items(body.items, FavoriteWrite, "exhibitorId")
    return await merge_records(session, user.id, items, Favorite, FavoritePublic, _merge_favorite)
