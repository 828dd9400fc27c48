"""Upgrades a backup of release 0.1.0, and replays requests whose responses that release gave."""

import json
import re
from collections import Counter
from pathlib import Path

import psycopg
import pytest
from httpx import ASGITransport, AsyncClient
from psycopg import sql
from pydantic import PostgresDsn
from sqlmodel import select

from fairplanner.auth.tokens import create_token
from fairplanner.main import create_app
from fairplanner.migrations.runner import apply_migrations
from fairplanner.users.models import User
from tests.support.databases import create_temporary_database
from tests.support.factories import build_headers

RELEASE_DIRECTORY = Path(__file__).with_name("release_0_1_0")
DUMP = (RELEASE_DIRECTORY / "dump.sql").read_text()
RECORDINGS = json.loads((RELEASE_DIRECTORY / "responses.json").read_text())
SEEKER_EMAIL = "maya@example.org"
# A migration that rewrites rows advances their scope's cursor.
CURSOR_KEYS = {"cursor", "fairRevision"}


@pytest.fixture(scope="module")
def upgraded_url():
    with create_temporary_database() as url:
        with psycopg.connect(url) as connection:
            connection.execute(DUMP)
        apply_migrations(url)
        yield url


@pytest.fixture(scope="module")
async def upgraded_app(shared_settings, upgraded_url):
    changes = {
        "database_url": PostgresDsn(upgraded_url),
        "upload_directory": RELEASE_DIRECTORY / "uploads",
    }
    app = create_app(shared_settings.model_copy(update=changes))
    yield app
    await app.state.database.close()


@pytest.fixture
async def send(upgraded_app):
    settings = upgraded_app.state.settings
    async with upgraded_app.state.database.create_read_session() as session:
        users = await session.exec(select(User))
    tokens = {user.email: create_token(settings, user) for user in users}
    tokens["organizer"] = settings.admin_token.get_secret_value()

    async with AsyncClient(transport=ASGITransport(upgraded_app), base_url="http://test") as client:

        async def send(caller, method, path, **options):
            headers = build_headers(tokens[caller])
            response = await client.request(method, path, headers=headers, **options)
            return response.raise_for_status()

        yield send


@pytest.fixture
async def fair_id(send):
    [fair] = (await send(SEEKER_EMAIL, "GET", "/fairs")).json()
    return fair["id"]


def flatten_json(value, path=()):
    """Return `value`'s scalars by path. Objects in an array are keyed by id, not by index."""
    if isinstance(value, dict):
        children = [(key, child) for key, child in value.items() if key not in CURSOR_KEYS]
    elif value and isinstance(value, list) and isinstance(value[0], dict):
        children = [(item.get("id") or item["exhibitorId"], item) for item in value]
    else:
        return {path: value}
    return {
        child_path: scalar
        for key, child in children
        for child_path, scalar in flatten_json(child, (*path, key)).items()
    }


def test_every_table_keeps_its_rows(upgraded_url):
    expected_counts = Counter(re.findall(r"^INSERT INTO public\.(\w+)", DUMP, re.MULTILINE))
    # A code lasts 15 minutes, and its owner asks for a new one.
    del expected_counts["sign_in_code"]

    with psycopg.connect(upgraded_url) as connection:
        row_counts = {
            name: connection.execute(sql.SQL("TABLE {}").format(sql.Identifier(name))).rowcount
            for name in expected_counts
        }

    missing_counts = expected_counts - Counter(row_counts)
    assert not missing_counts


@pytest.mark.parametrize(
    "recording", RECORDINGS, ids=lambda recording: f"{recording['caller']} {recording['path']}"
)
async def test_response_keeps_every_released_value(send, recording):
    expected = flatten_json(recording["response"])

    response = await send(
        recording["caller"], recording["method"], recording["path"], json=recording["json"]
    )

    actual = flatten_json(response.json())
    assert {path: actual.get(path, "absent") for path in expected} == expected


async def test_released_cursor_gets_a_delta(send):
    [recording] = [recording for recording in RECORDINGS if recording["path"] == "/notes"]

    response = await send(SEEKER_EMAIL, "GET", f"/notes?since={recording['response']['cursor']}")

    assert (response.json()["isSnapshot"], response.json()["items"]) == (False, [])


async def test_poll_reports_the_stored_resources(send):
    revisions = (await send(SEEKER_EMAIL, "GET", "/notifications")).json()["revisions"]

    assert {"favorites", "notes", "visits"} <= set(revisions)


async def test_stored_logo_has_a_thumbnail(send, fair_id):
    [logo] = (await send(SEEKER_EMAIL, "GET", f"/fairs/{fair_id}/logos")).json()["items"]

    assert logo["dataUri"].startswith("data:image/webp;base64,")


async def test_stored_plan_is_served(send, fair_id):
    [plan] = (await send(SEEKER_EMAIL, "GET", f"/fairs/{fair_id}/floor-plan")).json()["items"]

    response = await send(SEEKER_EMAIL, "GET", plan["imageUrl"])

    assert response.headers["Content-Type"] == "image/png"
