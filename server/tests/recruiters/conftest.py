import pytest

from tests.support.files import build_csv


@pytest.fixture
def post_list(admin_client, fair):
    async def post(*lines, resource="recruiters", **fields):
        path = f"/admin/fairs/{fair.id}/{resource}/import"
        return await admin_client.post(path, files={"file": build_csv(*lines)}, data=fields)

    return post


@pytest.fixture
def import_list(post_list):
    async def get_report(*lines, **fields):
        return (await post_list(*lines, **fields)).raise_for_status().json()

    return get_report


@pytest.fixture
def get_roster(admin_client, fair):
    async def get():
        return (await admin_client.get(f"/admin/fairs/{fair.id}/recruiters")).json()

    return get
