"""Limits the size of request bodies. Starlette's own limit cannot answer in our error format."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
DEFAULT_MAX_BODY_BYTES = 5 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 4096
MAX_BODY_BYTES_BY_PATH = {"/ai/transcribe": 25 * MEGABYTE + MULTIPART_OVERHEAD_BYTES}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", "0"))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"The request body exceeds {max_bytes // MEGABYTE} MB.",
                )
            return message

        await self._app(scope, receive_within_limit, send)
