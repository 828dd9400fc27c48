from alembic import command
from alembic.config import Config
from pydantic import PostgresDsn


def build_alembic_config(database_url: PostgresDsn) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "fairplanner:migrations")
    return config


def apply_migrations(database_url: PostgresDsn, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)
