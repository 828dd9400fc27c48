import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR
from tests.support.recruiting_calls import (
    build_assessment,
    post_sync,
    push_assessment,
    sync_assessments,
)
from tests.support.statements import record_statements

EARLIER = (BASE_TIMESTAMP - ONE_HOUR).isoformat()
LATER = (BASE_TIMESTAMP + ONE_HOUR).isoformat()
LATEST = (BASE_TIMESTAMP + 2 * ONE_HOUR).isoformat()


@pytest.fixture
async def stored_item(client, recruiter, fair, exhibitor):
    item = build_assessment(exhibitor)
    await push_assessment(client, recruiter, fair, item)
    return item


@pytest.fixture
def offline_batch(exhibitor):
    items = [build_assessment(exhibitor) for _ in range(200)]
    items[57]["overall"] = 9
    return items


async def test_push_returns_the_stored_row(client, recruiter, fair, exhibitor):
    fields = {
        "walkUpContact": "jordan@example.org",
        "communication": 5,
        "knowledge": 3,
        "professionalism": 1,
        "followUp": "interview",
    }

    result = await push_assessment(client, recruiter, fair, build_assessment(exhibitor, **fields))

    assert result["status"] == "accepted"
    assert result["item"].items() >= (fields | {"recruiterName": "Dana Ortiz"}).items()


@pytest.mark.parametrize("name", ["José Nguyễn", "李明", "=1+1"])
async def test_name_and_comment_are_stored_verbatim(client, recruiter, fair, exhibitor, name):
    fields = {"walkUpName": name, "comment": "Said \"yes\",\nthen\n100% 'sure'"}

    result = await push_assessment(client, recruiter, fair, build_assessment(exhibitor, **fields))

    assert result["item"].items() >= fields.items()


async def test_invalid_item_rejects_only_itself(client, recruiter, fair, offline_batch):
    response = await sync_assessments(client, recruiter, fair, *offline_batch)

    rejected_ids = [row["id"] for row in response["results"] if row["status"] == "rejected"]
    assert rejected_ids == [offline_batch[57]["id"]]
    assert len(response["items"]) == 199


async def test_resent_batch_creates_no_duplicate(client, recruiter, fair, offline_batch):
    first_response = await sync_assessments(client, recruiter, fair, *offline_batch)

    second_response = await sync_assessments(client, recruiter, fair, *offline_batch)

    assert second_response["results"] == first_response["results"]
    assert len(second_response["items"]) == 199


async def test_simultaneous_sends_store_one_row(client, recruiter, fair, exhibitor):
    item = build_assessment(exhibitor)

    results = await asyncio.gather(
        *(push_assessment(client, recruiter, fair, item) for _ in range(4))
    )

    assert {result["status"] for result in results} == {"accepted"}
    assert len((await sync_assessments(client, recruiter, fair))["items"]) == 1


async def test_batch_over_200_items_is_refused(client, recruiter, fair, exhibitor):
    items = [build_assessment(exhibitor) for _ in range(201)]

    response = await post_sync(client, recruiter, fair, *items)

    assert response.status_code == 422
    assert "200" in response.json()["detail"]


@pytest.mark.parametrize("rating", [0, 6, 2.5, "3", True])
@pytest.mark.parametrize("field", ["communication", "knowledge", "professionalism", "overall"])
async def test_invalid_rating_is_rejected_with_a_message(
    client, recruiter, fair, exhibitor, field, rating
):
    item = build_assessment(exhibitor, **{field: rating})

    result = await push_assessment(client, recruiter, fair, item)

    assert result["status"] == "rejected"
    assert result["detail"] == f"{field}: Rating must be a whole number from 1 to 5."


@pytest.mark.parametrize(
    "fields",
    [
        {"overall": None},
        {"walkUpName": None},
        {"walkUpName": "  "},
        {"comment": "x" * 2001},
        {"comment": "\x00"},
        {"followUp": "hire"},
        {"seekerCode": "ABC"},
        {"updatedAt": "2025-04-12T15:00:00"},
    ],
    ids=lambda fields: next(iter(fields)),
)
async def test_invalid_field_is_rejected(client, recruiter, fair, exhibitor, fields):
    result = await push_assessment(client, recruiter, fair, build_assessment(exhibitor, **fields))

    assert (result["status"], result["errorCode"]) == ("rejected", "validation_failed")


@pytest.mark.parametrize(
    ("updated_at", "expected_rating"), [(LATER, 1), (BASE_TIMESTAMP.isoformat(), 4), (EARLIER, 4)]
)
async def test_only_a_later_edit_wins(
    client, recruiter, fair, stored_item, updated_at, expected_rating
):
    edit = stored_item | {"overall": 1, "updatedAt": updated_at}

    result = await push_assessment(client, recruiter, fair, edit)

    assert (result["status"], result["item"]["overall"]) == ("accepted", expected_rating)


