import pytest

from tests.support.api_calls import put_note
from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR


@pytest.fixture
def write_note(client, seeker, exhibitor):
    """Write the note with no base revision, so that the stored text loses."""

    async def write(text, hour):
        updated_at = BASE_TIMESTAMP + hour * ONE_HOUR
        return (await put_note(client, seeker, exhibitor, text, updated_at)).json()

    return write


@pytest.fixture
def discard_texts(client, seeker, exhibitor):
    async def discard(texts, shown_text):
        body = {
            "text": shown_text,
            "updatedAt": BASE_TIMESTAMP.isoformat(),
            "discardedTexts": texts,
            "isTextUnchanged": True,
        }
        response = await client.put(f"/notes/{exhibitor.id}", json=body, headers=seeker.headers)
        return response.json()

    return discard


async def test_note_keeps_the_newest_20_replaced_texts(write_note):
    for hour in range(25):
        note = await write_note(f"<{hour}>", hour)

    assert note["replacedTexts"] == [f"<{hour}>" for hour in range(4, 24)]


async def test_discarding_removes_only_the_named_texts(write_note, discard_texts):
    for hour, text in enumerate(["first", "second", "third"]):
        await write_note(text, hour)

    note = await discard_texts(["first"], shown_text="third")

    assert (note["text"], note["replacedTexts"]) == ("third", ["second"])


async def test_repeated_discarding_changes_nothing(write_note, discard_texts):
    await write_note("first", 0)
    await write_note("second", 1)
    note = await discard_texts(["first"], shown_text="second")

    assert await discard_texts(["first"], shown_text="second") == note


async def test_discarding_on_a_stale_phone_is_no_conflict(write_note, discard_texts):
    await write_note("first", 0)
    await write_note("second", 1)

    note = await discard_texts(["first"], shown_text="stale")

    assert (note["text"], note["replacedTexts"]) == ("second", [])
