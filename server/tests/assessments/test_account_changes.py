import asyncio

import pytest

from tests.support.recruiting_calls import build_assessment, push_assessment, sync_assessments

ANONYMOUS_FIELDS = {
    "walkUpName": "Deleted account",
    "walkUpContact": None,
    "seeker": None,
    "isCodeUnknown": False,
    "overall": 4,
}


def build_seeker_assessment(exhibitor, seeker):
    return build_assessment(
        exhibitor, seekerCode=seeker.profile_code, walkUpName="Maya Chen", walkUpContact="555-0100"
    )


@pytest.fixture
async def cursor(client, recruiter, seeker, fair, exhibitor):
    """The cursor after `recruiter` has assessed `seeker`."""
    item = build_seeker_assessment(exhibitor, seeker)
    return (await sync_assessments(client, recruiter, fair, item))["cursor"]


async def test_profile_edit_reaches_the_next_delta(client, recruiter, seeker, fair, cursor):
    await client.patch("/me", json={"profile": {"certArea": "Physics"}}, headers=seeker.headers)

    [row] = (await sync_assessments(client, recruiter, fair, since=cursor))["items"]

    assert row["seeker"]["certArea"] == "Physics"


async def test_profile_edit_reaches_every_exhibitor(client, factory, seeker, fair, cursor):
    exhibitor = await factory.create_exhibitor(fair, name="Lakeview Academy")
    recruiter = await factory.create_recruiter(exhibitor)
    await push_assessment(client, recruiter, fair, build_assessment(exhibitor))
    item = build_seeker_assessment(exhibitor, seeker)
    own_cursor = (await sync_assessments(client, recruiter, fair, item))["cursor"]

    await client.patch("/me", json={"displayName": "Maya Park"}, headers=seeker.headers)

    [row] = (await sync_assessments(client, recruiter, fair, since=own_cursor))["items"]
    assert row["seeker"]["displayName"] == "Maya Park"


async def test_recruiter_rename_reaches_the_next_delta(client, recruiter, fair, cursor):
    await client.patch("/me", json={"displayName": "Dana Park"}, headers=recruiter.headers)

    [row] = (await sync_assessments(client, recruiter, fair, since=cursor))["items"]

    assert row["recruiterName"] == "Dana Park"


async def test_deleted_seeker_is_anonymous_in_the_next_delta(
    client, recruiter, seeker, fair, cursor
):
    await client.delete("/me", headers=seeker.headers)

    [row] = (await sync_assessments(client, recruiter, fair, since=cursor))["items"]

    assert row.items() >= ANONYMOUS_FIELDS.items()


async def test_late_assessment_of_a_deleted_seeker_is_anonymous(
    client, recruiter, seeker, fair, exhibitor
):
    await client.delete("/me", headers=seeker.headers)
    item = build_seeker_assessment(exhibitor, seeker)

    result = await push_assessment(client, recruiter, fair, item)

    assert result["item"].items() >= ANONYMOUS_FIELDS.items()


async def test_assessments_that_race_with_deletion_are_anonymous(
    client, factory, recruiter, fair, exhibitor
):
    for _ in range(10):
        seeker = await factory.create_seeker()
        await asyncio.gather(
            client.delete("/me", headers=seeker.headers),
            push_assessment(client, recruiter, fair, build_seeker_assessment(exhibitor, seeker)),
        )

    rows = (await sync_assessments(client, recruiter, fair))["items"]

    assert [row.items() >= ANONYMOUS_FIELDS.items() for row in rows] == [True] * 10


async def test_deleted_recruiters_assessments_stay_with_the_exhibitor(
    client, factory, recruiter, fair, exhibitor, cursor
):
    colleague = await factory.create_recruiter(exhibitor)
    await client.delete("/me", headers=recruiter.headers)

    [row] = (await sync_assessments(client, colleague, fair, since=cursor))["items"]

    assert (row["recruiterId"], row["recruiterName"]) == (None, "Deleted account")