async def test_latest_edit_in_one_batch_wins(client, recruiter, fair, exhibitor):
    item = build_assessment(exhibitor)
    edit = item | {"overall": 1, "updatedAt": LATER}

    response = await sync_assessments(client, recruiter, fair, edit, item)

    assert [row["overall"] for row in response["items"]] == [1]


async def test_future_timestamp_is_clamped(client, recruiter, fair, exhibitor):
    tomorrow = datetime.now(UTC) + timedelta(days=1)
    item = build_assessment(exhibitor, updatedAt=tomorrow.isoformat())

    result = await push_assessment(client, recruiter, fair, item)

    assert datetime.fromisoformat(result["item"]["updatedAt"]) <= datetime.now(UTC)


async def test_delta_holds_only_rows_after_the_cursor(
    client, recruiter, fair, exhibitor, stored_item
):
    cursor = (await sync_assessments(client, recruiter, fair))["cursor"]
    new_item = build_assessment(exhibitor)

    response = await sync_assessments(client, recruiter, fair, new_item, since=cursor)

    assert [row["id"] for row in response["items"]] == [new_item["id"]]
    assert not response["isSnapshot"]


async def test_deleted_row_is_a_tombstone_in_the_delta(client, recruiter, fair, stored_item):
    cursor = (await sync_assessments(client, recruiter, fair))["cursor"]
    deletion = stored_item | {"deleted": True, "updatedAt": LATER}

    response = await sync_assessments(client, recruiter, fair, deletion, since=cursor)

    assert (response["items"], response["deletedIds"]) == ([], [stored_item["id"]])


async def test_deletion_needs_no_valid_content(client, recruiter, fair, stored_item):
    deletion = stored_item | {"walkUpName": "Jordan\tBlake", "deleted": True, "updatedAt": LATER}

    row = (await push_assessment(client, recruiter, fair, deletion))["item"]

    assert (row["deleted"], row["walkUpName"]) == (True, "Jordan Blake")


async def test_invalid_deletion_loses_to_a_later_edit(client, recruiter, fair, stored_item):
    deletion = stored_item | {"overall": 9, "deleted": True, "updatedAt": EARLIER}

    assert not (await push_assessment(client, recruiter, fair, deletion))["item"]["deleted"]


async def test_invalid_deletion_of_an_unstored_row_is_not_found(client, recruiter, fair, exhibitor):
    deletion = build_assessment(exhibitor, overall=9, deleted=True)

    result = await push_assessment(client, recruiter, fair, deletion)

    assert result["errorCode"] == "assessment_not_found"


async def test_deletion_can_be_undone(client, recruiter, fair, stored_item):
    deletion = stored_item | {"deleted": True, "updatedAt": LATER}
    await push_assessment(client, recruiter, fair, deletion)

    response = await sync_assessments(client, recruiter, fair, stored_item | {"updatedAt": LATEST})

    assert [row["id"] for row in response["items"]] == [stored_item["id"]]


async def test_sync_continues_after_unpublishing_and_withdrawal(
    client, admin_client, recruiter, fair, exhibitor
):
    (await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")).raise_for_status()
    await admin_client.patch(f"/admin/fairs/{fair.id}", json={"published": False})

    result = await push_assessment(client, recruiter, fair, build_assessment(exhibitor))

    assert result["status"] == "accepted"


async def test_statement_count_does_not_grow_with_the_batch(
    client, factory, recruiter, fair, exhibitor
):
    async def count_statements(item_count):
        seekers = [await factory.create_seeker() for _ in range(item_count)]
        items = [build_assessment(exhibitor, seekerCode=seeker.profile_code) for seeker in seekers]
        with record_statements() as statements:
            await sync_assessments(client, recruiter, fair, *items)
        return len(statements)

    assert await count_statements(20) == await count_statements(2)


@pytest.fixture
async def item_at_limit(client, recruiter, fair, exhibitor):
    """The last of the 2,000 assessments that `recruiter` may store."""
    cursor = None
    for _ in range(10):
        items = [build_assessment(exhibitor) for _ in range(200)]
        cursor = (await sync_assessments(client, recruiter, fair, *items, since=cursor))["cursor"]
    return items[-1]


async def test_limit_of_2000_rejects_only_new_assessments(
    client, recruiter, fair, exhibitor, item_at_limit
):
    edit = item_at_limit | {"updatedAt": LATER}

    response = await sync_assessments(client, recruiter, fair, build_assessment(exhibitor), edit)

    assert [result["detail"] for result in response["results"]] == [
        "You have reached the limit of 2,000 assessments per fair.",
        None,
    ]
