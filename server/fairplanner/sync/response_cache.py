import asyncio
import gzip
from collections.abc import Awaitable, Callable, Hashable

from cachetools import LRUCache
from fastapi import Request, Response
from pydantic import BaseModel

MAX_CACHE_BYTES = 64 * 1024 * 1024
GZIP_LEVEL = 6


class ResponseCache:
    """A worker's gzipped JSON bodies.

    Entries are never invalidated: a key includes the revision that its body was built from.
    """

    def __init__(self) -> None:
        self._bodies: LRUCache[Hashable, bytes] = LRUCache(MAX_CACHE_BYTES, getsizeof=len)
        # Every open app asks at once after a change. The lock lets one request build the body.
        self._build_lock = asyncio.Lock()

    async def get_response(
        self, request: Request, key: Hashable, load_body: Callable[[], Awaitable[BaseModel]]
    ) -> Response:
        body = self._bodies.get(key) or await self._build_body(key, load_body)
        headers = {"Vary": "Accept-Encoding"}
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            headers["Content-Encoding"] = "gzip"
        else:
            body = gzip.decompress(body)
        return Response(body, headers=headers, media_type="application/json")

    async def _build_body(
        self, key: Hashable, load_body: Callable[[], Awaitable[BaseModel]]
    ) -> bytes:
        async with self._build_lock:
            if key not in self._bodies:
                json_bytes = (await load_body()).model_dump_json().encode()
                self._bodies[key] = await asyncio.to_thread(gzip.compress, json_bytes, GZIP_LEVEL)
            return self._bodies[key]
