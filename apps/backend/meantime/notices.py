"""Carries "this user has changes" between processes through PostgreSQL's LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.database import open_connection

logger = logging.getLogger(__name__)

CHANNEL = "user_changed"
RECONNECT_DELAY_SECONDS = 1


async def publish_change(session: AsyncSession, user_id: UUID) -> None:
    """Tell the user's connected devices to pull, once the session's transaction commits."""
    await session.exec(select(func.pg_notify(CHANNEL, str(user_id))))


class ChangeListener:
    """Passes the notices of all processes to this process's subscribers, over one connection."""

    def __init__(self, database_url: str, on_disconnect: Callable[[], Awaitable[None]]) -> None:
        self._on_disconnect = on_disconnect
        self._database_url = database_url
        self._events_by_user_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's records change."""
        event = asyncio.Event()
        events = self._events_by_user_id[str(user_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as tasks:
            listener_task = tasks.create_task(self._listen_with_reconnection())
            yield
            listener_task.cancel()

    async def _listen_with_reconnection(self) -> None:
        while True:
            try:
                await self._listen_for_changes()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
                await self._on_disconnect()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_for_changes(self) -> None:
        async with await open_connection(self._database_url) as connection:
            await connection.set_autocommit(True)
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notices sent while there was no connection are lost, so every subscriber pulls.
            for user_id in self._events_by_user_id:
                self._wake_subscribers(user_id)
            async for notice in connection.notifies():
                self._wake_subscribers(notice.payload)

    def _wake_subscribers(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
