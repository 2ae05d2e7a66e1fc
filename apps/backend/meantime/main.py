"""The API's production entry: `python -m meantime.main`."""

import gc

import uvicorn
from fastapi import FastAPI

from meantime.app import create_app
from meantime.logs import configure_logging
from meantime.production import create_services
from meantime.settings import Settings, load_settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10


def serve_app(app: FastAPI, settings: Settings) -> None:
    """Serve `app` until SIGINT or SIGTERM."""
    # Otherwise each full collection pauses a request to traverse the sorter's long-lived objects.
    gc.freeze()
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        log_config=None,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def main() -> None:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    serve_app(create_app(settings, create_services(settings)), settings)


if __name__ == "__main__":
    main()
