"""Runs the server's entries as child processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

import httpx2

from meantime.settings import Settings

ResultT = TypeVar("ResultT")

BACKEND_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_SECONDS = 300
POLL_INTERVAL_SECONDS = 0.05


@contextmanager
def run_module(
    module_name: str, variables: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m module_name` with `variables` as its only settings, and stop it on exit."""
    inherited_variables = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    with (
        log_path.open("wb") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", module_name],
            cwd=BACKEND_DIRECTORY,
            env={**inherited_variables, **variables},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_dev_server(
    database_url: str, log_path: Path
) -> Iterator[tuple[subprocess.Popen[bytes], httpx2.Client]]:
    """Yield the process of a new dev entry and a client of it, once it answers."""
    with reserve_port() as port:
        variables = {"DATABASE_URL": database_url, "API_HOST": "127.0.0.1", "API_PORT": str(port)}
        with run_module("dev", variables, log_path) as process, create_client(port) as client:
            wait_until_healthy(process, client)
            yield process, client


@contextmanager
def reserve_port() -> Iterator[int]:
    """Yield a port that a server can bind, and that the system meanwhile gives to nobody else.

    The reserving socket never listens. It has the wildcard address because macOS lets two sockets
    share a port only if their addresses differ.
    """
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind(("", 0))
        yield reservation.getsockname()[1]


def create_client(port: int) -> httpx2.Client:
    base_url = f"http://127.0.0.1:{port}"
    return httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)


def wait_until(get_result: Callable[[], ResultT]) -> ResultT:
    """Return the first truthy result of `get_result`. The timeout only guards against a hang."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"the condition was still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def wait_until_healthy(process: subprocess.Popen[bytes], client: httpx2.Client) -> None:
    def is_healthy() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"the server exited with status {process.returncode}")
        try:
            return client.get("/health").is_success
        except httpx2.TransportError:
            return False

    wait_until(is_healthy)
