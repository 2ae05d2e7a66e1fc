"""The background jobs and their schedule. Any number of workers may run them at once."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from meantime.accounts.codes import delete_expired_codes
from meantime.captures.pending import sort_pending_captures
from meantime.clock import get_current_time
from meantime.database import (
    UNAVAILABLE_ERRORS,
    SessionFactory,
    create_engine,
    create_session_factory,
)
from meantime.rate_limits.service import delete_expired_windows
from meantime.settings import Settings
from meantime.sorting.contract import Sorter
from meantime.sync.purge import purge_deleted_records

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5
CLEANUP_INTERVAL_SECONDS = 3600
SHUTDOWN_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_jobs(settings: Settings, sorter: Sorter) -> AsyncIterator[None]:
    """Run the jobs until the context exits.

    A running job then has `SHUTDOWN_TIMEOUT_SECONDS` to finish. Interrupting it loses nothing.
    """
    engine = create_engine(settings)
    session_factory = create_session_factory(engine)
    lease_duration = timedelta(seconds=settings.capture_lease_seconds)
    sorting_lock, cleanup_lock = asyncio.Lock(), asyncio.Lock()

    async def run_sorting() -> None:
        async with sorting_lock:
            with _log_database_outage():
                await sort_pending_captures(session_factory, sorter, lease_duration)

    async def run_cleanup() -> None:
        async with cleanup_lock:
            with _log_database_outage():
                await delete_expired_data(session_factory)

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_sorting, "interval", seconds=POLL_INTERVAL_SECONDS)
    scheduler.add_job(
        run_cleanup, "interval", seconds=CLEANUP_INTERVAL_SECONDS, next_run_time=get_current_time()
    )
    scheduler.start()
    try:
        yield
    finally:
        # The scheduler cancels its jobs, and a job cancelled in a query can fail its rollback.
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                await asyncio.gather(sorting_lock.acquire(), cleanup_lock.acquire())
        scheduler.shutdown()
        await engine.dispose()


async def delete_expired_data(session_factory: SessionFactory) -> None:
    async with session_factory() as session:
        await purge_deleted_records(session)
        await delete_expired_codes(session)
        await delete_expired_windows(session)


@contextmanager
def _log_database_outage() -> Iterator[None]:
    try:
        yield
    except UNAVAILABLE_ERRORS as error:
        logger.warning("The database is unavailable: %s", type(error).__name__)
