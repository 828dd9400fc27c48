from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping
from functools import partial
from typing import Annotated, Any, Self

from fastapi import Depends, Request
from psycopg import AsyncConnection, OperationalError
from pydantic import PostgresDsn
from sqlalchemy import URL, AdaptedConnection, CursorResult, Executable, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.batch_loader import BatchLoader, KeyT, ValueT

SESSION_POOL_SIZE = 10
AUTOCOMMIT_POOL_SIZE = 5
# Both are below the app's 15 s request timeout, so an outage is reported as a 503.
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 8
# Nothing else would tell an idle connection that its host has lost power or rebooted.
KEEPALIVE_OPTIONS: dict[str, Any] = {
    "keepalives_idle": 5,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}


def build_driver_url(database_url: PostgresDsn) -> URL:
    return make_url(str(database_url)).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: PostgresDsn) -> str:
    """Return `database_url` without a SQLAlchemy driver suffix, which libpq rejects."""
    url = make_url(str(database_url)).set(drivername="postgresql")
    return url.render_as_string(hide_password=False)


async def open_listener_connection(
    database_url: PostgresDsn, application_name: str
) -> AsyncConnection:
    """Return an autocommit connection outside the pools, for LISTEN."""
    return await AsyncConnection.connect(
        build_libpq_url(database_url),
        autocommit=True,
        application_name=application_name,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        **KEEPALIVE_OPTIONS,
    )


def _check_connection(connection: AdaptedConnection, *pool_objects: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, as it does on a restart.

    `pool_pre_ping` does the same with a round trip, which costs as much as most statements.
    """
    try:
        # The first read can return the server's last message, the second then finds the end.
        connection.driver_connection.pgconn.consume_input()
        connection.driver_connection.pgconn.consume_input()
    except OperationalError as error:
        raise DisconnectionError from error


def _create_engine(url: URL, pool_size: int, isolation_level: str) -> AsyncEngine:
    engine = create_async_engine(
        url,
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Without this, a statement sent to an unreachable host waits about 15 minutes.
            "tcp_user_timeout": CONNECT_TIMEOUT_SECONDS * 1000,
            **KEEPALIVE_OPTIONS,
        },
        # Parameters hold notes and codes, which must not reach the log in a traceback.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _check_connection)
    return engine


class Database:
    """A worker's connection pools.

    Autocommit statements have a pool of their own. With a shared pool, requests that hold a
    session and wait for a second connection would deadlock once it is exhausted.
    """

    def __init__(self, database_url: PostgresDsn) -> None:
        url = build_driver_url(database_url)
        self._session_engine = _create_engine(url, SESSION_POOL_SIZE, "READ COMMITTED")
        self._autocommit_engine = _create_engine(url, AUTOCOMMIT_POOL_SIZE, "AUTOCOMMIT")
        self.create_session = async_sessionmaker(
            self._session_engine, class_=AsyncSession, expire_on_commit=False
        )
        # READ COMMITTED takes a snapshot per statement, so reads gain nothing from a transaction.
        # Its ROLLBACK would also make psycopg discard the connection's prepared statements.
        self.create_read_session = async_sessionmaker(
            self._session_engine.execution_options(isolation_level="AUTOCOMMIT"),
            class_=AsyncSession,
            expire_on_commit=False,
        )
        # For several statements that must see the same committed state.
        self.create_snapshot_session = async_sessionmaker(
            self._session_engine.execution_options(isolation_level="REPEATABLE READ"),
            class_=AsyncSession,
            expire_on_commit=False,
        )
        self._batch_loaders: dict[object, BatchLoader[Any, Any]] = {}

    async def execute_autocommit(
        self, statement: Executable, parameters: Mapping[str, Any] | None = None
    ) -> CursorResult[*tuple[Any, ...]]:
        """Run `statement` outside any transaction and return its buffered result."""
        async with self._autocommit_engine.connect() as connection:
            return await connection.execute(statement, parameters)

    async def load_batched(
        self,
        load_values: Callable[[Self, list[KeyT]], Awaitable[Mapping[KeyT, ValueT]]],
        keys: Iterable[KeyT],
    ) -> Mapping[KeyT, ValueT]:
        """Look up `keys` together with those of other requests. See BatchLoader."""
        if load_values not in self._batch_loaders:
            self._batch_loaders[load_values] = BatchLoader(partial(load_values, self))
        return await self._batch_loaders[load_values].load_keys(keys)

    async def close(self) -> None:
        await self._session_engine.dispose()
        await self._autocommit_engine.dispose()


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


DatabaseDep = Annotated[Database, Depends(get_database)]


async def get_read_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = await get_database(request)
    async with database.create_read_session() as session:
        yield session


async def get_write_session(request: Request) -> AsyncIterator[AsyncSession]:
    """The request's one transaction. An exception from the route rolls it back."""
    database = await get_database(request)
    async with database.create_session() as session:
        yield session
        await session.commit()


# The function scope commits, and returns the connection, before the response is sent.
ReadSession = Annotated[AsyncSession, Depends(get_read_session, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(get_write_session, scope="function")]
