import pytest

from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR
from tests.support.recruiting_calls import (
    build_assessment,
    issue_invite_code,
    post_sync,
    push_assessment,
    redeem_invite_code,
    revoke_membership,
    sync_assessments,
)


@pytest.fixture
async def colleague(factory, exhibitor):
    return await factory.create_recruiter(exhibitor, display_name="Sam Lee")


@pytest.fixture
async def other_exhibitor(factory, fair):
    return await factory.create_exhibitor(fair, name="Lakeview Academy")


@pytest.fixture
async def foreign_recruiter(factory, other_exhibitor):
    return await factory.create_recruiter(other_exhibitor)


@pytest.fixture
async def later_edit(client, recruiter, fair, exhibitor):
    """A later edit, to a rating of 1, of `recruiter`'s stored assessment with a rating of 4."""
    item = build_assessment(exhibitor, overall=4)
    await push_assessment(client, recruiter, fair, item)
    return item | {"overall": 1, "updatedAt": (BASE_TIMESTAMP + ONE_HOUR).isoformat()}


@pytest.fixture
async def moved_recruiter(client, admin_client, recruiter, other_exhibitor, later_edit):
    issued_code = await issue_invite_code(admin_client, other_exhibitor)
    (await redeem_invite_code(client, recruiter, issued_code["inviteCode"])).raise_for_status()
    return recruiter


async def list_ratings(client, account, fair):
    return [row["overall"] for row in (await sync_assessments(client, account, fair))["items"]]


async def test_colleague_reads_the_assessment(client, colleague, fair, later_edit):
    [row] = (await sync_assessments(client, colleague, fair))["items"]

    assert (row["id"], row["recruiterName"]) == (later_edit["id"], "Dana Ortiz")


async def test_colleague_cannot_overwrite(client, colleague, fair, later_edit):
    result = await push_assessment(client, colleague, fair, later_edit)

    assert result["errorCode"] == "assessment_forbidden"
    assert await list_ratings(client, colleague, fair) == [4]


@pytest.mark.parametrize("rating", [1, 9], ids=["valid content", "invalid content"])
async def test_colleague_cannot_delete(client, colleague, fair, later_edit, rating):
    await push_assessment(
        client, colleague, fair, later_edit | {"overall": rating, "deleted": True}
    )

    assert await list_ratings(client, colleague, fair) == [4]


async def test_moved_recruiter_cannot_delete(client, moved_recruiter, colleague, fair, later_edit):
    await push_assessment(client, moved_recruiter, fair, later_edit | {"deleted": True})

    assert await list_ratings(client, colleague, fair) == [4]


async def test_colleagues_assessing_one_seeker_make_two_records(
    client, recruiter, colleague, seeker, fair, exhibitor
):
    for account in (recruiter, colleague):
        item = build_assessment(exhibitor, seekerCode=seeker.profile_code)
        await push_assessment(client, account, fair, item)

    assert await list_ratings(client, recruiter, fair) == [4, 4]


async def test_seeker_can_neither_read_nor_overwrite(client, seeker, colleague, fair, later_edit):
    response = await post_sync(client, seeker, fair, later_edit)

    assert (response.status_code, response.json()["errorCode"]) == (403, "membership_required")
    assert await list_ratings(client, colleague, fair) == [4]


async def test_revoked_recruiter_can_neither_read_nor_overwrite(
    client, admin_client, recruiter, colleague, fair, later_edit
):
    await revoke_membership(admin_client, fair, recruiter)

    response = await post_sync(client, recruiter, fair, later_edit)

    assert (response.status_code, response.json()["errorCode"]) == (403, "membership_required")
    assert await list_ratings(client, colleague, fair) == [4]


async def test_membership_at_another_fair_gives_no_access(client, factory, fair):
    exhibitor = await factory.create_exhibitor(await factory.create_fair())

    response = await post_sync(client, await factory.create_recruiter(exhibitor), fair)

    assert response.status_code == 403


async def test_foreign_recruiter_reads_nothing_with_the_exhibitors_cursor(
    client, recruiter, foreign_recruiter, fair, exhibitor
):
    cursor = (await sync_assessments(client, recruiter, fair))["cursor"]
    await push_assessment(client, recruiter, fair, build_assessment(exhibitor))

    response = await sync_assessments(client, foreign_recruiter, fair, since=cursor)

    assert response["items"] == []


async def test_foreign_recruiter_cannot_write_for_the_exhibitor(
    client, recruiter, foreign_recruiter, fair, later_edit
):
    result = await push_assessment(client, foreign_recruiter, fair, later_edit)

    assert (result["errorCode"], result["item"]) == ("exhibitor_mismatch", None)
    assert await list_ratings(client, recruiter, fair) == [4]


async def test_foreign_recruiter_cannot_claim_the_id(
    client, recruiter, foreign_recruiter, fair, other_exhibitor, later_edit
):
    item = later_edit | {"exhibitorId": str(other_exhibitor.id)}

    result = await push_assessment(client, foreign_recruiter, fair, item)

    assert (result["errorCode"], result["item"]) == ("assessment_forbidden", None)
    assert await list_ratings(client, recruiter, fair) == [4]


async def test_moved_recruiter_takes_no_assessments_along(
    client, moved_recruiter, colleague, fair, other_exhibitor, later_edit
):
    item = later_edit | {"exhibitorId": str(other_exhibitor.id)}

    await push_assessment(client, moved_recruiter, fair, item)

    assert await list_ratings(client, moved_recruiter, fair) == []
    assert await list_ratings(client, colleague, fair) == [4]


async def test_moved_recruiters_queued_assessment_is_rejected(
    client, moved_recruiter, fair, exhibitor
):
    result = await push_assessment(client, moved_recruiter, fair, build_assessment(exhibitor))

    assert result["errorCode"] == "exhibitor_mismatch"
