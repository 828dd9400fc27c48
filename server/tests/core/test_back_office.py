import pytest
from httpx import ASGITransport, AsyncClient

from fairplanner.main import create_app


@pytest.fixture
async def page_client(settings, tmp_path):
    (tmp_path / "index.html").write_text("<p>Back office</p>")
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-1a2b.js").write_text("")
    app = create_app(settings.model_copy(update={"back_office_directory": tmp_path}))
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


async def test_page_is_served_with_or_without_a_trailing_slash(page_client):
    response = await page_client.get("/organizer", follow_redirects=True)

    assert (response.url.path, response.text) == ("/organizer/", "<p>Back office</p>")


async def test_page_may_load_only_from_its_own_origin(page_client):
    response = await page_client.get("/organizer/")

    assert "default-src 'self';" in response.headers["Content-Security-Policy"]


async def test_assets_are_cached_and_the_page_is_not(page_client):
    page = await page_client.get("/organizer/")
    asset = await page_client.get("/organizer/assets/index-1a2b.js")

    assert page.headers["Cache-Control"] == "no-store"
    assert "immutable" in asset.headers["Cache-Control"]


async def test_page_is_absent_without_a_directory(client):
    assert (await client.get("/organizer/")).status_code == 404
