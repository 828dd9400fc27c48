from datetime import timedelta

import pytest

from tests.support.api_calls import request_code, sign_in, verify_code
from tests.support.recruiting_calls import issue_invite_code, redeem_invite_code, revoke_membership

EMAIL = "dana@example.org"
AFTER_ACCESS_WINDOW = timedelta(days=40)


@pytest.fixture
def sign_in_with_invite(client, mail_sink):
    async def verify(email, issued_code, **fields):
        await request_code(client, email)
        code = mail_sink.get_sign_in_code(email)
        return await verify_code(
            client, email, code, inviteCode=issued_code["inviteCode"], **fields
        )

    return verify


@pytest.fixture
def sign_in_user(client, mail_sink):
    async def get_user(email=EMAIL):
        return (await sign_in(client, mail_sink, email))["user"]

    return get_user


async def post_membership(client, account, **body):
    return await client.post("/me/memberships", json=body, headers=account.headers)


async def list_invites(client, account):
    return (await client.get("/me/invites", headers=account.headers)).json()


async def become_seeker(client, account):
    return await client.patch("/me", json={"role": "seeker"}, headers=account.headers)


def list_exhibitor_names(user):
    return [membership["exhibitorName"] for membership in user["memberships"]]


async def test_invited_address_needs_no_code(client, admin_client, mail_sink, fair, exhibitor):
    await issue_invite_code(admin_client, exhibitor, name="Dana Ortiz")

    response = await sign_in(client, mail_sink, EMAIL)

    assert (response["user"]["role"], response["user"]["displayName"]) == (
        "recruiter",
        "Dana Ortiz",
    )
    assert response["invitedFair"]["id"] == str(fair.id)


async def test_revoked_invite_is_not_held(admin_client, exhibitor, sign_in_user):
    issued_code = await issue_invite_code(admin_client, exhibitor)
    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")

    assert (await sign_in_user())["role"] == "none"


async def test_invite_to_an_ended_fair_is_not_held(
    admin_client, exhibitor, sign_in_user, advance_time
):
    await issue_invite_code(admin_client, exhibitor)
    advance_time(timedelta(days=8))

    assert (await sign_in_user())["role"] == "seeker"


async def test_invited_seeker_stays_a_seeker(admin_client, seeker, exhibitor, sign_in_user):
    await issue_invite_code(admin_client, exhibitor, email=seeker.email)

    assert (await sign_in_user(seeker.email))["role"] == "seeker"


async def test_sign_in_replaces_no_membership(admin_client, factory, fair, recruiter, sign_in_user):
    other_exhibitor = await factory.create_exhibitor(fair, name="Lakeview")
    await issue_invite_code(admin_client, other_exhibitor, email=recruiter.email)

    assert list_exhibitor_names(await sign_in_user(recruiter.email)) == ["Cedar Ridge ISD"]


async def test_sign_in_names_the_fair_of_the_typed_code(
    admin_client, factory, fair, recruiter, sign_in_with_invite
):
    later_fair = await factory.create_fair(ends_at=fair.ends_at + timedelta(days=1))
    issued_code = await issue_invite_code(admin_client, await factory.create_exhibitor(later_fair))

    response = await sign_in_with_invite(recruiter.email, issued_code)

    assert response.json()["invitedFair"]["id"] == str(later_fair.id)


async def test_invite_to_an_unpublished_fair_names_no_fair(client, admin_client, factory, seeker):
    exhibitor = await factory.create_exhibitor(await factory.create_fair(published=False))
    issued_code = await issue_invite_code(admin_client, exhibitor)

    user = (await redeem_invite_code(client, seeker, issued_code["inviteCode"])).json()

    assert (user["role"], user["invitedFair"]) == ("recruiter", None)


async def test_seeker_is_asked_at_sign_in(admin_client, seeker, exhibitor, sign_in_with_invite):
    issued_code = await issue_invite_code(admin_client, exhibitor)

    response = await sign_in_with_invite(seeker.email, issued_code)

    assert response.json()["errorCode"] == "invite_confirmation_required"


async def test_seeker_who_confirms_becomes_a_recruiter(
    admin_client, seeker, exhibitor, sign_in_with_invite
):
    issued_code = await issue_invite_code(admin_client, exhibitor)

    response = await sign_in_with_invite(seeker.email, issued_code, isConfirmed=True)

    assert response.json()["user"]["role"] == "recruiter"


async def test_replacing_a_membership_names_both_exhibitors(
    client, admin_client, factory, fair, recruiter
):
    other_exhibitor = await factory.create_exhibitor(fair, name="Lakeview")
    code = (await issue_invite_code(admin_client, other_exhibitor))["inviteCode"]

    response = await post_membership(client, recruiter, inviteCode=code, isConfirmed=False)

    assert response.status_code == 409
    assert "for Lakeview" in response.json()["detail"]
    assert "lose access to Cedar Ridge ISD" in response.json()["detail"]


async def test_listed_invite_is_accepted_by_id(client, admin_client, seeker, exhibitor):
    await issue_invite_code(admin_client, exhibitor, email=seeker.email)
    [invite] = await list_invites(client, seeker)

    user = (await post_membership(client, seeker, inviteId=invite["id"])).json()

    assert list_exhibitor_names(user) == [invite["exhibitorName"]]
    assert await list_invites(client, seeker) == []


async def test_id_of_another_address_invite_is_refused(client, admin_client, seeker, exhibitor):
    issued_code = await issue_invite_code(admin_client, exhibitor)

    assert (await post_membership(client, seeker, inviteId=issued_code["id"])).status_code == 422


async def test_recruiter_with_an_open_window_cannot_become_a_seeker(client, recruiter):
    assert (await become_seeker(client, recruiter)).json()["errorCode"] == "membership_exists"


async def test_revoked_recruiter_can_become_a_seeker(client, admin_client, fair, recruiter):
    await revoke_membership(admin_client, fair, recruiter)

    assert (await become_seeker(client, recruiter)).json()["profile"]["profileCode"]


@pytest.fixture
async def former_recruiter(client, factory, exhibitor, advance_time):
    advance_time(AFTER_ACCESS_WINDOW)
    recruiter = await factory.create_recruiter(exhibitor)
    (await become_seeker(client, recruiter)).raise_for_status()
    return recruiter


async def test_former_recruiter_is_a_seeker_with_no_memberships(client, former_recruiter):
    user = (await client.get("/me", headers=former_recruiter.headers)).json()
    poll = (await client.get("/notifications", headers=former_recruiter.headers)).json()

    assert (user["role"], user["memberships"]) == ("seeker", [])
    assert poll["revisions"]["account"] == user["revision"]


async def test_new_invite_brings_back_earlier_memberships(
    client, admin_client, factory, former_recruiter
):
    new_exhibitor = await factory.create_exhibitor(await factory.create_fair(), name="Lakeview")
    issued_code = await issue_invite_code(admin_client, new_exhibitor)

    user = (await redeem_invite_code(client, former_recruiter, issued_code["inviteCode"])).json()

    assert list_exhibitor_names(user) == ["Cedar Ridge ISD", "Lakeview"]
