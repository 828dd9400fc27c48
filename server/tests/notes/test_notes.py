import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from fairplanner.catalog.models import Exhibitor
from tests.support.api_calls import get_delta, put_note
from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR


@pytest.fixture
def write_note(client, seeker, exhibitor):
    """Write the note `hour` hours after the base timestamp, from an editor that loaded `base`."""

    async def write(text, hour=0, base=None):
        updated_at = BASE_TIMESTAMP + hour * ONE_HOUR
        base_revision = base and base["revision"]
        return (await put_note(client, seeker, exhibitor, text, updated_at, base_revision)).json()

    return write


def get_texts(note):
    return note["text"], note["replacedTexts"]


async def test_note_reaches_another_device_unchanged(client, seeker, write_note):
    text = ' Ask about "mentoring"\r\n\n李明 😀 '

    note = await write_note(text)

    assert note["text"] == text
    assert (await get_delta(client, seeker, "/notes"))["items"] == [note]


async def test_edit_of_the_current_revision_is_no_conflict(write_note):
    base = await write_note("first")

    assert get_texts(await write_note("second", 1, base)) == ("second", [])


async def test_later_stale_edit_wins_and_keeps_the_stored_text(write_note):
    base = await write_note("first")
    await write_note("phone", 1, base)

    assert get_texts(await write_note("tablet", 2, base)) == ("tablet", ["phone"])


@pytest.mark.parametrize("hour", [1, 2], ids=["earlier", "tie"])
async def test_edit_that_is_not_later_loses_and_is_kept(write_note, hour):
    base = await write_note("first")
    await write_note("phone", 2, base)

    assert get_texts(await write_note("tablet", hour, base)) == ("phone", ["tablet"])


async def test_edit_without_a_base_revision_is_stale(write_note):
    await write_note("phone")

    assert get_texts(await write_note("tablet", 1)) == ("tablet", ["phone"])


async def test_base_revision_from_before_a_restore_is_stale(write_note):
    await write_note("phone")

    assert get_texts(await write_note("tablet", 1, {"revision": 99})) == ("tablet", ["phone"])


async def test_losing_text_that_the_winner_contains_is_dropped(write_note):
    await write_note("Ask about")

    assert get_texts(await write_note("Ask about pay", 1)) == ("Ask about pay", [])


async def test_another_devices_lost_edit_does_not_make_the_winner_stale(write_note):
    base = await write_note("phone", 1)
    await write_note("tablet", 0)

    assert get_texts(await write_note("rewritten", 2, base)) == ("rewritten", ["tablet"])


async def test_replaced_text_reaches_the_winning_device(client, seeker, write_note):
    await write_note("phone", 1)
    cursor = (await get_delta(client, seeker, "/notes"))["cursor"]

    await write_note("tablet", 0)

    [note] = (await get_delta(client, seeker, "/notes", cursor))["items"]
    assert note["replacedTexts"] == ["tablet"]


@pytest.mark.parametrize("hour", [0, 2], ids=["losing", "winning"])
async def test_retried_write_changes_nothing(write_note, hour):
    await write_note("phone", 1)
    first_result = await write_note("tablet", hour)

    assert await write_note("tablet", hour) == first_result


async def test_concurrent_edits_lose_no_text(client, seeker, write_note):
    await asyncio.gather(*(write_note(f"device {hour}", hour) for hour in range(4)))

    [note] = (await get_delta(client, seeker, "/notes"))["items"]
    assert note["text"] == "device 3"
    assert sorted(note["replacedTexts"]) == ["device 0", "device 1", "device 2"]


async def test_fast_clock_does_not_block_a_later_edit(client, seeker, exhibitor):
    await put_note(client, seeker, exhibitor, "fast", datetime.now(UTC) + timedelta(days=1))

    response = await put_note(client, seeker, exhibitor, "accurate", datetime.now(UTC))

    assert response.json()["text"] == "accurate"


async def test_note_on_a_withdrawn_exhibitor_of_an_unpublished_fair_is_kept(
    client, factory, seeker
):
    fair = await factory.create_fair(published=False)
    exhibitor = await factory.create_exhibitor(fair, is_deleted=True)

    await put_note(client, seeker, exhibitor, "queued")

    [note] = (await get_delta(client, seeker, "/notes"))["items"]
    assert (note["exhibitor"]["name"], note["exhibitor"]["fairName"]) == (exhibitor.name, fair.name)


async def test_note_on_an_unknown_exhibitor_is_not_found(client, seeker):
    response = await put_note(client, seeker, Exhibitor(name="Unsaved"), "text")

    assert (response.status_code, response.json()["errorCode"]) == (404, "exhibitor_not_found")


@pytest.mark.parametrize(("length", "expected_status"), [(4000, 200), (4001, 422)])
async def test_note_has_at_most_4000_characters(client, seeker, exhibitor, length, expected_status):
    assert (await put_note(client, seeker, exhibitor, "😀" * length)).status_code == expected_status


async def test_notes_are_private(client, recruiter, write_note):
    await write_note("private")

    assert (await get_delta(client, recruiter, "/notes"))["items"] == []
