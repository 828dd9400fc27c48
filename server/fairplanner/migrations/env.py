from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import fairplanner.migrations.tables  # noqa: F401
from fairplanner.core.database import build_driver_url
from fairplanner.core.settings import DatabaseSettings

# The `alembic` command passes no attribute, so it reads the environment.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
