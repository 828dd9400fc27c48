from datetime import UTC, datetime

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text
from sqlmodel import SQLModel

from fairplanner.core.settings import Settings
from fairplanner.mail.sender import run_mail_delivery
from fairplanner.main import create_app
from fairplanner.migrations.runner import apply_migrations
from fairplanner.sync.models import DatabaseEpoch
from fairplanner.sync.response_cache import ResponseCache
from tests.support.databases import create_temporary_database
from tests.support.factories import Factory, build_headers
from tests.support.mail_sink import MailSink


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        apply_migrations(url)
        yield url


@pytest.fixture(scope="session")
def shared_mail_sink():
    with MailSink() as sink:
        yield sink


@pytest.fixture(scope="session")
def shared_settings(database_url, shared_mail_sink, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret="j" * 32,
        admin_token="a" * 32,
        **shared_mail_sink.smtp_settings,
        mail_from="Teacher Fair Planner <fairs@example.org>",
        organizer_email="organizer@example.org",
        upload_directory=tmp_path_factory.mktemp("uploads"),
    )


@pytest.fixture(scope="session")
async def shared_app(shared_settings):
    """Built once, because that is slow. Its lifespan, and so its background jobs, do not run."""
    app = create_app(shared_settings)
    yield app
    await app.state.database.close()


@pytest.fixture
async def app(shared_app, shared_settings, shared_mail_sink):
    """The application with empty tables, an empty mail sink and its own copy of the settings."""
    tables = [
        table
        for table in SQLModel.metadata.sorted_tables
        if table.name != DatabaseEpoch.__tablename__
    ]
    # DELETE is much faster than TRUNCATE on small tables.
    statements = ";".join(f'DELETE FROM "{table.name}"' for table in reversed(tables))
    await shared_app.state.database.execute_autocommit(text(f"DO $$ BEGIN {statements}; END $$"))
    # Emptying the tables resets the revisions under which responses are cached.
    shared_app.state.response_cache = ResponseCache()
    shared_mail_sink.reset()
    shared_app.state.settings = shared_settings.model_copy()
    return shared_app


@pytest.fixture
def settings(app):
    """A change to an attribute applies to this test's requests."""
    return app.state.settings


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
async def mail_sink(app, shared_mail_sink):
    """Mail is sent only in tests that use this fixture."""
    async with run_mail_delivery(app.state.settings, app.state.outcome_watcher):
        yield shared_mail_sink


@pytest.fixture
async def session(database):
    async with database.create_session() as session:
        yield session


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
def admin_headers(settings):
    return build_headers(settings.admin_token.get_secret_value())


@pytest.fixture
async def admin_client(app, admin_headers):
    transport = ASGITransport(app)
    async with AsyncClient(
        transport=transport, base_url="http://test", headers=admin_headers
    ) as client:
        yield client


@pytest.fixture
def factory(database, settings):
    return Factory(database, settings)


@pytest.fixture
async def fair(factory):
    return await factory.create_fair()


@pytest.fixture
async def exhibitor(factory, fair):
    return await factory.create_exhibitor(fair)


@pytest.fixture
async def seeker(factory):
    return await factory.create_seeker()


@pytest.fixture
async def recruiter(factory, exhibitor):
    return await factory.create_recruiter(exhibitor)


@pytest.fixture
def advance_time(time_machine):
    """Move this process's clock forward by a timedelta. PostgreSQL's clock is unaffected."""
    return lambda duration: time_machine.move_to(datetime.now(UTC) + duration)
