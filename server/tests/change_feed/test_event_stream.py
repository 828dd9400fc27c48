"""These tests serve the app on a socket, because httpx's ASGI transport buffers whole bodies."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from httpx import AsyncClient
from sqlalchemy import text

from fairplanner.auth.tokens import TOKEN_LIFETIME
from fairplanner.change_feed.broadcaster import MAX_STREAMS_PER_USER, run_broadcaster
from fairplanner.change_feed.subscriptions import WAKE_INTERVAL_SECONDS, WAKES_PER_IDLE_SECOND
from fairplanner.core.database import SESSION_POOL_SIZE
from fairplanner.sync.listener import APPLICATION_NAME
from fairplanner.sync.revisions import rotate_epoch
from tests.faults.polling import INTERVAL_SECONDS, TIMEOUT_SECONDS
from tests.support.api_calls import put_note
from tests.support.recruiting_calls import (
    build_assessment,
    issue_invite_code,
    post_notification,
    push_assessment,
    redeem_invite_code,
    revoke_membership,
)
from tests.support.statements import record_statements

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


async def test_stream_starts_with_what_was_missed(admin_client, open_stream, stream, fair):
    await post_notification(admin_client, fair, title="Seen")
    _, delta = await stream.read_event()
    await post_notification(admin_client, fair, title="Missed")

    resumed_stream = await open_stream(since=delta["cursor"])

    assert await resumed_stream.read_titles() == ["Missed"]


async def test_stream_delivers_each_notification_once(admin_client, stream, fair):
    await post_notification(admin_client, fair, title="First")
    first_titles = await stream.read_titles()
    await post_notification(admin_client, fair, title="Second")

    assert (first_titles, await stream.read_titles()) == (["First"], ["Second"])


async def test_stream_omits_a_notification_for_another_role(admin_client, stream, fair):
    await post_notification(admin_client, fair, audience="recruiters")

    assert await stream.read_titles() == []


async def test_new_stream_sends_nothing_to_open_ones(admin_client, open_stream, stream, fair):
    await (await open_stream()).read_event()

    await post_notification(admin_client, fair)

    assert await stream.read_titles() == ["Doors open"]


async def test_stream_reports_a_changed_fair_revision(open_stream, factory, fair):
    stream = await open_stream()
    _, first_delta = await stream.read_event()

    await factory.create_exhibitor(fair)

    _, second_delta = await stream.read_event()
    assert second_delta["fairRevision"] != first_delta["fairRevision"]


async def test_stream_ends_when_the_fair_is_unpublished(admin_client, stream, fair):
    await admin_client.patch(f"/admin/fairs/{fair.id}", json={"published": False})

    name, _ = await stream.read_event()

    assert name == "fair_not_found"
    assert await stream.read_until_end() == []


async def test_stream_of_an_unpublished_fair_is_not_found(client, factory, seeker):
    fair = await factory.create_fair(published=False)
    headers = seeker.headers | {"Accept": "text/event-stream"}

    response = await client.get(f"/notifications?fairId={fair.id}", headers=headers)

    assert response.status_code == 404


async def test_more_streams_than_pool_connections_share_one_read(
    admin_client, factory, open_stream, fair
):
    seekers = [await factory.create_seeker() for _ in range(2 * SESSION_POOL_SIZE)]
    streams = [await open_stream(seeker) for seeker in seekers]
    for stream in streams:
        await stream.read_event()

    with record_statements(with_background_tasks=True) as statements:
        await post_notification(admin_client, fair)
        titles = [await stream.read_titles() for stream in streams]

    assert titles == [["Doors open"]] * len(streams)
    assert sum("FROM notification" in statement for statement in statements) == 1


async def test_stream_gets_what_was_sent_while_the_listener_was_disconnected(
    admin_client, database, stream, fair
):
    result = await database.execute_autocommit(
        text(f"SELECT pg_terminate_backend(pid, 5000) {LISTENER_CONNECTIONS}")
    )
    assert result.scalars().all() == [True]

    await post_notification(admin_client, fair, title="During the outage")
    titles_during_outage = await stream.read_titles()
    await post_notification(admin_client, fair, title="After it")

    assert titles_during_outage == ["During the outage"]
    assert await stream.read_titles() == ["After it"]


async def test_stream_reports_a_note_from_another_phone(client, seeker, exhibitor, stream):
    note = (await put_note(client, seeker, exhibitor, "Ask about mentors")).json()

    assert (await stream.read_revisions())["notes"] == note["revision"]


async def test_write_in_another_users_scope_reads_nothing_for_a_stream(
    admin_client, client, factory, fair, exhibitor, stream
):
    other_seeker = await factory.create_seeker()

    with record_statements(with_background_tasks=True) as statements:
        await put_note(client, other_seeker, exhibitor, "Private")
        await post_notification(admin_client, fair)
        titles = await stream.read_titles()

    assert titles == ["Doors open"]
    assert not any("membership" in statement for statement in statements)


async def test_stream_follows_a_membership_added_after_it_opened(
    admin_client, client, factory, open_stream, recruiter, fair, exhibitor
):
    newcomer = await factory.create_user()
    stream = await open_stream(newcomer)
    await stream.read_event()
    invite = await issue_invite_code(admin_client, exhibitor)

    await redeem_invite_code(client, newcomer, invite["inviteCode"])
    revision_after_joining = (await stream.read_revisions())[f"assessments:{exhibitor.id}"]
    await push_assessment(client, recruiter, fair, build_assessment(exhibitor))

    assert (await stream.read_revisions())[f"assessments:{exhibitor.id}"] > revision_after_joining


async def test_stream_drops_a_revoked_membership(
    admin_client, open_stream, recruiter, fair, exhibitor
):
    stream = await open_stream(recruiter)
    await stream.read_event()

    await revoke_membership(admin_client, fair, recruiter)

    assert f"assessments:{exhibitor.id}" not in await stream.read_revisions()


async def test_stream_reports_a_new_epoch(open_stream, session):
    stream = await open_stream()
    _, first_delta = await stream.read_event()

    await rotate_epoch(session)
    await session.commit()

    _, second_delta = await stream.read_event()
    assert second_delta["epoch"] != first_delta["epoch"]


async def test_stream_ends_when_the_account_is_deleted(client, seeker, stream):
    await client.delete("/me", headers=seeker.headers)

    assert await stream.read_until_end() == []


async def test_stream_ends_at_sign_out(client, seeker, stream):
    await client.post("/auth/sign-out", headers=seeker.headers)

    assert await stream.read_until_end() == []


async def test_stream_sends_nothing_after_its_token_expires(
    admin_client, advance_time, stream, fair
):
    advance_time(TOKEN_LIFETIME)

    await post_notification(admin_client, fair)

    assert await stream.read_until_end() == []


async def test_stream_beyond_the_limit_closes_only_the_oldest(
    admin_client, open_stream, stream, fair
):
    newer_streams = []
    for _ in range(MAX_STREAMS_PER_USER):
        newer_streams.append(await open_stream())
        await newer_streams[-1].read_event()

    await post_notification(admin_client, fair)

    assert await stream.read_until_end() == []
    assert [await newer.read_titles() for newer in newer_streams] == [["Doors open"]] * 5


async def test_edit_reaches_more_streams_than_one_interval_wakes(factory, open_stream, fair):
    stream_count = 2 * int(WAKE_INTERVAL_SECONDS * WAKES_PER_IDLE_SECOND)
    streams = [await open_stream(await factory.create_seeker()) for _ in range(stream_count)]
    for stream in streams:
        await stream.read_event()

    exhibitor = await factory.create_exhibitor(fair)

    revisions = {(await stream.read_revisions())[f"exhibitors:{fair.id}"] for stream in streams}
    assert revisions == {exhibitor.revision}
