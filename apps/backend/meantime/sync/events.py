"""The WebSocket over which a device hears that there is something to pull."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status

from meantime.accounts.tokens import authenticate_token
from meantime.database import UNAVAILABLE_ERRORS
from meantime.dependencies import AppContext
from meantime.errors import ApiError

TOKEN_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
CHANGE_NOTICE = {"type": "changed"}


async def serve_notices(websocket: WebSocket, context: AppContext) -> None:
    """Read the token from the first message, then send notices until either side closes."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
                message = await websocket.receive()
            if message["type"] == "websocket.receive":
                await _send_notices_until_disconnect(websocket, context, message.get("text") or "")
        except ApiError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except (TimeoutError, *UNAVAILABLE_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _send_notices_until_disconnect(
    websocket: WebSocket, context: AppContext, token: str
) -> None:
    user_id = await _authenticate(context, token)
    with context.change_listener.subscribe(user_id) as wake_event:
        disconnection = asyncio.create_task(_wait_for_disconnect(websocket))
        disconnection.add_done_callback(lambda _: wake_event.set())
        try:
            # The first notice covers whatever changed while the device was not connected.
            while not disconnection.done():
                wake_event.clear()
                await websocket.send_json(CHANGE_NOTICE)
                # A revocation is itself a change: the device's pull then gets the 401.
                # The end of an outage wakes every subscriber, so a skipped check is repeated.
                with suppress(*UNAVAILABLE_ERRORS):
                    await _authenticate(context, token)
                await wake_event.wait()
        finally:
            disconnection.cancel()


async def _authenticate(context: AppContext, token: str) -> UUID:
    async with context.session_factory() as session:
        user = await authenticate_token(session, context.settings, token)
        return user.id


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
