from pathlib import Path

import psycopg
import pytest
from alembic import command
from httpx import ASGITransport, AsyncClient

from fairplanner.mail.sender import run_mail_delivery
from fairplanner.main import create_app
from fairplanner.migrations.runner import apply_migrations, build_alembic_config
from fairplanner.sync.revisions import read_cursor
from tests.support.api_calls import sign_in
from tests.support.databases import create_temporary_database
from tests.support.factories import build_headers

FIRST_SCHEMA_DATA = Path(__file__).with_name("first_schema_data.sql").read_text()


@pytest.fixture
async def upgraded_client(settings):
    with create_temporary_database() as url:
        apply_migrations(url, "0000")
        with psycopg.connect(url) as connection:
            connection.execute(FIRST_SCHEMA_DATA)
        apply_migrations(url)
        app = create_app(settings.model_copy(update={"database_url": url}))
        async with (
            run_mail_delivery(app.state.settings, app.state.outcome_watcher),
            AsyncClient(transport=ASGITransport(app), base_url="http://test") as client,
        ):
            yield client
        await app.state.database.close()


def test_models_match_the_migrations(database_url):
    # `check` raises an error that lists the differences, and otherwise returns None.
    assert command.check(build_alembic_config(database_url)) is None


async def test_migrating_a_current_database_keeps_cursors_valid(database_url, session, fair):
    cursor = await read_cursor(session, fair.id)

    apply_migrations(database_url)

    assert await read_cursor(session, fair.id) == cursor


async def test_data_of_the_first_schema_is_served_after_an_upgrade(upgraded_client, mail_sink):
    sign_in_result = await sign_in(upgraded_client, mail_sink, "maya@example.org")
    upgraded_client.headers = build_headers(sign_in_result["token"])

    [fair] = (await upgraded_client.get("/fairs")).json()
    [exhibitor] = (await upgraded_client.get(f"/fairs/{fair['id']}/exhibitors")).json()["items"]
    [note] = (await upgraded_client.get("/notes")).json()["items"]

    assert sign_in_result["user"]["profile"]["profileCode"] == "K7M2QX"
    assert exhibitor["subjects"] == ["Math"]
    assert note["text"] == "Ask about mentoring"


async def test_edit_of_an_exhibitor_stored_before_the_upgrade_survives_an_import(
    upgraded_client, admin_headers
):
    upgraded_client.headers = admin_headers
    [fair] = (await upgraded_client.get("/admin/fairs")).json()
    path = f"/admin/fairs/{fair['id']}/exhibitors"
    [exhibitor] = (await upgraded_client.get(path)).json()
    await upgraded_client.patch(f"/admin/exhibitors/{exhibitor['id']}", json={"subjects": ["Art"]})

    await upgraded_client.post(
        f"{path}/import", files={"file": b"Name,Subjects,Grades\nCedar Ridge ISD,Math,K-5"}
    )

    [exhibitor] = (await upgraded_client.get(path)).json()
    assert (exhibitor["subjects"], exhibitor["gradeLevels"]) == (["Art"], ["Elementary"])


async def test_upgraded_profile_has_timestamps_for_its_filled_fields(upgraded_client, mail_sink):
    user = (await sign_in(upgraded_client, mail_sink, "maya@example.org"))["user"]

    assert set(user["fieldUpdatedAt"]) == {"displayName", "certArea", "gradePrefs"}
