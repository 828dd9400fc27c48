import re

from fairplanner.api_docs.tags import ApiTag


async def test_page_loads_every_asset_from_the_server(client):
    page = await client.get("/docs")

    asset_urls = re.findall(r'(?:src|href)="([^"]+)"', page.text)

    assert asset_urls
    for url in asset_urls:
        assert url.startswith("/")
        assert (await client.get(url)).status_code == 200


async def test_page_names_the_openapi_document(client):
    [document_url] = re.findall(r'url: "([^"]+)"', (await client.get("/docs")).text)

    assert "/admin/fairs" in (await client.get(document_url)).json()["paths"]


async def test_every_admin_call_is_described_in_an_organizer_section(app):
    organizer_tags = set(ApiTag) - {ApiTag.APP}
    operations = [
        operation
        for path, methods in app.openapi()["paths"].items()
        if path.startswith("/admin")
        for operation in methods.values()
    ]

    undescribed_ids = [
        operation["operationId"]
        for operation in operations
        if not operation.get("description") or not organizer_tags & set(operation["tags"])
    ]

    assert undescribed_ids == []
