import json

import pytest

from tests.support.api_calls import get_delta
from tests.support.files import build_csv, build_xlsx
from tests.support.organizer_calls import (
    get_booths_by_label,
    get_exhibitors_by_name,
    import_exhibitors,
    post_exhibitor_file,
)
from tests.support.statements import record_statements


async def test_imported_exhibitor_reaches_the_app(admin_client, client, fair, seeker):
    await import_exhibitors(
        admin_client,
        fair,
        "Name,Type,City,State,Booth,Grades,Subjects,Regions,Openings,Salary,Website,About",
        "Alder,district,Salem,OR,104,K-5,Math,Valley,24,54000,example.org,Mentors.",
    )

    [exhibitor] = (await get_delta(client, seeker, f"/fairs/{fair.id}/exhibitors"))["items"]
    [booth] = (await get_delta(client, seeker, f"/fairs/{fair.id}/booths"))["items"]

    expected = {
        "name": "Alder",
        "type": "district",
        "city": "Salem",
        "state": "OR",
        "boothId": booth["id"],
        "gradeLevels": ["Elementary"],
        "subjects": ["Math"],
        "regions": ["Valley"],
        "openPositions": 24,
        "startingSalary": 54_000,
        "website": "https://example.org",
        "description": "Mentors.",
    }
    assert {field: exhibitor[field] for field in expected} == expected


async def test_form_selects_the_sheet_and_the_columns(admin_client, fair):
    content = build_xlsx(Spring=[["LEA"], ["Alder"]], Fall=[["LEA"], ["Birch"]])

    await post_exhibitor_file(
        admin_client, fair, content, sheetName="Fall", columnMapping=json.dumps({"name": "LEA"})
    )

    assert list(await get_exhibitors_by_name(admin_client, fair)) == ["Birch"]


async def test_report_lists_mapped_and_ignored_columns(admin_client, fair):
    report = await import_exhibitors(admin_client, fair, "Employer,Registrant Name", "Alder,Dana")

    assert report["columnMapping"] == {"name": "Employer"}
    assert report["ignoredColumns"] == ["Registrant Name"]


async def test_exhibitors_share_a_booth_whatever_its_spelling(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,A-1", "Birch,a1")

    exhibitors = await get_exhibitors_by_name(admin_client, fair)

    assert exhibitors["Alder"]["boothId"] == exhibitors["Birch"]["boothId"] is not None


async def test_subjects_that_differ_in_case_or_spacing_become_one_value(admin_client, fair):
    await import_exhibitors(
        admin_client, fair, "Name,Subjects", "Alder,special  ed", "Birch,Special Ed"
    )

    exhibitors = await get_exhibitors_by_name(admin_client, fair)

    assert exhibitors["Alder"]["subjects"] == ["Special Ed"]


async def test_subject_takes_the_spelling_that_the_fair_already_has(admin_client, factory, fair):
    await factory.create_exhibitor(fair, subjects=["ESL"])

    await import_exhibitors(admin_client, fair, "Name,Subjects", "Alder,Esl")

    assert (await get_exhibitors_by_name(admin_client, fair))["Alder"]["subjects"] == ["ESL"]


async def test_dry_run_reports_old_and_new_values(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,104")

    report = await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,212", dryRun=True)

    [change] = report["changes"]
    assert change["fields"] == {"boothLabel": {"old": "104", "new": "212"}}


async def test_dry_run_stores_nothing(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,104", dryRun=True)

    assert await get_exhibitors_by_name(admin_client, fair) == {}
    assert await get_booths_by_label(admin_client, fair) == {}


async def test_misspelled_dry_run_is_rejected_instead_of_importing(admin_client, fair):
    response = await post_exhibitor_file(admin_client, fair, b"Name\nAlder", dryrun=True)

    assert response.status_code == 422


async def test_invalid_row_prevents_the_whole_import(admin_client, fair):
    content = build_csv("Name,Openings", "Alder,4", "???,6")

    response = await post_exhibitor_file(admin_client, fair, content)

    assert response.json()["detail"].startswith('Row 3, column "Name", value "???"')
    assert await get_exhibitors_by_name(admin_client, fair) == {}


@pytest.mark.parametrize("column_mapping", ["name=LEA", '["LEA"]', '{"name": 1}'])
async def test_malformed_column_mapping_is_rejected(admin_client, fair, column_mapping):
    response = await post_exhibitor_file(
        admin_client, fair, b"Name\nAlder", columnMapping=column_mapping
    )

    assert response.json()["errorCode"] == "invalid_column_mapping"


async def test_empty_file_is_rejected(admin_client, fair):
    response = await post_exhibitor_file(admin_client, fair, b"")

    assert (response.status_code, response.json()["errorCode"]) == (422, "empty_file")


@pytest.mark.parametrize("excess_byte_count", [1, 2**20])
async def test_file_past_the_size_limit_is_rejected(admin_client, fair, excess_byte_count):
    response = await post_exhibitor_file(admin_client, fair, bytes(10 * 2**20 + excess_byte_count))

    assert response.status_code == 413
    assert "10 MiB" in response.json()["detail"]


async def test_statement_count_does_not_grow_with_each_row(admin_client, factory):
    async def count_statements(row_count):
        fair = await factory.create_fair()
        lines = [f"School {index},{index}" for index in range(row_count)]
        with record_statements() as statements:
            await import_exhibitors(admin_client, fair, "Name,Booth", *lines)
        return len(statements)

    assert await count_statements(100) == await count_statements(2)


async def test_repeated_rows_are_reported(admin_client, fair):
    report = await import_exhibitors(admin_client, fair, "Name", "Alder", "Birch", "ALDER")

    assert report["mergedRows"] == [{"name": "Alder", "rows": [2, 4]}]


async def test_two_ids_with_one_name_get_distinct_names_that_stay(admin_client, fair):
    for _ in range(2):
        await import_exhibitors(admin_client, fair, "Id,Name", "1,Metro", "2,Metro")

    assert list(await get_exhibitors_by_name(admin_client, fair)) == ["Metro", "Metro (2)"]


async def test_form_accepts_a_status(admin_client, fair):
    lines = ["Name,Status", "Alder,Gold", "Birch,Will not attend"]

    await import_exhibitors(admin_client, fair, *lines, acceptedStatuses=["Gold"])

    assert list(await get_exhibitors_by_name(admin_client, fair)) == ["Alder"]


async def test_form_selects_the_encoding(admin_client, fair):
    content = "Name\nSan José".encode("macintosh")

    await post_exhibitor_file(admin_client, fair, content, encoding="macintosh")

    assert list(await get_exhibitors_by_name(admin_client, fair)) == ["San José"]
