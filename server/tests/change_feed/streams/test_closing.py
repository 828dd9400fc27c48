from fairplanner.auth.tokens import TOKEN_LIFETIME
from fairplanner.change_feed.broadcaster import MAX_STREAMS_PER_USER
from tests.change_feed.streams.conftest import disconnect_listener
from tests.support.api_calls import sign_in
from tests.support.factories import build_headers
from tests.support.recruiting_calls import (
    post_notification,
)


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


async def test_stream_ends_when_the_account_is_deleted(client, seeker, stream):
    await client.delete("/me", headers=seeker.headers)

    assert await stream.read_until_end() == []


async def test_stream_ends_at_sign_out(client, seeker, stream):
    await client.post("/auth/sign-out", headers=seeker.headers)

    assert await stream.read_until_end() == []


async def test_stream_ends_at_a_sign_out_that_the_listener_missed(client, database, seeker, stream):
    await disconnect_listener(database)

    await client.post("/auth/sign-out", headers=seeker.headers)

    assert await stream.read_until_end() == []


async def test_stream_outlives_the_sign_out_of_another_phone(
    admin_client, client, mail_sink, seeker, fair, stream
):
    token = (await sign_in(client, mail_sink, seeker.email))["token"]
    await client.post("/auth/sign-out", headers=build_headers(token))

    await post_notification(admin_client, fair)

    assert await stream.read_titles() == ["Doors open"]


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
