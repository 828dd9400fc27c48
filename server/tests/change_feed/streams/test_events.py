from fairplanner.change_feed.subscriptions import WAKE_INTERVAL_SECONDS, WAKES_PER_IDLE_SECOND
from fairplanner.core.database import SESSION_POOL_SIZE
from fairplanner.sync.revisions import rotate_epoch
from tests.change_feed.streams.conftest import disconnect_listener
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
    await disconnect_listener(database)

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


async def test_edit_reaches_more_streams_than_one_interval_wakes(factory, open_stream, fair):
    stream_count = 2 * int(WAKE_INTERVAL_SECONDS * WAKES_PER_IDLE_SECOND)
    streams = [await open_stream(await factory.create_seeker()) for _ in range(stream_count)]
    for stream in streams:
        await stream.read_event()

    exhibitor = await factory.create_exhibitor(fair)

    revisions = {(await stream.read_revisions())[f"exhibitors:{fair.id}"] for stream in streams}
    assert revisions == {exhibitor.revision}
