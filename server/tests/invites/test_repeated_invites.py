import asyncio
from datetime import timedelta

import psycopg
import pytest

from fairplanner.invites.models import InviteCode
from fairplanner.migrations.runner import apply_migrations
from tests.migrations.test_migrations import FIRST_SCHEMA_DATA
from tests.support.databases import create_temporary_database
from tests.support.queued_mail import wait_for_empty_queue
from tests.support.recruiting_calls import issue_invite_code, redeem_invite_code, revoke_membership

EMAIL = "dana@example.org"
SPARE_CODE = "AAAA-BBBB-CCCC"


@pytest.fixture
async def issued_code(admin_client, exhibitor):
    return await issue_invite_code(admin_client, exhibitor)


@pytest.fixture
def list_invite_mail(database, mail_sink):
    async def list_bodies():
        await wait_for_empty_queue(database)
        return [message.get_content() for message in mail_sink.list_messages(EMAIL)]

    return list_bodies


async def resend_invite(admin_client, issued_code):
    return await admin_client.post(f"/admin/invite-codes/{issued_code['id']}/resend")


async def test_simultaneous_invites_give_one_code_and_one_mail(
    admin_client, exhibitor, list_invite_mail
):
    codes = await asyncio.gather(*(issue_invite_code(admin_client, exhibitor) for _ in range(4)))

    assert len({code["inviteCode"] for code in codes}) == 1
    assert len(await list_invite_mail()) == 1


async def test_revoked_address_can_be_invited_again(admin_client, exhibitor, issued_code):
    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")

    new_code = await issue_invite_code(admin_client, exhibitor)

    assert new_code["inviteCode"] != issued_code["inviteCode"]


async def test_repeated_revocation_keeps_a_newer_invite(
    client, admin_client, seeker, exhibitor, issued_code
):
    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")
    new_code = await issue_invite_code(admin_client, exhibitor)

    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")

    assert (await redeem_invite_code(client, seeker, new_code["inviteCode"])).status_code == 200


@pytest.mark.parametrize("address_owner", ["invite", "account"])
async def test_spare_code_does_not_restore_revoked_access(
    client, admin_client, factory, fair, exhibitor, seeker, issued_code, address_owner
):
    email = {"invite": EMAIL, "account": seeker.email}[address_owner]
    await factory.save(InviteCode(code=SPARE_CODE, exhibitor_id=exhibitor.id, email=email))
    await redeem_invite_code(client, seeker, issued_code["inviteCode"])

    await revoke_membership(admin_client, fair, seeker)

    assert (await redeem_invite_code(client, seeker, SPARE_CODE)).status_code == 422


def test_upgrade_revokes_the_spare_code_of_a_revoked_recruiter():
    with create_temporary_database() as url, psycopg.connect(url, autocommit=True) as connection:
        apply_migrations(url, "0000")
        connection.execute(FIRST_SCHEMA_DATA)
        apply_migrations(url, "0001")
        connection.execute("""
            INSERT INTO invite_code
              (id, exhibitor_id, email, name, code, created_at, redeemed_at, revoked_at)
            SELECT gen_random_uuid(), exhibitor.id, 'dana@example.org', '', codes.*
            FROM exhibitor, (VALUES
              ('used', date '2026-01-01', date '2026-01-03', date '2026-01-04'),
              ('spare', '2026-01-02', NULL, NULL),
              ('reissued', '2026-01-05', NULL, NULL)) AS codes
        """)

        apply_migrations(url)

        live_codes = connection.execute("SELECT code FROM invite_code WHERE revoked_at IS NULL")
        assert live_codes.fetchall() == [("reissued",)]


async def test_double_resend_mails_the_same_code_once_more(
    admin_client, issued_code, list_invite_mail, advance_time
):
    await list_invite_mail()
    advance_time(timedelta(minutes=2))

    await asyncio.gather(*(resend_invite(admin_client, issued_code) for _ in range(2)))

    assert [issued_code["inviteCode"] in body for body in await list_invite_mail()] == [True, True]


async def test_revoked_invite_is_not_resent(admin_client, issued_code):
    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")

    assert (await resend_invite(admin_client, issued_code)).status_code == 409


async def test_invite_links_to_the_app(admin_client, settings, exhibitor, list_invite_mail):
    settings.app_download_url = "https://fairs.example.org/app"

    await issue_invite_code(admin_client, exhibitor)

    assert settings.app_download_url in (await list_invite_mail())[0]
