import asyncio

import pytest

from tests.support.api_calls import request_code, verify_code
from tests.support.queued_mail import wait_for_empty_queue
from tests.support.recruiting_calls import issue_invite_code, redeem_invite_code, revoke_membership

EMAIL = "dana@example.org"


@pytest.fixture
async def issued_code(admin_client, exhibitor):
    return await issue_invite_code(admin_client, exhibitor, name="Dana Ortiz")


@pytest.fixture
def invite_code(issued_code):
    return issued_code["inviteCode"]


@pytest.fixture
async def sign_in_code(client, mail_sink):
    await request_code(client, EMAIL)
    return mail_sink.get_sign_in_code(EMAIL)


async def list_exhibitor_ids(client, account):
    user = (await client.get("/me", headers=account.headers)).json()
    return [membership["exhibitorId"] for membership in user["memberships"]]


async def test_code_at_sign_in_makes_a_recruiter(client, exhibitor, invite_code, sign_in_code):
    response = await verify_code(client, EMAIL, sign_in_code, inviteCode=invite_code)

    user = response.json()["user"]
    assert (user["role"], user["displayName"]) == ("recruiter", "Dana Ortiz")
    assert [row["exhibitorId"] for row in user["memberships"]] == [str(exhibitor.id)]


async def test_invalid_code_leaves_the_sign_in_code_usable(client, sign_in_code):
    refusal = await verify_code(client, EMAIL, sign_in_code, inviteCode="AAAA-BBBB-CCCC")
    retry = await verify_code(client, EMAIL, sign_in_code)

    assert (refusal.status_code, refusal.json()["errorCode"]) == (422, "invite_code_invalid")
    assert retry.status_code == 200


async def test_wrong_sign_in_code_leaves_the_invite_code_usable(client, seeker, invite_code):
    await verify_code(client, EMAIL, "000000", inviteCode=invite_code)

    assert (await redeem_invite_code(client, seeker, invite_code)).status_code == 200


@pytest.mark.parametrize("separator", ["", " ", " - ", "\N{EN DASH}"])
async def test_code_ignores_case_and_separators(client, seeker, invite_code, separator):
    typed_code = f" {invite_code.lower().replace('-', separator)} "

    response = await redeem_invite_code(client, seeker, typed_code)

    assert response.json()["role"] == "recruiter"


async def test_seeker_keeps_name_and_profile_after_redeeming(client, seeker, invite_code):
    user = (await redeem_invite_code(client, seeker, invite_code)).json()

    assert user["displayName"] == "Maya Chen"
    assert user["profile"]["profileCode"] == seeker.profile_code


async def test_redeeming_own_code_again_succeeds(client, seeker, invite_code):
    first_response = await redeem_invite_code(client, seeker, invite_code)

    second_response = await redeem_invite_code(client, seeker, invite_code)

    assert second_response.json() == first_response.json()


async def test_simultaneous_redemptions_give_one_recruiter(client, factory, invite_code):
    accounts = [await factory.create_user() for _ in range(5)]

    responses = await asyncio.gather(
        *(redeem_invite_code(client, account, invite_code) for account in accounts)
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422, 422]


async def test_one_user_redeeming_two_codes_at_once_has_one_membership(
    client, admin_client, seeker, exhibitor
):
    codes = [
        (await issue_invite_code(admin_client, exhibitor, email=email))["inviteCode"]
        for email in ("ana@example.org", "sam@example.org")
    ]

    responses = await asyncio.gather(*(redeem_invite_code(client, seeker, code) for code in codes))

    assert [response.status_code for response in responses] == [200, 200]
    assert await list_exhibitor_ids(client, seeker) == [str(exhibitor.id)]


async def test_code_stays_used_after_its_account_is_deleted(client, factory, seeker, invite_code):
    await redeem_invite_code(client, seeker, invite_code)
    await client.delete("/me", headers=seeker.headers)

    response = await redeem_invite_code(client, await factory.create_user(), invite_code)

    assert response.status_code == 422


@pytest.mark.parametrize("typed_code", ["", "---", "%", "AAAA-BBBB-CCCC"])
async def test_nobody_becomes_a_recruiter_without_a_code(client, seeker, invite_code, typed_code):
    await redeem_invite_code(client, seeker, typed_code)
    await client.patch("/me", json={"role": "recruiter"}, headers=seeker.headers)

    user = (await client.get("/me", headers=seeker.headers)).json()
    assert (user["role"], user["memberships"]) == ("seeker", [])


async def test_code_of_a_withdrawn_exhibitor_is_invalid(
    client, admin_client, seeker, exhibitor, invite_code
):
    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")

    assert (await redeem_invite_code(client, seeker, invite_code)).status_code == 422


async def test_revoked_code_is_invalid(client, admin_client, seeker, issued_code):
    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")

    assert (await redeem_invite_code(client, seeker, issued_code["inviteCode"])).status_code == 422


async def test_revoking_a_used_code_ends_its_membership(client, admin_client, seeker, issued_code):
    await redeem_invite_code(client, seeker, issued_code["inviteCode"])

    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")

    assert await list_exhibitor_ids(client, seeker) == []


async def test_revoked_recruiter_cannot_redeem_the_code_again(
    client, admin_client, fair, seeker, invite_code
):
    await redeem_invite_code(client, seeker, invite_code)
    await revoke_membership(admin_client, fair, seeker)

    assert (await redeem_invite_code(client, seeker, invite_code)).status_code == 422


async def test_code_replaces_the_membership_at_the_same_fair(
    client, admin_client, factory, fair, recruiter
):
    new_exhibitor = await factory.create_exhibitor(fair, name="Lakeview Academy")
    issued_code = await issue_invite_code(admin_client, new_exhibitor)

    await redeem_invite_code(client, recruiter, issued_code["inviteCode"])

    assert await list_exhibitor_ids(client, recruiter) == [str(new_exhibitor.id)]


async def test_code_adds_a_membership_at_another_fair(client, admin_client, factory, recruiter):
    new_exhibitor = await factory.create_exhibitor(await factory.create_fair())
    issued_code = await issue_invite_code(admin_client, new_exhibitor)

    await redeem_invite_code(client, recruiter, issued_code["inviteCode"])

    assert len(await list_exhibitor_ids(client, recruiter)) == 2


async def test_valid_code_is_refused_after_30_failed_attempts(client, seeker, invite_code):
    for index in range(30):
        await redeem_invite_code(client, seeker, f"AAAA-{index}")

    assert (await redeem_invite_code(client, seeker, invite_code)).status_code == 429


async def test_each_staff_member_is_mailed_their_own_code(
    admin_client, database, settings, mail_sink, exhibitor
):
    body = {"recipients": [{"email": "ana@example.org"}, {"email": "sam@example.org"}]}

    response = await admin_client.post(f"/admin/exhibitors/{exhibitor.id}/invite-codes", json=body)
    await wait_for_empty_queue(database)

    ana_code, sam_code = (row["inviteCode"] for row in response.json())
    assert ana_code != sam_code
    assert ana_code in mail_sink.list_messages("ana@example.org")[0].get_content()
    assert sam_code in mail_sink.list_messages("sam@example.org")[0].get_content()
