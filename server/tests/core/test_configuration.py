import json
import os

import pytest
from httpx import ASGITransport, AsyncClient
from typer.testing import CliRunner

from fairplanner import commands
from fairplanner.core.settings import Settings
from fairplanner.main import create_app
from tests.support.server_process import build_environment


@pytest.fixture
def environment(settings, monkeypatch):
    monkeypatch.setattr(os, "environ", build_environment(settings))
    return os.environ


@pytest.mark.parametrize("name", ["JWT_SECRET", "ADMIN_TOKEN"])
def test_short_secret_stops_the_server_without_printing_it(environment, name):
    environment[name] = "hunter2"

    with pytest.raises(SystemExit, match=f"^{name}: .*32") as raised:
        commands.load_settings(Settings)

    assert "hunter2" not in str(raised.value)


def test_missing_variable_is_named(environment):
    del environment["SMTP_HOST"]

    with pytest.raises(SystemExit, match="SMTP_HOST: Field required"):
        commands.load_settings(Settings)


def test_openapi_command_needs_no_settings():
    result = CliRunner().invoke(commands.app, ["openapi"], env={"DATABASE_URL": None})

    assert "/health" in json.loads(result.stdout)["paths"]


async def test_no_origin_is_allowed_by_default(client):
    response = await client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_listed_origin_can_read_the_date_header(environment):
    environment["CORS_ORIGINS"] = "http://localhost:1, http://localhost:8081"

    async with AsyncClient(transport=ASGITransport(create_app()), base_url="http://test") as client:
        response = await client.get("/missing", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
    assert "Date" in response.headers["Access-Control-Expose-Headers"]
