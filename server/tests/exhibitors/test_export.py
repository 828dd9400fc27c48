import io

from openpyxl import load_workbook

from tests.support.organizer_calls import import_exhibitors, post_exhibitor_file

EXHIBITOR = {
    "name": "=École (1+1)",
    "type": "charter",
    "city": "Salem",
    "state": "OR",
    "boothLabel": "1-12",
    "gradeLevels": ["Early childhood", "Middle"],
    "subjects": ["Art, Visual", "Math"],
    "regions": ["@Valley"],
    "incentives": ["Health, dental"],
    "openPositions": 0,
    "startingSalary": 54_000,
    "website": "https://example.org",
    "applicationUrl": "https://example.org/jobs",
    "contactEmail": "jobs@example.org",
    "description": '=HYPERLINK("https://example.org")\nSecond line',
}


async def export_list(admin_client, fair):
    return (await admin_client.get(f"/admin/fairs/{fair.id}/exhibitors/export")).content


async def test_downloaded_list_imports_unchanged(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Id,Name,Booth", "007,Alder,012")
    for body in (EXHIBITOR, {"name": "Metro"}, {"name": "Metro"}):
        await admin_client.post(f"/admin/fairs/{fair.id}/exhibitors", json=body)
    content = await export_list(admin_client, fair)

    report = (await post_exhibitor_file(admin_client, fair, content, removeMissing=True)).json()

    assert (report["unchangedCount"], report["changes"], report["warnings"]) == (4, [], [])


async def test_downloaded_list_carries_every_field_to_another_fair(admin_client, factory, fair):
    await admin_client.post(f"/admin/fairs/{fair.id}/exhibitors", json=EXHIBITOR)
    next_fair = await factory.create_fair()

    await post_exhibitor_file(admin_client, next_fair, await export_list(admin_client, fair))

    [copy] = (await admin_client.get(f"/admin/fairs/{next_fair.id}/exhibitors")).json()
    assert {field: copy[field] for field in EXHIBITOR} == EXHIBITOR


async def test_downloaded_list_has_no_formula(admin_client, fair):
    await admin_client.post(f"/admin/fairs/{fair.id}/exhibitors", json=EXHIBITOR)

    workbook = load_workbook(io.BytesIO(await export_list(admin_client, fair)))

    assert {cell.data_type for cell in workbook.active[2]} == {"s", "n"}
