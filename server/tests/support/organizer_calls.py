from tests.support.files import build_csv


async def post_exhibitor_file(admin_client, fair, content, **form):
    path = f"/admin/fairs/{fair.id}/exhibitors/import"
    return await admin_client.post(path, files={"file": content}, data=form)


async def import_exhibitors(admin_client, fair, *lines, **form):
    response = await post_exhibitor_file(admin_client, fair, build_csv(*lines), **form)
    assert response.status_code == 200, response.text
    return response.json()


async def get_exhibitors_by_name(admin_client, fair):
    response = await admin_client.get(f"/admin/fairs/{fair.id}/exhibitors")
    return {exhibitor["name"]: exhibitor for exhibitor in response.json()}


async def put_floor_plan(admin_client, fair, content, **form):
    path = f"/admin/fairs/{fair.id}/floor-plan"
    return await admin_client.put(path, files={"file": content}, data=form)


async def post_booth_file(admin_client, fair, *lines):
    path = f"/admin/fairs/{fair.id}/booths/import"
    return await admin_client.post(path, files={"file": build_csv(*lines)})


async def get_booths_by_label(admin_client, fair):
    response = await admin_client.get(f"/admin/fairs/{fair.id}/booths")
    return {booth["label"]: booth for booth in response.json()}


async def get_booth_position(admin_client, fair, label):
    booth = (await get_booths_by_label(admin_client, fair))[label]
    return booth["x"], booth["y"]
