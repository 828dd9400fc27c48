import pytest

from tests.support.queued_mail import wait_for_empty_queue
from tests.support.recruiting_calls import (
    issue_invite_code,
    post_invite_request,
    redeem_invite_code,
    revoke_membership,
)

EMAIL = "dana@example.org"


@pytest.fixture
def get_only_recruiter(get_roster):
    async def get():
        [recruiter] = (await get_roster())["recruiters"]
        return recruiter

    return get


async def test_queued_invite_is_sending(admin_client, exhibitor, get_only_recruiter):
    await issue_invite_code(admin_client, exhibitor)

    assert (await get_only_recruiter())["status"] == "sending"


async def test_sent_invite_is_invited(
    admin_client, database, mail_sink, exhibitor, get_only_recruiter
):
    await issue_invite_code(admin_client, exhibitor)
    await wait_for_empty_queue(database)

    assert (await get_only_recruiter())["status"] == "invited"


async def test_refused_invite_is_bounced_with_the_reply(
    admin_client, database, mail_sink, exhibitor, get_only_recruiter
):
    mail_sink.behavior.recipient_replies[EMAIL] = ["550 No such user"]
    await issue_invite_code(admin_client, exhibitor)
    await wait_for_empty_queue(database)

    recruiter = await get_only_recruiter()

    assert (recruiter["status"], recruiter["mailError"]) == ("bounced", "550 No such user")


async def test_member_shows_the_address_that_they_joined_with(
    client, admin_client, seeker, exhibitor, get_only_recruiter
):
    issued_code = await issue_invite_code(admin_client, exhibitor)
    await redeem_invite_code(client, seeker, issued_code["inviteCode"])

    recruiter = await get_only_recruiter()

    expected_fields = {"status": "joined", "email": EMAIL, "accountEmail": seeker.email}
    assert recruiter.items() >= expected_fields.items()


async def test_revoked_member_is_listed_as_revoked(
    client, admin_client, fair, seeker, exhibitor, get_only_recruiter
):
    issued_code = await issue_invite_code(admin_client, exhibitor)
    await redeem_invite_code(client, seeker, issued_code["inviteCode"])

    await revoke_membership(admin_client, fair, seeker)

    assert (await get_only_recruiter())["status"] == "revoked"


async def test_new_invite_hides_the_revoked_one(admin_client, exhibitor, get_only_recruiter):
    issued_code = await issue_invite_code(admin_client, exhibitor)
    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")

    new_code = await issue_invite_code(admin_client, exhibitor)

    assert (await get_only_recruiter())["inviteCodeId"] == new_code["id"]


async def test_recruiters_of_another_fair_are_not_listed(admin_client, factory, get_roster):
    foreign_exhibitor = await factory.create_exhibitor(await factory.create_fair())
    await factory.create_recruiter(foreign_exhibitor)
    await issue_invite_code(admin_client, foreign_exhibitor)

    assert (await get_roster())["recruiters"] == []


@pytest.mark.parametrize(
    ("organization", "email", "expected_name"),
    [
        ("cedar ridge isd", EMAIL, "Cedar Ridge ISD"),
        ("Cedar Ridge Independent School District", EMAIL, "Cedar Ridge ISD"),
        ("Ceder Ridge", EMAIL, "Cedar Ridge ISD"),
        ("BCA", EMAIL, "Brightwater Charter Academy"),
        ("Human Resources", "dana@brightwater.example.org", "Brightwater Charter Academy"),
        ("Cedar", EMAIL, None),
        ("Granite Peak", EMAIL, None),
    ],
)
async def test_request_suggests_an_exhibitor(
    client, factory, fair, exhibitor, get_roster, organization, email, expected_name
):
    website = "https://www.brightwater.example.org"
    exhibitors = [
        exhibitor,
        await factory.create_exhibitor(fair, name="Cedar Falls Schools"),
        await factory.create_exhibitor(fair, name="Brightwater Charter Academy", website=website),
    ]
    await post_invite_request(client, fair, organization=organization, email=email)

    [request] = (await get_roster())["pendingRequests"]

    names_by_id = {str(item.id): item.name for item in exhibitors}
    assert names_by_id.get(request["suggestedExhibitorId"]) == expected_name
