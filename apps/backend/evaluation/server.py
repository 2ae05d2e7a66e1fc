"""Runs the dev entry in a process of its own, on a temporary database."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2

from dev.database import create_temporary_database

BACKEND_DIRECTORY = Path(__file__).parent.parent
HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.2


@contextmanager
def run_dev_server() -> Iterator[str]:
    """Yield the server's base URL, then stop the server and drop its database."""
    with create_temporary_database("meantime_evaluation") as database_url:
        port = _find_free_port()
        settings = {"DATABASE_URL": database_url, "API_HOST": HOST, "API_PORT": str(port)}
        with subprocess.Popen(
            [sys.executable, "-m", "dev"],
            cwd=BACKEND_DIRECTORY,
            env=os.environ | settings,
            stdout=subprocess.DEVNULL,
        ) as process:
            try:
                base_url = f"http://{HOST}:{port}"
                _wait_until_healthy(base_url, process)
                yield base_url
            finally:
                process.terminate()


def _find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def _wait_until_healthy(base_url: str, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None:
        with suppress(httpx2.TransportError):
            if httpx2.get(f"{base_url}/health", trust_env=False).is_success:
                return
        if time.monotonic() > deadline:
            raise SystemExit(f"The server did not answer within {STARTUP_TIMEOUT_SECONDS} s.")
        time.sleep(POLL_INTERVAL_SECONDS)
    raise SystemExit(f"The server exited with code {process.returncode} before it answered.")
