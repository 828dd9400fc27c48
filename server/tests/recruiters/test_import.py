import asyncio
import json

import pytest

from tests.support.queued_mail import wait_for_empty_queue
from tests.support.recruiting_calls import issue_invite_code

HEADER = "Name,Email,District"
DANA = "Dana Ortiz,dana@example.org,Cedar Ridge ISD"
REGISTRATIONS = (
    "Id,Employer,Registrant Name,Registrant Email,Status",
    "901,Eastlake Unified,Ana Peña,Ana@Example.org,approved",
    "902,Granite Peak,Sam Lee,sam@example.org,pending",
)


def list_invites(report):
    return [(invite["email"], invite["exhibitorName"]) for invite in report["invites"]]


def list_reasons(report):
    return [row["reason"] for row in report["skippedRows"]]


async def test_registration_export_invites_its_approved_registrants(import_list):
    await import_list(*REGISTRATIONS, resource="exhibitors")

    report = await import_list(*REGISTRATIONS)

    assert report["invites"] == [
        {
            "row": 2,
            "name": "Ana Peña",
            "email": "ana@example.org",
            "exhibitorName": "Eastlake Unified",
        }
    ]
    assert list_reasons(report) == ['Status is "pending".']


async def test_exhibitors_with_one_name_are_told_apart_by_address(import_list):
    lines = [
        "Employer,Address,Registrant Email",
        "Lincoln,12 Oak St,ana@example.org",
        "Lincoln,9 Elm Rd,sam@example.org",
    ]
    await import_list(*lines, resource="exhibitors")

    report = await import_list(*lines)

    assert list_invites(report) == [
        ("ana@example.org", "Lincoln \N{EN DASH} 12 Oak St"),
        ("sam@example.org", "Lincoln \N{EN DASH} 9 Elm Rd"),
    ]


async def test_invite_is_mailed(import_list, database, mail_sink, exhibitor):
    await import_list(HEADER, DANA)
    await wait_for_empty_queue(database)

    [message] = mail_sink.list_messages("dana@example.org")
    assert "Hello Dana Ortiz" in message.get_content()


async def test_dry_run_reports_and_stores_nothing(import_list, get_roster, exhibitor):
    report = await import_list(HEADER, DANA, dryRun=True)

    assert (report["invitedCount"], (await get_roster())["recruiters"]) == (1, [])


async def test_simultaneous_imports_invite_once(import_list, exhibitor):
    reports = await asyncio.gather(*(import_list(HEADER, DANA) for _ in range(3)))

    counts = [(report["invitedCount"], report["alreadyInvitedCount"]) for report in reports]
    assert sorted(counts) == [(0, 1), (0, 1), (1, 0)]


async def test_member_is_not_invited(import_list, recruiter):
    report = await import_list(HEADER, f"Dana,{recruiter.email},Cedar Ridge ISD")

    assert (report["invitedCount"], report["alreadyInvitedCount"]) == (0, 1)


async def test_import_does_not_renew_a_revoked_invite(import_list, admin_client, exhibitor):
    issued_code = await issue_invite_code(admin_client, exhibitor)
    await admin_client.delete(f"/admin/invite-codes/{issued_code['id']}")

    report = await import_list(HEADER, DANA)

    assert report["invites"] == []
    assert "revoked" in list_reasons(report)[0]


async def test_address_in_two_rows_gets_one_invite(import_list, factory, fair, exhibitor):
    await factory.create_exhibitor(fair, name="Lakeview")

    report = await import_list(HEADER, DANA, "Dana,DANA@example.org,Lakeview")

    assert list_invites(report) == [("dana@example.org", "Cedar Ridge ISD")]
    assert list_reasons(report) == ["Row 2 invites the address to Cedar Ridge ISD."]


async def test_withdrawn_exhibitor_gets_no_invite(import_list, admin_client, exhibitor):
    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")

    report = await import_list(HEADER, DANA)

    assert list_reasons(report) == ["Cedar Ridge ISD has been withdrawn from the fair."]


@pytest.mark.parametrize(
    "cell",
    [
        "ana@example.org; sam@example.org;",
        "ana@example.org, sam@example.org",
        "ana@example.org\nsam@example.org",
        "ana@example.org and mailto:sam@example.org",
        "Peña, Ana <ana@example.org>; Sam <sam@example.org>",
    ],
)
async def test_cell_may_hold_several_addresses(import_list, exhibitor, cell):
    report = await import_list(HEADER, f'Ana,"{cell}",Cedar Ridge ISD')

    assert [(invite["email"], invite["name"]) for invite in report["invites"]] == [
        ("ana@example.org", ""),
        ("sam@example.org", ""),
    ]


