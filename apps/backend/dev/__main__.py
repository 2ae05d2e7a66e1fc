"""The dev entry, `python -m dev`: the API and the worker's jobs in one process."""

import argparse
import asyncio
import signal
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import replace

from fastapi import APIRouter, FastAPI

from dev import logins
from dev.database import create_temporary_database, prepare_database
from dev.fakes import PrintingMailer
from dev.routes import create_dev_router
from dev.settings import DevSettings
from meantime.app import create_app
from meantime.jobs import run_jobs
from meantime.logs import configure_logging
from meantime.main import serve_app
from meantime.production import create_services
from meantime.settings import load_settings


def serve_dev_app(settings: DevSettings) -> None:
    asyncio.run(logins.seed_logins(settings))

    mailer = PrintingMailer()
    services = replace(create_services(settings), mailer=mailer)

    @asynccontextmanager
    async def run_worker(_: FastAPI) -> AsyncIterator[None]:
        async with run_jobs(settings, services.sorter):
            print(
                f"Meantime API and worker: http://{settings.api_host}:{settings.api_port}\n"
                f"Free test login: {logins.FREE_EMAIL} / {logins.PASSWORD}\n"
                f"Pro test login:  {logins.PRO_EMAIL} / {logins.PASSWORD}",
                flush=True,
            )
            yield

    app = create_app(settings, services)
    app.include_router(create_dev_router(mailer))
    app.include_router(APIRouter(lifespan=run_worker))
    # The server handles SIGINT while it runs. A repeated one must not interrupt the cleanup after.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    serve_app(app, settings)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database on DATABASE_URL's server, and drop it on exit",
    )
    arguments = parser.parse_args()
    settings = load_settings(DevSettings)
    configure_logging(settings.log_level)
    if arguments.temporary_database:
        with create_temporary_database("meantime_temporary") as database_url:
            serve_dev_app(settings.model_copy(update={"database_url": database_url}))
    else:
        prepare_database(settings.database_url)
        serve_dev_app(settings)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main()
