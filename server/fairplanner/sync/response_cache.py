import asyncio
import gzip
from collections.abc import Awaitable, Callable, Hashable

from fastapi import Request, Response
from pydantic import BaseModel

from fairplanner.sync.loading_cache import LoadingCache

MAX_CACHE_BYTES = 64 * 1024 * 1024
GZIP_LEVEL = 6


class ResponseCache:
    """A worker's gzipped JSON bodies."""

    def __init__(self) -> None:
        self._bodies: LoadingCache[bytes] = LoadingCache(MAX_CACHE_BYTES, get_size=len)

    async def get_response(
        self, request: Request, key: Hashable, load_body: Callable[[], Awaitable[BaseModel]]
    ) -> Response:
        async def load_gzipped_body() -> bytes:
            json_bytes = (await load_body()).model_dump_json().encode()
            return await asyncio.to_thread(gzip.compress, json_bytes, GZIP_LEVEL)

        body = await self._bodies.get_value(key, load_gzipped_body)
        headers = {"Vary": "Accept-Encoding"}
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            headers["Content-Encoding"] = "gzip"
        else:
            body = gzip.decompress(body)
        return Response(body, headers=headers, media_type="application/json")