@pytest.mark.parametrize("cell", ["ana pena@example.org", "ana@example,org", "ana@example", "TBD"])
async def test_invalid_address_skips_only_its_row(import_list, exhibitor, cell):
    report = await import_list(HEADER, f'Ana,"{cell}",Cedar Ridge ISD', DANA)

    assert list_invites(report) == [("dana@example.org", "Cedar Ridge ISD")]
    assert [row["row"] for row in report["skippedRows"]] == [2]


async def test_first_and_last_name_are_joined(import_list, exhibitor):
    report = await import_list(
        "First Name,Last Name,E-mail,Employer", "Dana,Ortiz,dana@example.org,cedar ridge I.S.D."
    )

    assert report["invites"][0]["name"] == "Dana Ortiz"


async def test_second_address_column_is_pointed_out(import_list, exhibitor):
    report = await import_list(f"{HEADER},Rep 2 Email", f"{DANA},sam@example.org")

    assert '"Rep 2 Email" also has e-mail addresses' in report["warnings"][0]


async def test_file_with_no_address_column_is_refused(post_list):
    response = await post_list("Name,District", "Dana,Cedar Ridge ISD")

    assert (response.status_code, response.json()["errorCode"]) == (422, "column_not_found")


async def test_similar_name_is_only_suggested(import_list, exhibitor):
    report = await import_list(HEADER, "Dana,dana@example.org,Cedar Ridge Schools")

    [unknown] = report["unknownExhibitors"]
    assert (report["invites"], unknown["suggestedExhibitorId"]) == ([], str(exhibitor.id))


async def test_assigned_name_is_invited(import_list, exhibitor):
    assignments = json.dumps({"CRISD": str(exhibitor.id)})

    report = await import_list(HEADER, "Dana,dana@example.org,CRISD", assignments=assignments)

    assert list_invites(report) == [("dana@example.org", "Cedar Ridge ISD")]


async def test_exhibitor_of_another_fair_cannot_be_assigned(import_list, factory):
    foreign_exhibitor = await factory.create_exhibitor(await factory.create_fair())
    assignments = json.dumps({"CRISD": str(foreign_exhibitor.id)})

    report = await import_list(HEADER, "Dana,dana@example.org,CRISD", assignments=assignments)

    assert report["invites"] == []


async def test_renamed_exhibitor_is_found_by_its_name_in_the_export(
    import_list, admin_client, fair
):
    await import_list(*REGISTRATIONS, resource="exhibitors")
    [exhibitor] = (await admin_client.get(f"/admin/fairs/{fair.id}/exhibitors")).json()
    await admin_client.patch(f"/admin/exhibitors/{exhibitor['id']}", json={"name": "Eastlake USD"})

    assert list_invites(await import_list(*REGISTRATIONS)) == [("ana@example.org", "Eastlake USD")]


async def test_divisions_of_one_employer_get_their_own_registrants(import_list):
    lines = (
        "Employer,Division,Registrant Email",
        "Harbor Schools,North,ana@example.org",
        "Harbor Schools,South,sam@example.org",
    )
    await import_list(*lines, resource="exhibitors")

    assert list_invites(await import_list(*lines)) == [
        ("ana@example.org", "Harbor Schools \N{EN DASH} North"),
        ("sam@example.org", "Harbor Schools \N{EN DASH} South"),
    ]


@pytest.mark.parametrize(
    ("column", "cell", "is_found"),
    [("Id", "2", True), ("City", "Salem", True), ("State", "OR", True), ("Notes", "-", False)],
)
async def test_exhibitors_with_one_name_are_told_apart(
    import_list, get_roster, factory, fair, column, cell, is_found
):
    await factory.create_exhibitor(fair, name="Lincoln", external_id="1", city="Reno", state="NV")
    second = await factory.create_exhibitor(
        fair, name="Lincoln", external_id="2", city="Salem", state="OR"
    )

    await import_list(f"{HEADER},{column}", f"Dana,dana@example.org,Lincoln,{cell}")

    exhibitor_ids = [recruiter["exhibitorId"] for recruiter in (await get_roster())["recruiters"]]
    assert exhibitor_ids == ([str(second.id)] if is_found else [])


async def test_id_of_a_person_does_not_choose_the_exhibitor(import_list, factory, fair, exhibitor):
    await factory.create_exhibitor(fair, name="Lakeview", external_id="7")

    report = await import_list(f"Id,{HEADER}", f"7,{DANA}")

    assert list_invites(report) == [("dana@example.org", "Cedar Ridge ISD")]


async def test_exhibitor_in_another_city_is_only_suggested(import_list, factory, fair):
    await factory.create_exhibitor(fair, name="St. Mary's", city="Austin")

    report = await import_list(f"{HEADER},City", "Dana,dana@example.org,St Marys,Dallas")

    assert [unknown["label"] for unknown in report["unknownExhibitors"]] == ["St Marys, Dallas"]
