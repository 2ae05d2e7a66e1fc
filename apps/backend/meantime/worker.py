"""The worker's production entry: `python -m meantime.worker`."""

import asyncio
import logging
import signal

from meantime.jobs import run_jobs
from meantime.logs import configure_logging
from meantime.production import create_sorter
from meantime.settings import Settings, load_settings

logger = logging.getLogger(__name__)


async def run_until_signal(settings: Settings) -> None:
    sorter = create_sorter(settings)
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    async with run_jobs(settings, sorter):
        logger.info("The worker has started")
        await stop_event.wait()


def main() -> None:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    asyncio.run(run_until_signal(settings))


if __name__ == "__main__":
    main()
