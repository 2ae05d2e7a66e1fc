"""Dependency aliases for what `create_app` stores on the application."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.database import SessionFactory
from meantime.notices import ChangeListener
from meantime.services import Services
from meantime.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    session_factory: SessionFactory
    autocommit_session_factory: SessionFactory
    change_listener: ChangeListener


# These are coroutines because FastAPI would run plain functions in its thread pool.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_settings(request: Request) -> Settings:
    return (await get_context(request)).settings


async def get_services(request: Request) -> Services:
    return (await get_context(request)).services


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. A GET only reads, so it saves a transaction's round trips."""
    context = await get_context(request)
    is_read_only = request.method == "GET"
    factory = context.autocommit_session_factory if is_read_only else context.session_factory
    async with factory() as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
ServicesDep = Annotated[Services, Depends(get_services)]
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
