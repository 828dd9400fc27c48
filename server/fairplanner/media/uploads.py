import asyncio
from collections.abc import Coroutine
from typing import Any, TypeVar

from fastapi import Request, UploadFile

from fairplanner.core.errors import InvalidInputError, TooLargeError

ResultT = TypeVar("ResultT")

# A route's body limit adds this to its file limit, for the multipart framing and other fields.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


async def read_upload(file: UploadFile, max_bytes: int) -> bytes:
    content = await file.read(max_bytes + 1)
    if len(content) > max_bytes:
        raise TooLargeError(
            "body_too_large", f"The file is larger than the limit of {max_bytes // 2**20} MiB."
        )
    if not content:
        raise InvalidInputError("empty_file", "The file is empty.")
    return content


async def run_while_connected(request: Request, work: Coroutine[Any, Any, ResultT]) -> ResultT:
    """Await `work`, and cancel it if the client disconnects. The body must have been read."""
    work_task = asyncio.create_task(work)
    # After the body, the only message left to receive is the disconnect.
    disconnect_task = asyncio.ensure_future(request.receive())
    try:
        await asyncio.wait([work_task, disconnect_task], return_when=asyncio.FIRST_COMPLETED)
    finally:
        disconnect_task.cancel()
        work_task.cancel()
        await asyncio.wait([work_task, disconnect_task])
    if work_task.cancelled():
        raise InvalidInputError("upload_canceled", "The upload was canceled.")
    return work_task.result()
