import asyncio
import os
import signal
from functools import partial

import pytest

from fairplanner.catalog.models import Exhibitor
from tests.faults.polling import TIMEOUT_SECONDS, send_with_retry, wait_until
from tests.support.api_calls import put_note
from tests.support.server_process import run_cli

NOTE_COUNT = 120
WRITER_COUNT = 4


@pytest.fixture
async def exhibitors(factory, fair):
    rows = [Exhibitor(fair_id=fair.id, name=f"School {index}") for index in range(NOTE_COUNT)]
    await factory.save_fair_content(fair, *rows)
    return rows


async def get_notes(client, account, **params):
    send_request = partial(client.get, "/notes", params=params, headers=account.headers)
    return (await send_with_retry(send_request)).json()


def get_texts(delta):
    return {note["text"] for note in delta["items"]}


async def write_notes_during_fault(client, seeker, exhibitors, inject_fault):
    """Write a note per exhibitor, and call `inject_fault` after a tenth of them."""
    acknowledged = []

    async def write_notes(assigned_exhibitors):
        for exhibitor in assigned_exhibitors:
            await send_with_retry(partial(put_note, client, seeker, exhibitor, exhibitor.name))
            acknowledged.append(exhibitor)

    async with asyncio.TaskGroup() as writers:
        for index in range(WRITER_COUNT):
            writers.create_task(write_notes(exhibitors[index::WRITER_COUNT]))
        await wait_until(lambda: len(acknowledged) >= NOTE_COUNT // 10)
        assert len(acknowledged) < NOTE_COUNT
        await asyncio.to_thread(inject_fault)


async def test_acknowledged_writes_survive_killed_workers(client, server, seeker, exhibitors):
    def kill_workers():
        for pid in server.list_worker_pids():
            os.kill(pid, signal.SIGKILL)
        server.wait_for_startups(4)

    await write_notes_during_fault(client, seeker, exhibitors, kill_workers)

    assert get_texts(await get_notes(client, seeker)) == {row.name for row in exhibitors}


async def test_acknowledged_writes_survive_a_database_crash(client, cluster, seeker, exhibitors):
    def restart_database():
        cluster.crash()
        cluster.start()

    await write_notes_during_fault(client, seeker, exhibitors, restart_database)

    assert get_texts(await get_notes(client, seeker)) == {row.name for row in exhibitors}


async def test_database_outage_gives_503(client, cluster, seeker, fair):
    paths = ["/health", "/me", f"/fairs/{fair.id}/exhibitors"]
    cluster.crash()
    try:
        responses = [await client.get(path, headers=seeker.headers) for path in paths]
    finally:
        cluster.start()

    errors = {(response.status_code, response.json()["errorCode"]) for response in responses}
    assert errors == {(503, "database_unavailable")}


async def test_no_request_fails_after_a_database_restart(client, cluster, seeker, fair):
    async def get_status_codes():
        paths = ["/health", "/me", f"/fairs/{fair.id}/exhibitors"] * 10
        requests = (client.get(path, headers=seeker.headers) for path in paths)
        return {response.status_code for response in await asyncio.gather(*requests)}

    await get_status_codes()
    cluster.crash()
    cluster.start()

    assert await get_status_codes() == {200}


async def test_open_stream_gets_notifications_after_a_database_restart(
    client, cluster, admin_headers, seeker, fair
):
    url = f"/notifications?fairId={fair.id}"
    headers = seeker.headers | {"Accept": "text/event-stream"}
    body = {"title": "Doors reopened", "body": "Come in.", "targetType": "none"}
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        client.stream("GET", url, headers=headers) as stream,
    ):
        cluster.crash()
        cluster.start()

        await send_with_retry(
            partial(
                client.post,
                f"/admin/fairs/{fair.id}/notifications",
                json=body,
                headers=admin_headers,
            )
        )

        assert await anext(line async for line in stream.aiter_lines() if body["title"] in line)


async def test_phones_resend_what_a_restored_backup_lacks(
    client, cluster, settings, factory, exhibitors
):
    early_seeker = await factory.create_seeker()
    await put_note(client, early_seeker, exhibitors[0], "in the backup")
    cluster.create_backup()
    cursor = (await get_notes(client, early_seeker))["cursor"]
    late_seeker = await factory.create_seeker()
    for seeker in (early_seeker, late_seeker):
        await put_note(client, seeker, exhibitors[1], "after the backup")

    cluster.restore_backup()
    run_cli(settings, "rotate-epoch")
    delta = await get_notes(client, early_seeker, since=cursor)
    for seeker in (early_seeker, late_seeker):
        await client.post("/me/recovery", json={}, headers=seeker.headers)
        await send_with_retry(partial(put_note, client, seeker, exhibitors[1], "after the backup"))

    assert (delta["isSnapshot"], get_texts(delta)) == (True, {"in the backup"})
    assert get_texts(await get_notes(client, early_seeker)) == {"in the backup", "after the backup"}
    assert get_texts(await get_notes(client, late_seeker)) == {"after the backup"}
