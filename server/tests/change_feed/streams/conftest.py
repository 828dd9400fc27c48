"""These tests serve the app on a socket, because httpx's ASGI transport buffers whole bodies."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from httpx import AsyncClient
from sqlalchemy import text

from fairplanner.change_feed.broadcaster import run_broadcaster
from fairplanner.sync.listener import APPLICATION_NAME
from tests.faults.polling import INTERVAL_SECONDS, TIMEOUT_SECONDS

LISTENER_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle' "
    f"AND application_name = '{APPLICATION_NAME}' AND query LIKE 'LISTEN%'"
)


class EventStream:
    def __init__(self, response):
        self.lines = response.aiter_lines()

    async def read_event(self):
        """Return the next event's name and data."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            name = await anext(line async for line in self.lines if line.startswith("event: "))
            data = await anext(self.lines)
        return name.removeprefix("event: "), json.loads(data.removeprefix("data: "))

    async def read_titles(self):
        _, delta = await self.read_event()
        return [notification["title"] for notification in delta["items"]]

    async def read_revisions(self):
        _, delta = await self.read_event()
        return delta["revisions"]

    async def read_until_end(self):
        """Return the remaining lines that are not blank."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return [line async for line in self.lines if line]


@pytest.fixture(scope="module")
async def server_url(shared_app):
    server = uvicorn.Server(uvicorn.Config(shared_app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        serve_task = asyncio.create_task(server.serve([server_socket]))
        yield f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        server.should_exit = True
        await serve_task


async def wait_until_listening(database):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = await database.execute_autocommit(text(f"SELECT 1 {LISTENER_CONNECTIONS}"))
            if result.first():
                return
            await asyncio.sleep(INTERVAL_SECONDS)


async def disconnect_listener(database):
    result = await database.execute_autocommit(
        text(f"SELECT pg_terminate_backend(pid, 5000) {LISTENER_CONNECTIONS}")
    )
    assert result.scalars().all() == [True]


@pytest.fixture(autouse=True)
async def listener(app, settings, database):
    async with run_broadcaster(settings.database_url, app.state.feed_broadcaster):
        await wait_until_listening(database)
        yield


@pytest.fixture
async def open_stream(server_url, seeker, fair):
    headers = {"Accept": "text/event-stream"}
    async with (
        AsyncClient(base_url=server_url, headers=headers, timeout=None) as client,
        AsyncExitStack() as responses,
    ):

        async def connect(account=seeker, **params):
            params["fairId"] = fair.id
            request = client.stream("GET", "/notifications", params=params, headers=account.headers)
            response = await responses.enter_async_context(request)
            return EventStream(response.raise_for_status())

        yield connect


@pytest.fixture
async def stream(open_stream):
    """An open stream whose first event has been read."""
    stream = await open_stream()
    await stream.read_event()
    return stream
