import pytest
from sqlalchemy import event
from sqlalchemy.orm import Mapper

from fairplanner.catalog.models import Exhibitor
from fairplanner.floor_plans.models import Booth
from fairplanner.invites.models import InviteCode
from fairplanner.mail.models import MailStatus, QueuedMail
from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR
from tests.support.files import build_csv, build_image
from tests.support.organizer_calls import import_exhibitors, post_booth_file, put_floor_plan


async def get_checklist(admin_client, fair):
    response = await admin_client.get(f"/admin/fairs/{fair.id}/checklist")
    return {item["step"]: (item["status"], item["detail"]) for item in response.json()}


async def test_new_fair_lacks_exhibitors_and_a_floor_plan(admin_client, fair):
    checklist = await get_checklist(admin_client, fair)

    missing_steps = [step for step, (status, _) in checklist.items() if status == "missing"]
    assert missing_steps == ["exhibitors", "floor_plan"]


async def test_draft_with_a_past_date_is_pointed_out(admin_client, factory):
    fair = await factory.create_fair(
        published=False, starts_at=BASE_TIMESTAMP, ends_at=BASE_TIMESTAMP + ONE_HOUR
    )

    assert (await get_checklist(admin_client, fair))["details"][0] == "missing"


async def test_exhibitors_without_a_booth_are_named(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,101", "Birch,TBD")

    checklist = await get_checklist(admin_client, fair)

    assert checklist["exhibitors"] == ("missing", "No booth for Birch.")


@pytest.mark.parametrize(
    ("pins", "expected_status"),
    [
        (["101,0.1,0.1"], "missing"),
        (["101,0.1,0.1", "102,0.2,0.1"], "suggested"),
        (["101,0.1,0.1", "102,0.2,0.1", "Entrance,0.5,0.9"], "done"),
    ],
)
async def test_floor_plan_needs_every_pin_and_the_entrance(
    admin_client, fair, pins, expected_status
):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,101", "Birch,102")
    await put_floor_plan(admin_client, fair, build_image())
    await post_booth_file(admin_client, fair, "label,x,y", *pins)

    assert (await get_checklist(admin_client, fair))["floor_plan"][0] == expected_status


async def test_exhibitors_without_an_invite_are_named(admin_client, factory, fair, exhibitor):
    await factory.create_exhibitor(fair, name="Birch")
    await factory.save(InviteCode(exhibitor_id=exhibitor.id, code="AAAA", email="a@example.org"))

    checklist = await get_checklist(admin_client, fair)

    assert checklist["recruiters"] == ("suggested", "Nobody is invited for Birch.")


async def test_fair_without_recruiter_access_needs_no_invites(admin_client, factory):
    fair = await factory.create_fair(has_recruiter_access=False)

    assert "recruiters" not in await get_checklist(admin_client, fair)


async def test_bounced_invite_is_named(admin_client, factory, fair, exhibitor):
    mail = QueuedMail(recipient="a@example.org", subject="", body="", status=MailStatus.BOUNCED)
    await factory.save(mail)
    await factory.save(
        InviteCode(exhibitor_id=exhibitor.id, code="AAAA", email=mail.recipient, mail_id=mail.id)
    )

    checklist = await get_checklist(admin_client, fair)

    assert checklist["recruiters"] == ("missing", "No invite reached a@example.org.")


async def test_checklist_loads_no_model_instance_per_exhibitor(admin_client, fair):
    lines = [f"School {index},{index}" for index in range(1, 21)]
    await import_exhibitors(admin_client, fair, "Name,Booth", *lines)
    recipients = [f"School {index},recruiter{index}@example.org" for index in range(1, 21)]
    content = build_csv("Employer,Email", *recipients)
    await admin_client.post(f"/admin/fairs/{fair.id}/recruiters/import", files={"file": content})
    loaded_types = set()

    def record_load(instance, _context):
        loaded_types.add(type(instance))

    event.listen(Mapper, "load", record_load)
    try:
        checklist = await get_checklist(admin_client, fair)
    finally:
        event.remove(Mapper, "load", record_load)

    assert checklist["recruiters"][0] == "done"
    assert loaded_types.isdisjoint({Exhibitor, Booth, InviteCode})
