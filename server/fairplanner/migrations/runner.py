from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import PostgresDsn
from sqlalchemy import NullPool, create_engine

from fairplanner.core.database import CONNECT_TIMEOUT_SECONDS, build_driver_url


def build_alembic_config(database_url: PostgresDsn) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "fairplanner:migrations")
    return config


def apply_migrations(database_url: PostgresDsn, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


def is_schema_current(database_url: PostgresDsn) -> bool:
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    engine = create_engine(
        build_driver_url(database_url),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    return revision == scripts.get_current_head()
