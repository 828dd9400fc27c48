import json
import os
from unittest.mock import Mock

import pytest
from httpx import ASGITransport, AsyncClient
from typer.testing import CliRunner

from fairplanner import commands
from fairplanner.core.settings import Settings
from fairplanner.main import create_app
from fairplanner.migrations.runner import apply_migrations
from tests.support.databases import create_temporary_database
from tests.support.mail_sink import find_free_port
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


@pytest.fixture
def run_uvicorn(monkeypatch):
    monkeypatch.setattr(commands.uvicorn, "run", Mock())
    return commands.uvicorn.run


@pytest.mark.usefixtures("run_uvicorn")
def test_pending_migration_stops_the_server(environment):
    with create_temporary_database() as url:
        apply_migrations(url, "0001")
        environment["DATABASE_URL"] = str(url)

        with pytest.raises(SystemExit, match="fairplanner migrate"):
            commands.serve_api()


def test_server_starts_before_its_database(environment, run_uvicorn):
    environment["DATABASE_URL"] = f"postgresql://postgres@127.0.0.1:{find_free_port()}/postgres"

    commands.serve_api()

    run_uvicorn.assert_called_once()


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
