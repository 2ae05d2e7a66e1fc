from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from meantime.dependencies import SessionDep
from meantime.schema_types import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Answer 200 when the database does, and 503 otherwise."""
    await session.exec(select(1))
    return Health()
