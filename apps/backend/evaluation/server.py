"""Runs the dev entry in a process of its own, on a temporary database."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from dev.database import create_temporary_database
from dev.processes import run_dev_server


@contextmanager
def connect_to_dev_server() -> Iterator[httpx2.Client]:
    """Yield a client of a new server, then stop the server and drop its database."""
    with (
        create_temporary_database("meantime_evaluation") as database_url,
        TemporaryDirectory() as log_directory,
    ):
        log_path = Path(log_directory) / "server.log"
        try:
            with run_dev_server(database_url, log_path) as (_, client):
                yield client
        except (RuntimeError, httpx2.HTTPError) as error:
            raise SystemExit(f"{log_path.read_text()}Evaluation failed: {error}") from None
