"""These tests share two real workers and a PostgreSQL server of their own."""

import pytest
from httpx import AsyncClient, Limits
from pydantic import PostgresDsn

from fairplanner.core.database import Database
from tests.support.postgres_cluster import PostgresCluster
from tests.support.server_process import ServerProcess, run_cli


@pytest.fixture(scope="package")
def cluster():
    with PostgresCluster() as cluster:
        yield cluster


@pytest.fixture(scope="package")
def settings(shared_settings, cluster):
    return shared_settings.model_copy(
        update={
            # The other tests use the plain scheme.
            "database_url": PostgresDsn(cluster.url.replace("postgresql:", "postgresql+psycopg:")),
            "code_requests_per_ip_per_hour": 40,
            "invite_requests_per_ip_per_hour": 7,
            "feedback_per_ip_per_hour": 7,
        }
    )


@pytest.fixture(scope="package")
def server(settings):
    run_cli(settings, "migrate")
    with ServerProcess(settings, worker_count=2) as server:
        yield server


@pytest.fixture
async def database(settings, server):
    database = Database(settings.database_url)
    yield database
    await database.close()


@pytest.fixture
def mail_sink(shared_mail_sink):
    shared_mail_sink.reset()
    return shared_mail_sink


@pytest.fixture
async def client(server):
    # A new connection per request spreads the requests over the workers.
    limits = Limits(max_keepalive_connections=0)
    async with AsyncClient(base_url=server.url, limits=limits, timeout=30) as client:
        yield client
