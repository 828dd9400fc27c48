import pytest

from fairplanner.assessments.merging import FIELDS
from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR
from tests.support.recruiting_calls import build_assessment, push_assessment, sync_assessments


def build_edit(item, hours_later, **changes):
    """The item that a phone sends after it has edited only `changes` of `item`."""
    field_times = {field: item["updatedAt"] for field in FIELDS if field not in changes}
    updated_at = (BASE_TIMESTAMP + hours_later * ONE_HOUR).isoformat()
    return item | changes | {"updatedAt": updated_at, "fieldUpdatedAt": field_times}


@pytest.fixture
def push_items(client, recruiter, fair):
    async def push_in_order(*items):
        results = [await push_assessment(client, recruiter, fair, item) for item in items]
        return results[-1]["item"]

    return push_in_order


@pytest.fixture
async def item(push_items, exhibitor):
    stored_item = build_assessment(exhibitor, overall=4, comment="First")
    await push_items(stored_item)
    return stored_item


@pytest.mark.parametrize("rating_hours", [1, 3], ids=["earlier", "later"])
async def test_stale_phone_changes_only_the_field_that_it_edited(push_items, item, rating_hours):
    row = await push_items(
        build_edit(item, 2, comment="Second"), build_edit(item, rating_hours, overall=2)
    )

    assert (row["comment"], row["overall"]) == ("Second", 2)


async def test_later_edit_of_the_same_field_wins(push_items, item):
    row = await push_items(
        build_edit(item, 2, comment="Later"), build_edit(item, 1, comment="Earlier")
    )

    assert row["comment"] == "Later"


async def test_stale_phone_keeps_a_code_that_another_phone_added(push_items, item, seeker):
    row = await push_items(
        build_edit(item, 1, seekerCode=seeker.profile_code), build_edit(item, 2, overall=2)
    )

    assert row["seeker"]["email"] == seeker.email


async def test_deletion_and_undo_keep_another_phones_edit(push_items, item):
    row = await push_items(
        build_edit(item, 1, comment="Second"),
        build_edit(item, 2) | {"deleted": True},
        build_edit(item, 3),
    )

    assert (row["deleted"], row["comment"]) == (False, "Second")


async def test_removed_code_leaves_the_entered_name(push_items, item, seeker):
    row = await push_items(build_edit(item, 1, seekerCode=seeker.profile_code))
    removal = build_edit(item, 2, seekerCode=None) | {"walkUpName": row["enteredName"]}

    row = await push_items(removal)

    assert (row["walkUpName"], row["seeker"]) == ("Jordan Blake", None)


async def test_unchanged_item_is_not_in_the_next_delta(client, recruiter, fair, item):
    cursor = (await sync_assessments(client, recruiter, fair))["cursor"]

    response = await sync_assessments(client, recruiter, fair, item, since=cursor)

    assert response["items"] == []
