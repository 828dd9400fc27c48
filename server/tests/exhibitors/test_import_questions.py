import json

import pytest

from tests.support.files import build_csv
from tests.support.organizer_calls import (
    get_exhibitors_by_name,
    import_exhibitors,
    post_exhibitor_file,
)

REUSED_ID_LINES = ["Id,Name", "2,Zenith Academy"]


@pytest.fixture
async def birch(admin_client, fair):
    await import_exhibitors(
        admin_client, fair, "Id,Name,City,State,Booth", "2,Birch Hollow Academy,Bend,OR,104"
    )
    return (await get_exhibitors_by_name(admin_client, fair))["Birch Hollow Academy"]


async def get_candidate_ids(admin_client, fair, *lines, **form):
    report = await import_exhibitors(admin_client, fair, *lines, dryRun=True, **form)
    return [item["id"] for question in report["questions"] for item in question["candidates"]]


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(REUSED_ID_LINES, id="reused id"),
        pytest.param(["Id,Name", "2,Birch Point Academy"], id="reused id, one word shared"),
        pytest.param(["Id,Name,State", "2,Birch Hollow Academy,MA"], id="reused id, other state"),
        pytest.param(["Id,Name,City", "2,Birch Hollow Academy,Salem"], id="reused id, other city"),
        pytest.param(["Id,Name", "2,West Birch Hollow Academy"], id="reused id, word added"),
        pytest.param(["Id,Name", "2,Birch Follow Academy"], id="reused id, other initial"),
        pytest.param(["Name,City", "Birch Hollow,Bend"], id="shortened"),
        pytest.param(["Name", "Birch Hollow Academy of the Arts"], id="extended"),
        pytest.param(["Name", "Brich Hollow Academy"], id="typo"),
        pytest.param(["Name", "BHA"], id="acronym"),
        pytest.param(["Name,City", "Birch Hollow Academy,Redmond"], id="other city"),
    ],
)
async def test_possible_rename_raises_a_question(admin_client, fair, birch, lines):
    assert await get_candidate_ids(admin_client, fair, *lines) == [birch["id"]]


@pytest.mark.parametrize(
    ("old_name", "new_name", "expected_count"),
    [
        ("Lincoln School", "Lincoln Public School District", 1),
        ("Lincoln ISD", "Lincoln School", 1),
        ("Lincoln ISD", "Lincoln USD", 1),
        ("Lincoln ISD", "Lincoln Independent School District", 0),
    ],
)
async def test_id_with_another_kind_of_organization_raises_a_question(
    admin_client, fair, old_name, new_name, expected_count
):
    await import_exhibitors(admin_client, fair, "Id,Name", f"1,{old_name}")

    candidate_ids = await get_candidate_ids(admin_client, fair, "Id,Name", f"1,{new_name}")

    assert len(candidate_ids) == expected_count


async def test_acronym_with_a_district_abbreviation_raises_a_question(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name", "Fort Worth ISD")

    assert len(await get_candidate_ids(admin_client, fair, "Name", "FWISD")) == 1


async def test_new_name_at_a_removed_exhibitors_booth_raises_a_question(admin_client, fair, birch):
    lines = ["Name,Booth", "Zenith,104"]

    assert await get_candidate_ids(admin_client, fair, *lines, removeMissing=True) == [birch["id"]]


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["Name", "Zenith Academy"], id="unrelated"),
        pytest.param(["Name", "Birch Hollow Academy", "Birch Hollow"], id="both listed"),
        pytest.param(
            ["Name,Status", "Birch Hollow Academy,canceled", "Birch Hollow,approved"], id="skipped"
        ),
    ],
)
async def test_new_exhibitor_raises_no_question(admin_client, fair, birch, lines):
    assert await get_candidate_ids(admin_client, fair, *lines, removeMissing=True) == []


async def test_unanswered_question_refuses_the_import_with_row_and_id(admin_client, fair, birch):
    response = await post_exhibitor_file(admin_client, fair, build_csv(*REUSED_ID_LINES))

    assert response.status_code == 422
    assert response.json()["detail"].startswith('Row 2, column "Id", value "2"')


async def test_unanswered_question_plans_no_change(admin_client, fair, birch):
    report = await import_exhibitors(
        admin_client, fair, *REUSED_ID_LINES, dryRun=True, removeMissing=True
    )

    assert report["changes"] == []


async def test_rename_keeps_the_exhibitor(admin_client, fair, birch):
    answers = json.dumps({2: birch["id"]})

    await import_exhibitors(admin_client, fair, "Name", "Birch Hollow", answers=answers)

    exhibitors = await get_exhibitors_by_name(admin_client, fair)
    assert {name: item["id"] for name, item in exhibitors.items()} == {"Birch Hollow": birch["id"]}


async def test_new_exhibitor_is_added_once_when_the_import_is_repeated(admin_client, fair, birch):
    for _ in range(2):
        await import_exhibitors(admin_client, fair, *REUSED_ID_LINES, answers='{"2": "new"}')

    response = await admin_client.get(f"/admin/fairs/{fair.id}/exhibitors")
    assert [item["name"] for item in response.json()] == [birch["name"], "Zenith Academy"]


async def test_reused_id_passes_to_the_new_exhibitor(admin_client, fair, birch):
    await import_exhibitors(admin_client, fair, *REUSED_ID_LINES, answers='{"2": "new"}')

    assert await get_candidate_ids(admin_client, fair, *REUSED_ID_LINES) == []


async def test_two_rows_cannot_be_one_exhibitor(admin_client, fair, birch):
    content = build_csv("Name", "Birch Hollow East", "Birch Hollow West")
    answers = json.dumps({2: birch["id"], 3: birch["id"]})

    response = await post_exhibitor_file(admin_client, fair, content, answers=answers)

    assert response.json()["detail"].startswith("Row 3")


async def test_malformed_answers_are_rejected(admin_client, fair):
    response = await post_exhibitor_file(admin_client, fair, b"Name\nAlder", answers='{"2": "?"}')

    assert response.json()["errorCode"] == "invalid_answers"
