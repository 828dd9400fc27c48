from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import BrokenWorkerProcess, to_process

from fairplanner.core.errors import InvalidInputError

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")


async def run_file_parser(
    parse: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    """Run `parse` in a worker process.

    A thread would hold the GIL against the event loop, could not call PDFium concurrently, and
    would take the server down with it when a native parser aborts.

    The first upload waits for the process to import the module of `parse`, so that module must
    not import FastAPI or SQLAlchemy.
    """
    try:
        return await to_process.run_sync(parse, *arguments)
    except BrokenWorkerProcess as error:
        raise InvalidInputError(
            "unreadable_file", "The file is damaged or too large to be read."
        ) from error
