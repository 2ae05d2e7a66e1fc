"""Runs the dev entry in a process of its own, on a temporary database."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from dev.database import create_temporary_database
from dev.processes import find_free_port, run_module, wait_until_healthy

REQUEST_TIMEOUT_SECONDS = 300


@contextmanager
def connect_to_dev_server() -> Iterator[httpx2.Client]:
    """Yield a client of a new server, then stop the server and drop its database."""
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    with (
        create_temporary_database("meantime_evaluation") as database_url,
        TemporaryDirectory() as log_directory,
        httpx2.Client(
            base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        variables = {"DATABASE_URL": database_url, "API_HOST": "127.0.0.1", "API_PORT": str(port)}
        log_path = Path(log_directory) / "server.log"
        with run_module("dev", variables, log_path) as process:
            try:
                wait_until_healthy(process, client)
                yield client
            except (RuntimeError, httpx2.HTTPError) as error:
                raise SystemExit(f"{log_path.read_text()}Evaluation failed: {error}") from None
