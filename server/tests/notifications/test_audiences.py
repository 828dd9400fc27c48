import pytest

from tests.support.recruiting_calls import post_notification


@pytest.fixture
async def poll_notifications(admin_client, client, fair):
    """Polls after one notification per audience has been sent, with the audience as its title."""
    for audience in ("all", "seekers", "recruiters"):
        await post_notification(admin_client, fair, title=audience, audience=audience)

    async def get_delta(account, **params):
        params["fairId"] = str(fair.id)
        return (await client.get("/notifications", params=params, headers=account.headers)).json()

    return get_delta


def list_titles(delta):
    return [notification["title"] for notification in delta["items"]]


async def test_seeker_gets_no_recruiter_notification(poll_notifications, seeker):
    assert list_titles(await poll_notifications(seeker)) == ["all", "seekers"]


async def test_recruiter_gets_no_seeker_notification(poll_notifications, recruiter):
    assert list_titles(await poll_notifications(recruiter)) == ["all", "recruiters"]


async def test_new_role_gets_its_earlier_notifications(client, factory, poll_notifications):
    user = await factory.create_user()
    first_delta = await poll_notifications(user)
    await client.patch("/me", json={"role": "seeker"}, headers=user.headers)

    delta = await poll_notifications(user, since=first_delta["cursor"])

    assert list_titles(first_delta) == ["all"]
    assert (list_titles(delta), delta["isSnapshot"]) == (["all", "seekers"], True)
