from fastapi import APIRouter, Response, WebSocket

from meantime.accounts.dependencies import CurrentUser
from meantime.dependencies import ContextDep, SessionDep
from meantime.schema_types import Instant
from meantime.sync.events import serve_notices
from meantime.sync.pull import render_page
from meantime.sync.push import apply_push
from meantime.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
async def push_records(body: PushRequest, user: CurrentUser, session: SessionDep) -> PushResponse:
    """Store changed records. Where a pushed version loses, the next pull returns the winner."""
    return await apply_push(session, user.id, body)


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    user: CurrentUser, session: SessionDep, since: Instant | None = None
) -> Response:
    """Return a page of the records stored after `since`, or of all records without it."""
    return Response(await render_page(session, user, since), media_type="application/json")


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    await serve_notices(websocket, context)
