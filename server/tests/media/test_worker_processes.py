import asyncio
import os
import signal
import subprocess
import sys
import time

import pytest
from fastapi import Request

from fairplanner.core.errors import InvalidInputError
from fairplanner.media import worker_processes
from fairplanner.media.images import reencode_image
from fairplanner.media.uploads import run_while_connected
from fairplanner.media.worker_processes import run_file_parser
from tests.support.files import build_image

PARSER_MODULES = [
    "fairplanner.exhibitors.importing.parsing",
    "fairplanner.floor_plans.coordinates",
    "fairplanner.floor_plans.plan_file",
    "fairplanner.media.images",
]


async def test_parser_that_exits_is_reported_as_an_unreadable_file():
    with pytest.raises(InvalidInputError, match="unreadable_file"):
        await run_file_parser(os._exit, 1)


def assert_process_ended(process_id):
    with pytest.raises(ProcessLookupError):
        os.kill(process_id, 0)


async def get_idle_process_id():
    """Not a fixture: anyio ends its processes when the task that started the first one ends."""
    return await run_file_parser(os.getpid)


async def test_process_that_died_while_idle_is_replaced():
    os.kill(await get_idle_process_id(), signal.SIGKILL)

    assert await run_file_parser(len, b"Name") == 4


async def test_process_ends_at_the_timeout(monkeypatch):
    process_id = await get_idle_process_id()
    monkeypatch.setattr(worker_processes, "PARSE_TIMEOUT_SECONDS", 0.2)

    with pytest.raises(InvalidInputError, match=r"limit of 0\.2 seconds"):
        await run_file_parser(time.sleep, 60)

    assert_process_ended(process_id)


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the limit.")
async def test_process_ends_at_the_memory_limit():
    process_id = await get_idle_process_id()

    with pytest.raises(InvalidInputError, match="limit of 1 GiB"):
        await run_file_parser(bytearray, 2**30)

    assert_process_ended(process_id)


async def test_image_at_the_pixel_limit_fits_the_memory_limit():
    content = build_image((10_000, 5000), mode="RGBA", compress_level=1)

    image = await run_file_parser(reencode_image, content, 4096)

    assert image.size == (4096, 2048)


async def test_process_ends_when_the_client_disconnects():
    process_id = await get_idle_process_id()

    async def receive_disconnect():
        await asyncio.sleep(0.2)
        return {"type": "http.disconnect"}

    request = Request({"type": "http"}, receive_disconnect)

    with pytest.raises(InvalidInputError, match="upload_canceled"):
        await run_while_connected(request, run_file_parser(time.sleep, 60))

    assert_process_ended(process_id)


def test_parsers_import_neither_the_web_framework_nor_the_orm():
    program = f"import sys, {', '.join(PARSER_MODULES)}; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert {"fastapi", "sqlalchemy"}.isdisjoint(module_names)
