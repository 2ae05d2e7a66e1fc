"""The connection pool and its sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from psycopg import AsyncConnection
from sqlalchemy import Table, exc
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_SECONDS = 5
MAX_CONNECTION_AGE_SECONDS = 300
# Without probes, a firewall drops the idle LISTEN connection and neither end notices.
KEEPALIVE_IDLE_SECONDS = 60

UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
"""Raised when the database is down or overloaded, so the same work may succeed later."""


async def open_connection(database_url: str) -> AsyncConnection:
    """Connect through libpq, so `database_url` takes the forms that psql accepts."""
    return await AsyncConnection.connect(
        database_url,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        options="-c timezone=UTC",
    )


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        "postgresql+psycopg://",
        async_creator=lambda: open_connection(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_recycle=MAX_CONNECTION_AGE_SECONDS,
        # Statement parameters hold users' text, which must stay out of logged exceptions.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


@asynccontextmanager
async def connect_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Yield a session with a pool of its own, for a one-off command."""
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine)() as session:
            yield session
    finally:
        await engine.dispose()


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]
