import os
import sys
from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar, TypeVarTuple

from anyio import BrokenWorkerProcess, CapacityLimiter, fail_after, to_process

from fairplanner.core.errors import InvalidInputError

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

PARSE_TIMEOUT_SECONDS = 30
PARSE_MEMORY_LIMIT_BYTES = 2**30


async def run_file_parser(
    parse: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    """Run `parse` in a worker process, which ends at either limit or on cancellation.

    A thread would hold the GIL against the event loop, could not call PDFium concurrently, and
    would take the server down with it when a native parser aborts.

    The first upload waits for the process to import the module of `parse`, so that module must
    not import FastAPI or SQLAlchemy.
    """
    try:
        # Acquiring the limiter here keeps the wait for a free process out of the timeout.
        async with to_process.current_default_process_limiter():
            with fail_after(PARSE_TIMEOUT_SECONDS):
                # A process that died while idle or failed to start says nothing about the file.
                with suppress(BrokenWorkerProcess):
                    return await _run_in_process(parse, arguments)
                return await _run_in_process(parse, arguments)
    except TimeoutError as error:
        raise InvalidInputError(
            "file_too_complex",
            f"The file could not be read within the limit of {PARSE_TIMEOUT_SECONDS} seconds. "
            "Save a smaller or simpler copy.",
        ) from error
    except BrokenWorkerProcess as error:
        raise InvalidInputError(
            "unreadable_file",
            "The file is damaged, or reading it takes more than the limit of "
            f"{PARSE_MEMORY_LIMIT_BYTES // 2**30} GiB of memory. Save a smaller or simpler copy.",
        ) from error


async def _run_in_process(
    parse: Callable[[*ArgumentsT], ResultT], arguments: tuple[*ArgumentsT]
) -> ResultT:
    return await to_process.run_sync(
        _call_with_memory_limit, parse, arguments, cancellable=True, limiter=CapacityLimiter(1)
    )


def _call_with_memory_limit(
    parse: Callable[[*ArgumentsT], ResultT], arguments: tuple[*ArgumentsT]
) -> ResultT:
    # Only Linux applies RLIMIT_DATA to mapped memory, and Windows has no resource module.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (PARSE_MEMORY_LIMIT_BYTES,) * 2)
    try:
        return parse(*arguments)
    except MemoryError:
        # A native parser aborts in this case. Exiting likewise returns the memory to the system.
        os._exit(1)
