from datetime import UTC, datetime, timedelta

import pytest

from fairplanner.memberships.access_window import has_open_access_window


@pytest.fixture
def create_past_recruiter(factory):
    async def create_recruiter(days_since_fair):
        ends_at = datetime.now(UTC) - timedelta(days=days_since_fair)
        fair = await factory.create_fair(starts_at=ends_at - timedelta(hours=6), ends_at=ends_at)
        return await factory.create_recruiter(await factory.create_exhibitor(fair))

    return create_recruiter


async def get_seeker(client, recruiter, seeker, **params):
    return await client.get(
        f"/seekers/{seeker.profile_code}", params=params, headers=recruiter.headers
    )


async def test_lookup_works_29_days_after_the_fair(client, create_past_recruiter, seeker):
    response = await get_seeker(client, await create_past_recruiter(29), seeker)

    assert response.json()["email"] == seeker.email


async def test_lookup_is_refused_31_days_after_the_fair(client, create_past_recruiter, seeker):
    response = await get_seeker(client, await create_past_recruiter(31), seeker)

    assert (response.status_code, response.json()["errorCode"]) == (403, "access_window_closed")


async def test_lookup_is_refused_for_a_withdrawn_exhibitor(
    client, admin_client, recruiter, exhibitor, seeker
):
    (await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")).raise_for_status()

    response = await get_seeker(client, recruiter, seeker)

    assert (response.status_code, response.json()["errorCode"]) == (403, "access_window_closed")


async def test_lookup_with_a_fair_needs_a_membership_there(client, factory, recruiter, seeker):
    other_fair = await factory.create_fair()

    response = await get_seeker(client, recruiter, seeker, fairId=str(other_fair.id))

    assert (response.status_code, response.json()["errorCode"]) == (403, "membership_required")


@pytest.mark.parametrize(("days_since_fair", "expected"), [(29, True), (31, False)])
async def test_has_open_access_window(
    session, create_past_recruiter, recruiter, days_since_fair, expected
):
    past_recruiter = await create_past_recruiter(days_since_fair)

    assert await has_open_access_window(session, past_recruiter.id) is expected
