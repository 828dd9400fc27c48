import asyncio
import json
import sys
from contextlib import suppress
from typing import Annotated, TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from fairplanner.core.database import Database
from fairplanner.core.settings import DatabaseSettings, Settings
from fairplanner.http.request_log import LOG_CONFIG
from fairplanner.migrations.runner import apply_migrations, is_schema_current
from fairplanner.sync.revisions import rotate_epoch

GRACEFUL_SHUTDOWN_SECONDS = 15
# Above a proxy's usual 60 s, and above the app's 30 s poll so that it reuses its connection.
KEEP_ALIVE_SECONDS = 75
# With the default of 5 s, uvicorn kills a worker that is merely slow to start on a busy host.
WORKER_HEALTH_CHECK_SECONDS = 30

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

# Local variables hold secrets, so tracebacks stay plain.
app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(lines))


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending migrations."""
    apply_migrations(load_settings(DatabaseSettings).database_url)


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the HTTP API."""
    settings = load_settings(Settings)
    # A server that starts before its database answers 503 until the database is up.
    with suppress(OperationalError):
        if not is_schema_current(settings.database_url):
            sys.exit("The database is not at this version's schema. Run `fairplanner migrate`.")
    uvicorn.run(
        "fairplanner.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOG_CONFIG,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    # Imported here so that the other commands start without loading every route.
    from fairplanner.main import create_api

    print(json.dumps(create_api().openapi(), indent=2))


@app.command("rotate-epoch")
def rotate_database_epoch() -> None:
    """Make every phone download again and send back its data. Run this after a restore."""

    async def run_rotation(database: Database) -> None:
        async with database.create_session.begin() as session:
            await rotate_epoch(session)
        await database.close()

    asyncio.run(run_rotation(Database(load_settings(DatabaseSettings).database_url)))


def run_command() -> None:
    try:
        app()
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
