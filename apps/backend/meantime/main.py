"""The API's production entry: `python -m meantime.main`."""

import gc
from types import FrameType

import uvicorn
from fastapi import FastAPI

from meantime.app import create_app
from meantime.logs import configure_logging
from meantime.production import create_services
from meantime.settings import Settings, load_settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than the idle timeout of clients and proxies (often 60 s). A request fails when it reuses
# a connection just as the server closes it.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


class GracefulServer(uvicorn.Server):
    """Always shuts down gracefully, within `SHUTDOWN_TIMEOUT_SECONDS`.

    Uvicorn's own handler skips the lifespan's shutdown on a second SIGINT, and one Ctrl-C sends
    two under a process runner: the terminal's, and the one that the runner forwards.
    """

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


def serve_app(app: FastAPI, settings: Settings) -> None:
    """Serve `app` until SIGINT or SIGTERM."""
    # Otherwise each full collection pauses a request to traverse the sorter's long-lived objects.
    gc.freeze()
    config = uvicorn.Config(
        app,
        host=settings.api_host,
        port=settings.api_port,
        log_config=None,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    GracefulServer(config).run()


def main() -> None:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    serve_app(create_app(settings, create_services(settings)), settings)


if __name__ == "__main__":
    main()
